import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import RowListSkeleton from '@/components/ui/RowListSkeleton';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { listModerationCases } from '@/services/moderation-api';
import CaseCard from './CaseCard';

export default function ReviewQueue() {
  const { t } = useTranslation();
  const query = usePagedQuery({ queryKey: ['moderation-cases'], fetchPage: listModerationCases });

  return (
    <PagedList
      query={query}
      // The key keeps a recycled cell from showing another case's pending decision.
      renderItem={(moderationCase) => (
        <CaseCard key={moderationCase.id} moderationCase={moderationCase} />
      )}
      gap={12}
      skeleton={<RowListSkeleton rowCount={2} rowHeight={280} />}
      emptyState={
        <EmptyState
          icon="shield-check"
          iconColor="success"
          title={t('moderation.queue.emptyTitle')}
          message={t('moderation.queue.emptyMessage')}
          action={{ label: t('moderation.queue.checkAgain'), onPress: () => void query.refetch() }}
        />
      }
    />
  );
}
