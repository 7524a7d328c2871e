import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { LIMITS } from '@/constants/limits';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

interface SearchFieldProps extends TextInputProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

/** TextInput's `maxLength` counts UTF-16 units, and the limit counts code points. */
function truncateQuery(text: string): string {
  return Array.from(text).slice(0, LIMITS.searchQuery.max).join('');
}

export default function SearchField({ onChangeText, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(text) => onChangeText(truncateQuery(text))}
        style={inputProps.value === '' ? styles.emptyInput : styles.input}
        {...inputProps}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color="textSecondary" />
      </View>
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  emptyInput: { paddingLeft: MIN_TOUCH_SIZE },
  input: { paddingHorizontal: MIN_TOUCH_SIZE },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
