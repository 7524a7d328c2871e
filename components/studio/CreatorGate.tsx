import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import SignInGate from '@/components/ui/SignInGate';
import { useCurrentUser } from '@/hooks/use-current-user';

/** Mounts `children` only for a creator. Other users are offered sign-in or registration. */
export default function CreatorGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();

  if (useCurrentUser()?.isCreator) return children;
  return (
    <SignInGate
      icon="movie-edit"
      title={t('studio.gate.title')}
      message={t('studio.gate.signInMessage')}
    >
      <EmptyState
        icon="movie-edit"
        title={t('studio.gate.title')}
        message={t('studio.gate.registerMessage')}
        action={{
          label: t('account.registration.title'),
          onPress: () => router.push('/studio/register'),
        }}
      />
    </SignInGate>
  );
}
