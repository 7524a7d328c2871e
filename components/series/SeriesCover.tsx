import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import RemoteImage from '@/components/ui/RemoteImage';
import { useTheme } from '@/hooks/use-theme';
import type { Image } from '@/types/api';

export const COVER_HEIGHT = 300;
/** How far the content below reaches into the cover's faded edge. */
export const COVER_OVERLAP = 16;

interface SeriesCoverProps {
  image: Image | null;
}

/** Darkened under the status bar, and faded into the screen at the bottom. */
export default function SeriesCover({ image }: SeriesCoverProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.cover}>
      <RemoteImage image={image} size="full" style={StyleSheet.absoluteFill} />
      <LinearGradient colors={[colors.scrim, 'transparent']} style={styles.topGradient} />
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.92]}
        style={styles.bottomGradient}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT, marginBottom: -COVER_OVERLAP, justifyContent: 'space-between' },
  topGradient: { height: 104 },
  bottomGradient: { height: 88 },
});
