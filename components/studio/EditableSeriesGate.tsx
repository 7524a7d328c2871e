import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import QueryContent from '@/components/ui/QueryContent';
import RowListSkeleton from '@/components/ui/RowListSkeleton';
import ScrollContent from '@/components/ui/ScrollContent';
import { useSeries } from '@/hooks/use-catalog-queries';
import { navigateBack } from '@/services/navigation';
import type { Series } from '@/types/api';
import CreatorGate from './CreatorGate';

interface EditableSeriesGateProps {
  seriesId: string;
  children: (series: Series) => ReactNode;
}

/** Loads a series, and mounts `children` only for one of its editors. */
export default function EditableSeriesGate({ seriesId, children }: EditableSeriesGateProps) {
  const { t } = useTranslation();
  const query = useSeries(seriesId);

  const skeleton = (
    <ScrollContent>
      <RowListSkeleton rowCount={1} rowHeight={136} />
      <RowListSkeleton rowCount={4} />
    </ScrollContent>
  );
  const restriction = (
    <EmptyState
      icon="lock"
      title={t('studio.editorsOnlyTitle')}
      message={t('studio.editorsOnlyMessage')}
      action={{ label: t('common.states.goBack'), onPress: navigateBack }}
    />
  );

  return (
    <CreatorGate>
      <QueryContent query={query} skeleton={skeleton}>
        {(series) => (series.canEdit ? children(series) : restriction)}
      </QueryContent>
    </CreatorGate>
  );
}
