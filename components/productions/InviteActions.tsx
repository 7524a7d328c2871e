import { useCurrentUser } from '@/hooks/use-current-user';
import type { ProfileSummary } from '@/types/api';
import ResponseButtons from './ResponseButtons';

interface InviteActionsProps {
  production: ProfileSummary;
}

/** Accepts or declines the current creator's invite. It fits the `action` of a ListRow. */
export default function InviteActions({ production }: InviteActionsProps) {
  const user = useCurrentUser();
  if (!user) return null;
  return (
    <ResponseButtons
      status="invited"
      productionId={production.id}
      creatorId={user.id}
      senderName={production.name}
    />
  );
}
