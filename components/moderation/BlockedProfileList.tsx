import { useTranslation } from 'react-i18next';
import ProfileRow, { PROFILE_ROW_HEIGHT } from '@/components/catalog/ProfileRow';
import Chip from '@/components/ui/Chip';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import RowListSkeleton from '@/components/ui/RowListSkeleton';
import { useBlock } from '@/hooks/moderation/use-block';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { listBlockedProfiles } from '@/services/moderation-api';
import { navigateBack } from '@/services/navigation';

export default function BlockedProfileList() {
  const { t } = useTranslation();
  const query = usePagedQuery({ queryKey: ['blocked-profiles'], fetchPage: listBlockedProfiles });
  const { unblockProfile } = useBlock();

  return (
    <PagedList
      query={query}
      renderItem={(profile) => (
        <ProfileRow
          profile={profile}
          description={t(`common.profileTypes.${profile.type}`)}
          action={
            <Chip
              label={t('moderation.block.unblock')}
              aria-label={t('moderation.block.unblockNamed', { name: profile.name })}
              fill="surfaceRaised"
              onPress={() => unblockProfile(profile)}
            />
          }
        />
      )}
      skeleton={<RowListSkeleton rowCount={3} rowHeight={PROFILE_ROW_HEIGHT} />}
      emptyState={
        <EmptyState
          icon="account-cancel"
          title={t('moderation.blockedList.emptyTitle')}
          message={t('moderation.blockedList.emptyMessage')}
          action={{ label: t('common.states.goBack'), onPress: navigateBack }}
        />
      }
    />
  );
}
