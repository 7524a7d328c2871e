import { useTranslation } from 'react-i18next';
import ImageField from '@/components/media/ImageField';
import Button from '@/components/ui/Button';
import FormLayout from '@/components/ui/FormLayout';
import TextField from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { useSeriesForm, type SeriesFormOptions } from '@/hooks/series-editor/use-series-form';
import { useCreator } from '@/hooks/use-catalog-queries';
import CreditsField from './CreditsField';
import OwnerField from './OwnerField';
import TagField from './TagField';

export default function SeriesForm(formOptions: SeriesFormOptions) {
  const { t } = useTranslation();
  const { userId, series } = formOptions;
  const { control, isSaving, submitForm } = useSeriesForm(formOptions);
  const { data: currentCreator } = useCreator(userId);
  const submitLabel = t(series ? 'common.actions.save' : 'seriesEditor.create');

  return (
    <FormLayout footer={<Button label={submitLabel} isBusy={isSaving} onPress={submitForm} />}>
      <ImageField control={control} name="cover" shape="cover" />
      <TextField
        control={control}
        name="title"
        label={t('seriesEditor.title')}
        characterLimit={LIMITS.title.max}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <TextField
        control={control}
        name="synopsis"
        label={t('seriesEditor.synopsis')}
        placeholder={t('seriesEditor.synopsisPlaceholder')}
        characterLimit={LIMITS.synopsis.max}
        multiline
      />
      <TagField control={control} />
      <OwnerField control={control} currentCreator={currentCreator} series={series} />
      <CreditsField control={control} currentCreator={currentCreator} />
    </FormLayout>
  );
}
