import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ProfileRow from '@/components/catalog/ProfileRow';
import CountBadge from '@/components/ui/CountBadge';
import Icon from '@/components/ui/Icon';
import type { Membership } from '@/types/api';
import InviteActions from './InviteActions';
import RetractButton from './RetractButton';

interface MembershipRowProps {
  membership: Membership;
  userId: string;
}

export default function MembershipRow({ membership, userId }: MembershipRowProps) {
  const { t } = useTranslation();
  const { production, status, isOwner, requestCount } = membership;

  if (status === 'invited') {
    return (
      <ProfileRow
        profile={production}
        description={t('productions.status.invitedYou')}
        descriptionColor="accentText"
        action={<InviteActions key={production.id} production={production} />}
      />
    );
  }

  if (status === 'requested') {
    return (
      <ProfileRow
        profile={production}
        description={t('productions.status.requestSent')}
        action={
          <RetractButton
            key={production.id}
            action="withdraw"
            productionId={production.id}
            creatorId={userId}
            recipientName={production.name}
          />
        }
      />
    );
  }

  const role = t(isOwner ? 'productions.status.owner' : 'productions.status.member');
  const requests = t('productions.status.requestCount', { count: requestCount });
  return (
    <ProfileRow
      profile={production}
      description={requestCount > 0 ? `${role} · ${requests}` : role}
      accessory={
        <>
          <CountBadge count={requestCount} />
          <Icon name="chevron-right" color="textSecondary" />
        </>
      }
      onPress={() => router.push(`/studio/productions/${production.id}`)}
    />
  );
}
