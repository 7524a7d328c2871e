import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Icon from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { selectIsInterrupted, type PlaybackStore } from '@/store/playback-store';
import DelayedContent from './DelayedContent';

interface PlaybackIndicatorProps {
  playback: PlaybackStore;
}

/** Shows why the video is not moving: it is paused, interrupted or buffering. */
export default function PlaybackIndicator({ playback }: PlaybackIndicatorProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPaused = useStore(playback, (state) => state.isPaused && !state.isScrubbing);
  const isInterrupted = useStore(playback, selectIsInterrupted);
  const isBuffering = useStore(playback, (state) => state.isStarted && state.status === 'loading');

  const discStyle = [styles.disc, { backgroundColor: colors.scrim }];
  const playIcon = (
    <View style={discStyle}>
      <Icon name="play" size={44} />
    </View>
  );
  return (
    <View style={styles.center}>
      {isPaused && playIcon}
      {isInterrupted && <DelayedContent>{playIcon}</DelayedContent>}
      {isBuffering && (
        <DelayedContent>
          <ActivityIndicator
            aria-label={t('feed.player.buffering')}
            size="large"
            color={colors.textPrimary}
            style={discStyle}
          />
        </DelayedContent>
      )}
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
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    opacity: 0.85,
  },
});
