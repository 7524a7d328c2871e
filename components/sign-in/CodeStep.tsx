import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import TextButton from '@/components/ui/TextButton';
import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';
import { useCountdown } from '@/hooks/sign-in/use-countdown';
import { describeError } from '@/services/api-error';
import { sendSignInCode, verifySignInCode } from '@/services/auth-api';
import { showToast } from '@/services/toast';
import type { User } from '@/types/api';
import CodeInput from './CodeInput';
import SignInStepLayout from './SignInStepLayout';

const RESEND_DELAY_SEC = 30;

interface CodeStepProps {
  email: string;
  onVerified: (user: User) => void;
  onChangeEmail: () => void;
}

export default function CodeStep({ email, onVerified, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);

  const verification = useMutation({
    mutationFn: (enteredCode: string) => verifySignInCode(email, enteredCode),
    onError: (error) => setErrorMessage(describeError(error)),
  });
  const resend = useMutation({
    mutationFn: () => sendSignInCode(email),
    onSuccess: () => {
      changeCode('');
      restartCountdown();
      showToast(t('signIn.resent'));
    },
  });

  function submitCode(enteredCode: string) {
    if (!verification.isPending) verification.mutate(enteredCode, { onSuccess: onVerified });
  }

  function changeCode(newCode: string) {
    if (newCode === code) return;
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode);
  }

  return (
    <SignInStepLayout
      title={t('signIn.codeTitle')}
      message={t('signIn.codeMessage', { email })}
      submitButton={
        <Button
          label={t('signIn.verify')}
          isBusy={verification.isPending}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Field label={t('signIn.codeLabel')} errorMessage={errorMessage}>
        <CodeInput code={code} hasError={errorMessage !== undefined} onChange={changeCode} />
      </Field>
      <View style={styles.links}>
        <TextButton
          label={
            remainingSec > 0
              ? t('signIn.resendCountdown', { seconds: remainingSec })
              : t('signIn.resend')
          }
          disabled={remainingSec > 0 || resend.isPending}
          onPress={() => resend.mutate()}
        />
        <TextButton label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </SignInStepLayout>
  );
}

const styles = StyleSheet.create({
  links: { alignItems: 'flex-start' },
});
