import { useTranslation } from 'react-i18next';
import NotificationList from '@/components/notifications/NotificationList';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SignInGate from '@/components/ui/SignInGate';

export default function NotificationsScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <SignInGate
        icon="bell-ring"
        title={t('notifications.signedOutTitle')}
        message={t('notifications.signedOutMessage')}
      >
        <NotificationList />
      </SignInGate>
    </Screen>
  );
}
