import { useTranslation } from 'react-i18next';
import { navigateBack } from '@/services/navigation';
import EmptyState from './EmptyState';

export default function NotFoundState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="movie-open-off"
      iconColor="textSecondary"
      title={t('common.states.notFoundTitle')}
      message={t('common.states.notFoundMessage')}
      action={{ label: t('common.states.goBack'), onPress: navigateBack }}
    />
  );
}
