import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, MAX_FONT_SCALE, RADIUS, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  hasError?: boolean;
}

export default function Input({
  hasError = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.accentText : colors.surface;

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        {
          color: colors.textPrimary,
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.danger : focusColor,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 180,
    paddingTop: 12,
    paddingBottom: 12,
    textAlignVertical: 'top',
  },
});
