import { useTranslation } from 'react-i18next';
import EmptyState, { type EmptyStateProps } from '@/components/ui/EmptyState';

export default function NoSeries(stateProps: Pick<EmptyStateProps, 'message' | 'action'>) {
  const { t } = useTranslation();
  return <EmptyState icon="movie-open" title={t('search.noSeries')} {...stateProps} />;
}
