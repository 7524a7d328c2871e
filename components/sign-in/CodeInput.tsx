import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** One text input lies over the digit boxes, so that paste and autofill enter the whole code. */
export default function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();

  function getBorderColor(index: number): string {
    if (hasError) return colors.danger;
    return index === code.length ? colors.accentText : colors.surfaceRaised;
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        keyboardAppearance={colorScheme}
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.surface }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
