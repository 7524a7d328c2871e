import { useTranslation } from 'react-i18next';
import Button from '@/components/ui/Button';
import TextField from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { useDisplayNameForm } from '@/hooks/sign-in/use-display-name-form';
import SignInStepLayout from './SignInStepLayout';

export default function DisplayNameStep() {
  const { t } = useTranslation();
  const { control, isSaving, submitForm } = useDisplayNameForm();

  return (
    <SignInStepLayout
      title={t('signIn.nameTitle')}
      message={t('signIn.nameMessage')}
      submitButton={
        <Button label={t('common.actions.done')} isBusy={isSaving} onPress={submitForm} />
      }
    >
      <TextField
        control={control}
        name="displayName"
        label={t('signIn.nameLabel')}
        characterLimit={LIMITS.name.max}
        autoComplete="nickname"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </SignInStepLayout>
  );
}
