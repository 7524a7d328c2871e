import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import Button from '@/components/ui/Button';
import TextButton from '@/components/ui/TextButton';
import TextField from '@/components/ui/TextField';
import { i18n } from '@/locales';
import { sendSignInCode } from '@/services/auth-api';
import { createFieldErrorHandler } from '@/services/forms';
import SignInStepLayout from './SignInStepLayout';

interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

const formSchema = z.object({
  email: z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(z.regexes.html5Email, { error: () => i18n.t('signIn.emailInvalid') }),
});

export default function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: defaultEmail },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: sendSignInCode,
    onSuccess: (_, email) => onCodeSent(email),
    onError: createFieldErrorHandler(setError, {
      rate_limited: 'email',
      validation_failed: 'email',
    }),
  });
  const submitForm = handleSubmit(({ email }) => mutate(email));

  return (
    <SignInStepLayout
      title={t('signIn.emailTitle')}
      message={t('signIn.emailMessage')}
      submitButton={<Button label={t('signIn.sendCode')} isBusy={isPending} onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="email"
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        hint={t('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <View style={styles.links}>
        <TextButton label={t('signIn.terms')} onPress={() => router.push('/about/terms')} />
        <TextButton label={t('signIn.privacy')} onPress={() => router.push('/about/privacy')} />
      </View>
    </SignInStepLayout>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', gap: 24 },
});
