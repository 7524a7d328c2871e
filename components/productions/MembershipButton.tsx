import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import { useMembershipChange } from '@/hooks/productions/use-membership-change';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { Production } from '@/types/api';
import InviteActions from './InviteActions';

interface MembershipButtonProps {
  production: Production;
}

/** The current creator's action on a production's profile. Other users get nothing. */
export default function MembershipButton({ production }: MembershipButtonProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { mutate, isPending } = useMembershipChange(production.id);
  if (!user?.isCreator) return null;

  if (production.membershipStatus === 'active') {
    return (
      <Button
        variant="secondary"
        icon="account-group-outline"
        label={t('productions.manage')}
        onPress={() => router.push(`/studio/productions/${production.id}`)}
      />
    );
  }

  if (production.membershipStatus === 'invited') {
    return (
      <Card style={styles.invite}>
        <AppText variant="secondaryStrong" style={styles.inviteText}>
          {t('productions.status.invitedYou')}
        </AppText>
        <InviteActions production={production} />
      </Card>
    );
  }

  const action = production.membershipStatus === 'requested' ? 'withdraw' : 'request';
  return (
    <Button
      variant="secondary"
      icon={action === 'request' ? 'account-plus-outline' : 'account-clock-outline'}
      label={t(`productions.actions.${action}`)}
      isBusy={isPending}
      onPress={() => mutate({ action, creatorId: user.id })}
    />
  );
}

const styles = StyleSheet.create({
  invite: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 4, paddingLeft: 16 },
  inviteText: { flex: 1 },
});
