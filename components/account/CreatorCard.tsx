import { useTranslation } from 'react-i18next';
import { useCreator } from '@/hooks/use-catalog-queries';
import { openProfile } from '@/services/navigation';
import type { User } from '@/types/api';
import IdentityCard from './IdentityCard';

interface CreatorCardProps {
  user: User;
}

/** Shows the stored display name until the creator profile has loaded. */
export default function CreatorCard({ user }: CreatorCardProps) {
  const { t } = useTranslation();
  const { data: creator } = useCreator(user.id);
  return (
    <IdentityCard
      profile={creator ?? { type: 'creator', name: user.displayName ?? user.email, avatar: null }}
      description={t('account.viewCreatorPage')}
      onPress={() => openProfile({ type: 'creator', id: user.id })}
    />
  );
}
