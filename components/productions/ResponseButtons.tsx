import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '@/components/ui/Chip';
import IconButton from '@/components/ui/IconButton';
import { useMembershipChange } from '@/hooks/productions/use-membership-change';

const ACTIONS_BY_STATUS = {
  invited: { positive: 'accept', negative: 'decline' },
  requested: { positive: 'approve', negative: 'reject' },
} as const;

interface ResponseButtonsProps {
  status: keyof typeof ACTIONS_BY_STATUS;
  productionId: string;
  creatorId: string;
  senderName: string;
}

/** Answers an invite or a join request. */
export default function ResponseButtons({
  status,
  productionId,
  creatorId,
  senderName,
}: ResponseButtonsProps) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMembershipChange(productionId);
  const { positive, negative } = ACTIONS_BY_STATUS[status];

  return (
    <View style={styles.buttons}>
      <Chip
        label={t(`productions.actions.${positive}`)}
        aria-label={`${t(`productions.actions.${positive}`)}: ${senderName}`}
        fill={isPending ? 'surfaceRaised' : 'accent'}
        disabled={isPending}
        onPress={() => mutate({ action: positive, creatorId })}
      />
      <IconButton
        icon="close"
        color="textSecondary"
        label={`${t(`productions.actions.${negative}`)}: ${senderName}`}
        disabled={isPending}
        onPress={() => mutate({ action: negative, creatorId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center' },
});
