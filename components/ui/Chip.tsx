import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  fill?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A pill-shaped button. Its touch target is taller than the pill. */
export default function Chip({
  label,
  fill = 'surface',
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps) {
  const { colors } = useTheme();
  const color = fill === 'accent' ? 'onAccent' : 'textPrimary';

  return (
    <Touchable style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: 16,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 32,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
