import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useNativeModules } from '@/hooks/use-native-modules';
import { describeError } from '@/services/api-error';
import { useNetworkStore } from '@/store/network-store';
import RetryBanner from './RetryBanner';

interface QueryBannerProps {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  offlineMessage?: string;
}

/** Shown above loaded content while the device is offline or the last request has failed. */
export default function QueryBanner({ query, offlineMessage }: QueryBannerProps) {
  const { t } = useTranslation();
  const { connectivity } = useNativeModules();
  const isOnline = useNetworkStore((state) => state.isOnline);

  if (!isOnline) {
    return (
      <RetryBanner
        icon="wifi-off"
        title={t('common.states.offlineTitle')}
        message={offlineMessage ?? t('common.states.offlineBannerMessage')}
        onRetry={() => connectivity.refresh()}
      />
    );
  }
  if (!query.error) return null;
  return (
    <RetryBanner
      icon="alert-circle-outline"
      title={t('common.states.refreshErrorTitle')}
      message={describeError(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}
