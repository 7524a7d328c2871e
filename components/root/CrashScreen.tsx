import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';

export default function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        iconColor="danger"
        title={t('common.states.crashTitle')}
        message={t('common.states.crashMessage')}
        action={{ label: t('common.actions.retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
