import { useTranslation } from 'react-i18next';
import Chip from '@/components/ui/Chip';
import { useMembershipChange } from '@/hooks/productions/use-membership-change';

interface RetractButtonProps {
  action: 'cancelInvite' | 'withdraw';
  productionId: string;
  creatorId: string;
  recipientName: string;
}

/** Takes back an invite or a join request that has no answer yet. */
export default function RetractButton({
  action,
  productionId,
  creatorId,
  recipientName,
}: RetractButtonProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMembershipChange(productionId);
  return (
    <Chip
      label={t(`productions.shortActions.${action}`)}
      aria-label={`${t(`productions.actions.${action}`)}: ${recipientName}`}
      fill="surfaceRaised"
      disabled={isPending}
      onPress={() => mutate({ action, creatorId })}
    />
  );
}
