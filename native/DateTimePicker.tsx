import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MenuRow from '@/components/ui/MenuRow';
import { useTheme } from '@/hooks/use-theme';
import { getLanguage } from '@/locales';
import type { DateTimePickerProps } from '@/types/native-modules';

/** iOS has one inline control for a date and a time. Android has a dialog for each. */
export default function DateTimePicker({ value, minimumDate, onChange }: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const locale = getLanguage();
  const pickerProps = {
    value,
    minimumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <SystemPicker
        {...pickerProps}
        mode="datetime"
        display="spinner"
        locale={locale}
        themeVariant={colorScheme}
        style={styles.spinner}
      />
    );
  }
  return (
    <View style={styles.rows}>
      <MenuRow
        icon="calendar-outline"
        title={t('episodeEditor.release.date')}
        description={value.toLocaleDateString(locale, {
          weekday: 'short',
          year: 'numeric',
          month: 'short',
          day: 'numeric',
        })}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: 'date' })}
      />
      <MenuRow
        icon="clock-outline"
        title={t('episodeEditor.release.time')}
        description={value.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' })}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: 'time' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
  rows: { gap: 8 },
});
