import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import ProfileForm from '@/components/account/ProfileForm';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SignInGate from '@/components/ui/SignInGate';
import { useCurrentUserRefresh } from '@/hooks/account/use-current-user-refresh';
import { useCurrentUser } from '@/hooks/use-current-user';
import { registerCreator } from '@/services/account-api';

export default function CreatorRegistrationScreen() {
  const { t } = useTranslation();
  const isCreator = useCurrentUser()?.isCreator;
  useCurrentUserRefresh();

  // Also covers a creator who signs in from this screen, or who registered on another device.
  useFocusEffect(
    useCallback(() => {
      if (isCreator) router.dismissTo('/studio');
    }, [isCreator]),
  );

  return (
    <Screen>
      <ScreenHeader title={t('account.registration.title')} />
      <SignInGate
        icon="movie-open-plus"
        title={t('account.registration.signInTitle')}
        message={t('account.registration.signInMessage')}
      >
        <ProfileForm
          type="creator"
          requiresTerms
          submitLabel={t('account.registration.submit')}
          saveProfile={registerCreator}
        />
      </SignInGate>
    </Screen>
  );
}
