import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { Image } from '@/types/api';
import RemoteImage from './RemoteImage';

export const THUMBNAIL_SIZE = 80;

interface ThumbnailProps {
  image: Image | null;
  /** From 0 to 1, drawn as a line along the bottom edge. */
  progressRatio?: number;
}

/** The image at the leading edge of a ListRow. */
export default function Thumbnail({ image, progressRatio = 0 }: ThumbnailProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.thumbnail}>
      <RemoteImage image={image} style={StyleSheet.absoluteFill} />
      <View
        style={[
          styles.progress,
          { width: `${progressRatio * 100}%`, backgroundColor: colors.accentText },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
  },
  progress: { height: 3 },
});
