import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { VideoFit } from '@/services/video-fit';
import type { PlaybackStore } from '@/store/playback-store';
import type { Image as ApiImage } from '@/types/api';

const BACKDROP_BLUR_RADIUS = 24;
// These keep the white controls legible over a bright frame.
const TOP_SHADE_COLORS = ['#000000A6', '#00000066', '#00000000'] as const;
const BOTTOM_SHADE_COLORS = ['#00000000', '#00000038', '#00000066', '#000000C7'] as const;

interface VideoSurfaceProps {
  playback: PlaybackStore;
  poster: ApiImage | null;
  fit: VideoFit;
  isDimmed: boolean;
}

export default function VideoSurface({ playback, poster, fit, isDimmed }: VideoSurfaceProps) {
  const player = useStore(playback, (state) => (state.status === 'error' ? null : state.player));
  const hasFirstFrame = useStore(playback, (state) => state.hasFirstFrame);
  const isVideoVisible = player !== null && hasFirstFrame;

  return (
    <View aria-hidden style={[styles.layer, isDimmed && styles.dimmed]}>
      {poster && fit === 'contain' && (
        <Image
          source={poster.thumbnailUrl}
          placeholder={{ blurhash: poster.blurhash }}
          placeholderContentFit="cover"
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={[styles.layer, styles.dimmed]}
        />
      )}
      {poster && !isVideoVisible && (
        <Image
          testID="poster"
          source={poster.url}
          placeholder={{ blurhash: poster.blurhash }}
          placeholderContentFit="cover"
          contentFit={fit}
          style={styles.layer}
        />
      )}
      {/* A VideoView is transparent until its first frame. */}
      {player && (
        <VideoView
          player={player}
          contentFit={fit}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          // A SurfaceView is not clipped to its page, so a cropped video would cover its neighbors.
          surfaceType="textureView"
          onFirstFrameRender={() => playback.setState({ hasFirstFrame: true })}
          style={styles.layer}
        />
      )}
      <LinearGradient colors={TOP_SHADE_COLORS} style={[styles.layer, styles.topShade]} />
      <LinearGradient colors={BOTTOM_SHADE_COLORS} style={[styles.layer, styles.bottomShade]} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
  dimmed: { opacity: 0.55 },
  topShade: { top: 0, height: 160 },
  bottomShade: { bottom: 0, height: 440 },
});
