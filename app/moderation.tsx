import { useTranslation } from 'react-i18next';
import ReviewQueue from '@/components/moderation/ReviewQueue';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import SignInGate from '@/components/ui/SignInGate';
import { useCurrentUserRefresh } from '@/hooks/account/use-current-user-refresh';
import { useCurrentUser } from '@/hooks/use-current-user';
import { navigateBack } from '@/services/navigation';

export default function ModerationScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  useCurrentUserRefresh();
  const restriction = {
    icon: 'shield-lock',
    title: t('moderation.queue.restrictedTitle'),
    message: t('moderation.queue.restrictedMessage'),
  } as const;

  return (
    <Screen>
      <ScreenHeader title={t('moderation.queue.title')} />
      <SignInGate {...restriction}>
        {user?.isModerator ? (
          <ReviewQueue />
        ) : (
          <EmptyState
            {...restriction}
            action={{ label: t('common.states.goBack'), onPress: navigateBack }}
          />
        )}
      </SignInGate>
    </Screen>
  );
}
