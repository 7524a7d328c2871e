import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import type { ProfileSummary } from '@/types/api';
import AppText from './AppText';
import RemoteImage from './RemoteImage';

interface AvatarProps {
  profile: Pick<ProfileSummary, 'type' | 'name' | 'avatar'>;
  size: number;
}

export function getAvatarRadius(type: ProfileSummary['type'], size: number): number {
  return type === 'creator' ? size / 2 : size / 4;
}

/** Round for a creator, a rounded square for a production, and the name's initial without an image. */
export default function Avatar({ profile: { type, name, avatar }, size }: AvatarProps) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: getAvatarRadius(type, size) };
  if (avatar)
    return <RemoteImage image={avatar} size={size > 48 ? 'full' : 'thumbnail'} style={shape} />;

  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={[styles.fallback, shape, { backgroundColor: colors.accent }]}>
      <AppText
        variant="header"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { alignItems: 'center', justifyContent: 'center' },
});
