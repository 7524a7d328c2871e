import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNativeModules } from '@/hooks/use-native-modules';
import { describeError, isNotFoundError } from '@/services/api-error';
import { useNetworkStore } from '@/store/network-store';
import EmptyState from './EmptyState';
import NotFoundState from './NotFoundState';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  skeleton: ReactNode;
}

/** The state of a query that has no data: not found, offline, failed or loading. */
export default function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  const { connectivity } = useNativeModules();
  const isOnline = useNetworkStore((state) => state.isOnline);

  if (isNotFoundError(query.error)) return <NotFoundState />;
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        iconColor="warning"
        title={t('common.states.offlineTitle')}
        message={t('common.states.offlineMessage')}
        action={{ label: t('common.actions.retry'), onPress: () => connectivity.refresh() }}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon="alert-circle"
      iconColor="danger"
      title={t('common.states.errorTitle')}
      message={describeError(query.error)}
      action={{ label: t('common.actions.retry'), onPress: () => void query.refetch() }}
    />
  );
}
