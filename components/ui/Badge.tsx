import { StyleSheet, View } from 'react-native';
import { RADIUS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import AppText from './AppText';

interface BadgeProps {
  label: string;
  color?: ColorName;
}

/** A status label, such as "Published". */
export default function Badge({ label, color = 'accentText' }: BadgeProps) {
  const { colors, colorScheme } = useTheme();
  const tint = `${colors[color]}22`;
  // On light surfaces a tinted fill would lower the label's contrast below 4.5.
  const colorStyle =
    colorScheme === 'dark'
      ? { backgroundColor: tint, borderColor: 'transparent' }
      : { backgroundColor: colors.background, borderColor: tint };

  return (
    <View style={[styles.badge, colorStyle]}>
      <AppText variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: RADIUS.pill, borderWidth: 1 },
});
