import { useTranslation } from 'react-i18next';
import WatchTimeReport from '@/components/library/WatchTimeReport';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SignInGate from '@/components/ui/SignInGate';

export default function WatchTimeScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('library.watchTime.title')} />
      <SignInGate
        icon="clock"
        title={t('library.watchTime.signedOutTitle')}
        message={t('library.watchTime.signedOutMessage')}
      >
        <WatchTimeReport />
      </SignInGate>
    </Screen>
  );
}
