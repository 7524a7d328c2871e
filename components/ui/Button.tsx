import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceRaised', content: 'textPrimary' },
  danger: { fill: 'danger', content: 'background' },
  disabled: { fill: 'surfaceRaised', content: 'textSecondary' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  isBusy?: boolean;
}

export default function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = COLORS_BY_VARIANT[disabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant="bodyStrong"
        color={content}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
