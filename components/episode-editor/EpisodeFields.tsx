import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Field from '@/components/ui/Field';
import Input from '@/components/ui/Input';
import SegmentedControl from '@/components/ui/SegmentedControl';
import TextField from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import type { EpisodeForm } from '@/hooks/episode-editor/use-episode-form';
import { getDefaultTitle, VISIBILITIES } from '@/services/episode-form';

interface EpisodeFieldsProps {
  form: EpisodeForm;
}

export default function EpisodeFields({ form: { control, details } }: EpisodeFieldsProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error: numberError },
  } = useController({ control, name: 'number' });
  const { field: visibilityField } = useController({ control, name: 'visibility' });

  return (
    <>
      <View style={styles.numberAndTitle}>
        <View style={styles.row}>
          <View style={styles.number}>
            <Field label={t('episodeEditor.fields.number')}>
              <Input
                ref={ref}
                aria-label={t('episodeEditor.fields.number')}
                value={value}
                onChangeText={onChange}
                onBlur={onBlur}
                hasError={numberError !== undefined}
                inputMode="numeric"
                enterKeyHint="done"
                selectTextOnFocus
              />
            </Field>
          </View>
          <View style={styles.title}>
            <TextField
              control={control}
              name="title"
              label={t('episodeEditor.fields.title')}
              placeholder={getDefaultTitle(details.number)}
              characterLimit={LIMITS.title.max}
              autoCapitalize="words"
              enterKeyHint="done"
            />
          </View>
        </View>
        {/* The number's column is too narrow for a sentence. */}
        {numberError && (
          <AppText role="alert" aria-live="polite" variant="caption" color="danger">
            {numberError.message}
          </AppText>
        )}
      </View>
      <Field
        label={t('episodeEditor.fields.visibility')}
        hint={t(`episodeEditor.visibilityHints.${details.visibility}`)}
      >
        <SegmentedControl
          values={VISIBILITIES}
          selectedValue={details.visibility}
          getLabel={(visibility) => t(`episodeEditor.visibilities.${visibility}`)}
          onChange={visibilityField.onChange}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  numberAndTitle: { gap: 6 },
  row: { flexDirection: 'row', gap: 12 },
  number: { width: 84 },
  title: { flex: 1 },
});
