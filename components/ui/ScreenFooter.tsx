import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const VERTICAL_PADDING = 8;

/** Holds a screen's main button above the home indicator. */
export default function ScreenFooter(viewProps: Pick<ViewProps, 'children' | 'onLayout'>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + VERTICAL_PADDING;
  return (
    <View
      style={[styles.footer, { backgroundColor: colors.background, paddingBottom }]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: VERTICAL_PADDING },
});
