import { useTranslation } from 'react-i18next';
import DisplayNameForm from '@/components/account/DisplayNameForm';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SignInGate from '@/components/ui/SignInGate';

export default function DisplayNameScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('account.displayName.title')} />
      <SignInGate
        icon="account-circle"
        title={t('account.signedOut.title')}
        message={t('account.signedOut.message')}
      >
        <DisplayNameForm />
      </SignInGate>
    </Screen>
  );
}
