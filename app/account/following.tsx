import { useTranslation } from 'react-i18next';
import ReactionList from '@/components/library/ReactionList';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SignInGate from '@/components/ui/SignInGate';

export default function FollowingScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('library.follows.title')} />
      <SignInGate
        icon="account-heart"
        title={t('library.follows.signedOutTitle')}
        message={t('library.follows.signedOutMessage')}
      >
        <ReactionList listName="follows" />
      </SignInGate>
    </Screen>
  );
}
