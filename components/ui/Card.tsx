import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export default function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
