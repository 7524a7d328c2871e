import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import AppText from './AppText';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
}

export default function CountBadge({ count }: CountBadgeProps) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.accent }]}>
      <AppText variant="captionStrong" color="onAccent" align="center">
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 28, paddingHorizontal: 8, paddingVertical: 4, borderRadius: RADIUS.pill },
});
