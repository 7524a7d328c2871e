import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  /** Draws a white icon on a dark disc, for use over an image. */
  isOverImage?: boolean;
}

export default function IconButton({
  icon,
  label,
  color,
  isOverImage = false,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isOverImage && { backgroundColor: colors.scrim }, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={isOverImage ? 'onAccent' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
