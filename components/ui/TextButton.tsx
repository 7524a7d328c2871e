import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, type ColorName } from '@/constants/theme';
import AppText from './AppText';
import Touchable, { type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  color?: ColorName;
}

export default function TextButton({
  label,
  color = 'accentText',
  style,
  ...touchableProps
}: TextButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <AppText variant="secondaryStrong" color={touchableProps.disabled ? 'textSecondary' : color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
