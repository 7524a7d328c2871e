import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/hooks/use-current-user';
import EmptyState, { type EmptyStateProps } from './EmptyState';

type SignInGateProps = PropsWithChildren<Omit<EmptyStateProps, 'action'>>;

/** Signed out, shows what signing in gives instead of mounting `children`. */
export default function SignInGate({ children, ...promptProps }: SignInGateProps) {
  const { t } = useTranslation();
  if (useCurrentUser()) return children;
  return (
    <EmptyState
      {...promptProps}
      action={{ label: t('common.actions.signIn'), onPress: () => router.navigate('/sign-in') }}
    />
  );
}
