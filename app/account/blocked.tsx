import { useTranslation } from 'react-i18next';
import BlockedProfileList from '@/components/moderation/BlockedProfileList';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SignInGate from '@/components/ui/SignInGate';

export default function BlockedProfilesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('moderation.blockedList.title')} />
      <SignInGate
        icon="account-cancel"
        title={t('moderation.blockedList.signInTitle')}
        message={t('moderation.blockedList.signInMessage')}
      >
        <BlockedProfileList />
      </SignInGate>
    </Screen>
  );
}
