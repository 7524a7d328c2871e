import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { CONTROL_HEIGHT, RADIUS, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { DateTimePickerProps } from '@/types/native-modules';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

export default function DateTimePicker({ value, minimumDate, onChange }: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={t('episodeEditor.release.dateAndTime')}
      defaultValue={format(value, INPUT_FORMAT)}
      min={format(minimumDate, INPUT_FORMAT)}
      max="9999-12-31T00:00"
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        height: CONTROL_HEIGHT,
        padding: '0 14px',
        border: 'none',
        borderRadius: RADIUS.card,
        font: `${TYPOGRAPHY.body.fontSize}px Roboto, system-ui, sans-serif`,
        color: colors.textPrimary,
        backgroundColor: colors.surface,
        colorScheme,
      }}
    />
  );
}
