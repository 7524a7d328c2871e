import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import RetryBanner from '@/components/ui/RetryBanner';
import { useNativeModules } from '@/hooks/use-native-modules';
import { useNetworkStore } from '@/store/network-store';
import { FEED_HEADER_HEIGHT } from './FeedHeaderBar';

interface FeedBannerProps {
  onRetry?: () => void;
}

/** Says why nothing plays: the device is offline, or the server is unreachable. */
export default function FeedBanner({ onRetry }: FeedBannerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { connectivity } = useNativeModules();
  const isOnline = useNetworkStore((state) => state.isOnline);

  function retryConnection() {
    connectivity.refresh();
    onRetry?.();
  }

  return (
    <View style={[styles.banner, { top: insets.top + FEED_HEADER_HEIGHT }]}>
      <RetryBanner
        icon={isOnline ? 'cloud-off-outline' : 'wifi-off'}
        title={t(isOnline ? 'feed.offline.unreachableTitle' : 'common.states.offlineTitle')}
        message={t(isOnline ? 'feed.offline.unreachableMessage' : 'feed.offline.message')}
        onRetry={retryConnection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: 0, right: 0 },
});
