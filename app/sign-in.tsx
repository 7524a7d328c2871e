import { useState } from 'react';
import CodeStep from '@/components/sign-in/CodeStep';
import DisplayNameStep from '@/components/sign-in/DisplayNameStep';
import EmailStep from '@/components/sign-in/EmailStep';
import { navigateBack } from '@/services/navigation';
import type { User } from '@/types/api';

export default function SignInScreen() {
  const [step, setStep] = useState<'email' | 'code' | 'displayName'>('email');
  const [email, setEmail] = useState('');

  function handleCodeSent(recipientEmail: string) {
    setEmail(recipientEmail);
    setStep('code');
  }

  function handleVerified(user: User) {
    if (user.displayName) navigateBack();
    else setStep('displayName');
  }

  switch (step) {
    case 'email':
      return <EmailStep defaultEmail={email} onCodeSent={handleCodeSent} />;
    case 'code':
      return (
        <CodeStep
          email={email}
          onVerified={handleVerified}
          onChangeEmail={() => setStep('email')}
        />
      );
    case 'displayName':
      return <DisplayNameStep />;
  }
}
