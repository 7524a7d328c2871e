import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import FormLayout from '@/components/ui/FormLayout';
import TextField from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { useDisplayNameForm } from '@/hooks/sign-in/use-display-name-form';

export default function DisplayNameForm() {
  const { t } = useTranslation();
  const { control, isSaving, submitForm } = useDisplayNameForm();

  return (
    <FormLayout
      footer={<Button label={t('common.actions.save')} isBusy={isSaving} onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="displayName"
        label={t('account.displayName.label')}
        hint={t('account.displayName.hint')}
        characterLimit={LIMITS.name.max}
        autoComplete="nickname"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormLayout>
  );
}
