import { useTranslation } from 'react-i18next';
import SeriesGrid from '@/components/catalog/SeriesGrid';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { navigateBack } from '@/services/navigation';
import type { SeriesSummary } from '@/types/api';
import NoSeries from './NoSeries';

interface SeriesGridScreenProps {
  title: string;
  query: PagedQuery<SeriesSummary>;
  emptyMessage: string;
}

export default function SeriesGridScreen({ title, query, emptyMessage }: SeriesGridScreenProps) {
  const { t } = useTranslation();
  const backAction = { label: t('common.states.goBack'), onPress: navigateBack };

  return (
    <Screen>
      <ScreenHeader title={title} />
      <SeriesGrid
        query={query}
        emptyState={<NoSeries message={emptyMessage} action={backAction} />}
      />
    </Screen>
  );
}
