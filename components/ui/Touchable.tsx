import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@/hooks/use-theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Makes the control a toggle, and tells screen readers its state. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: dimmed while pressed, with a ripple on Android. */
export default function Touchable({ isChecked, style, ...pressableProps }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.7 },
});
