import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Image as ApiImage } from '@/types/api';
import Icon from './Icon';

interface RemoteImageProps {
  /** Null shows a film icon. */
  image: ApiImage | null;
  size?: 'thumbnail' | 'full';
  style: StyleProp<ViewStyle>;
}

export default function RemoteImage({ image, size = 'thumbnail', style }: RemoteImageProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceRaised }, style]}>
      {image ? (
        <Image
          source={size === 'full' ? image.url : image.thumbnailUrl}
          recyclingKey={image.blurhash}
          placeholder={{ blurhash: image.blurhash }}
          placeholderContentFit="cover"
          transition={isMotionReduced ? 0 : ANIMATION_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="movie-open-outline" size={28} color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
