import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ImageField from '@/components/media/ImageField';
import Button from '@/components/ui/Button';
import FormLayout from '@/components/ui/FormLayout';
import TextField from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { useProfileForm, type ProfileFormOptions } from '@/hooks/account/use-profile-form';
import type { ProfileType } from '@/types/api';
import PostingTermsCheckbox from './PostingTermsCheckbox';

interface ProfileFormProps extends ProfileFormOptions {
  type: ProfileType;
  submitLabel: string;
}

/** Creates or edits a creator or a production. */
export default function ProfileForm({ type, submitLabel, ...formOptions }: ProfileFormProps) {
  const { t } = useTranslation();
  const { control, isSaving, submitForm } = useProfileForm(formOptions);

  // The checkbox is in the footer, so that its error cannot be scrolled out of view.
  const footer = (
    <>
      {formOptions.requiresTerms && (
        <Controller
          control={control}
          name="acceptsTerms"
          render={({ field, fieldState }) => (
            <PostingTermsCheckbox
              isChecked={field.value}
              errorMessage={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Button label={submitLabel} isBusy={isSaving} onPress={submitForm} />
    </>
  );

  return (
    <FormLayout footer={footer}>
      <ImageField control={control} name="avatar" shape={type} />
      <TextField
        control={control}
        name="name"
        label={t(`account.profileForm.${type}.nameLabel`)}
        hint={t(`account.profileForm.${type}.nameHint`)}
        characterLimit={LIMITS.name.max}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <TextField
        control={control}
        name="bio"
        label={t('account.profileForm.bioLabel')}
        placeholder={t(`account.profileForm.${type}.bioPlaceholder`)}
        characterLimit={LIMITS.bio.max}
        multiline
      />
    </FormLayout>
  );
}
