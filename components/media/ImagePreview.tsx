import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getAvatarRadius } from '@/components/ui/Avatar';
import Icon from '@/components/ui/Icon';
import RemoteImage from '@/components/ui/RemoteImage';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Image, ProfileType } from '@/types/api';

const WIDTH = 72;
const COVER_HEIGHT = 96;

/** A series' cover, or the avatar of a creator or a production. */
export type ImageShape = 'cover' | ProfileType;

interface ImagePreviewProps {
  image: Image | null;
  shape: ImageShape;
  isBusy: boolean;
}

export default function ImagePreview({ image, shape, isBusy }: ImagePreviewProps) {
  const { colors } = useTheme();
  const frame =
    shape === 'cover'
      ? { width: WIDTH, height: COVER_HEIGHT, borderRadius: RADIUS.button }
      : { width: WIDTH, height: WIDTH, borderRadius: getAvatarRadius(shape, WIDTH) };
  if (image && !isBusy) return <RemoteImage image={image} size="full" style={frame} />;

  return (
    <View
      aria-hidden
      style={[styles.placeholder, frame, { backgroundColor: colors.surfaceRaised }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.accentText} />
      ) : (
        <Icon name="image-plus" size={28} color="accentText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
