import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PROFILE_ROW_HEIGHT } from '@/components/catalog/ProfileRow';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import RowListSkeleton from '@/components/ui/RowListSkeleton';
import ScreenFooter from '@/components/ui/ScreenFooter';
import { useMemberships } from '@/hooks/productions/use-memberships';
import MembershipRow from './MembershipRow';

const MAX_MEMBERSHIP_COUNT = 10;

interface MembershipListProps {
  userId: string;
}

export default function MembershipList({ userId }: MembershipListProps) {
  const { t } = useTranslation();
  const query = useMemberships();
  const activeCount = query.data?.filter(({ status }) => status === 'active').length ?? 0;
  const isAtLimit = activeCount >= MAX_MEMBERSHIP_COUNT;

  return (
    <>
      <PagedList
        query={query}
        renderItem={(membership) => <MembershipRow membership={membership} userId={userId} />}
        skeleton={<RowListSkeleton rowCount={3} rowHeight={PROFILE_ROW_HEIGHT} />}
        emptyState={
          <EmptyState
            icon="account-group"
            title={t('productions.list.emptyTitle')}
            message={t('productions.list.emptyMessage')}
          />
        }
      />
      <ScreenFooter>
        {isAtLimit && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('errors.production_limit_reached')}
          </AppText>
        )}
        <Button
          icon="plus"
          label={t('productions.create')}
          disabled={isAtLimit}
          onPress={() => router.push('/studio/productions/new')}
        />
      </ScreenFooter>
    </>
  );
}
