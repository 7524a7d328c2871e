import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { PlaybackStore } from '@/store/playback-store';
import BufferingSpinner from './BufferingSpinner';

interface PlaybackIndicatorProps {
  playback: PlaybackStore;
  onRetry: () => void;
}

/** Shows why the video is not moving: it failed, is paused or is buffering. */
export default function PlaybackIndicator({ playback, onRetry }: PlaybackIndicatorProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useStore(playback, (state) => state.status);
  const isPaused = useStore(playback, (state) => state.isPaused);
  const isScrubbing = useStore(playback, (state) => state.isScrubbing);

  if (status === 'error') {
    return (
      <View style={[styles.center, styles.interactive]}>
        <Card role="alert" aria-live="polite" style={styles.errorCard}>
          <Icon name="alert-circle-outline" size={32} color="danger" />
          <AppText variant="bodyStrong" align="center">
            {t('feed.player.error')}
          </AppText>
          <Button label={t('common.actions.retry')} onPress={onRetry} style={styles.retryButton} />
        </Card>
      </View>
    );
  }
  if (isScrubbing) return null;
  return (
    <View style={styles.center}>
      {isPaused && (
        <View style={[styles.disc, { backgroundColor: colors.scrim }]}>
          <Icon name="play" size={44} />
        </View>
      )}
      {!isPaused && status === 'loading' && <BufferingSpinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  interactive: { paddingBottom: 96, pointerEvents: 'box-none' },
  disc: { padding: 14, borderRadius: RADIUS.pill, opacity: 0.85 },
  errorCard: { width: 208, alignItems: 'center', gap: 8, padding: 16 },
  retryButton: { alignSelf: 'stretch', marginTop: 4 },
});
