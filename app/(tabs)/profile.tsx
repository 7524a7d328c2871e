import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import AccountOverview from '@/components/account/AccountOverview';
import AccountSettings from '@/components/account/AccountSettings';
import ActivitySection from '@/components/account/ActivitySection';
import DeviceSettings from '@/components/account/DeviceSettings';
import SignedOutCard from '@/components/account/SignedOutCard';
import MenuRow from '@/components/ui/MenuRow';
import QueryBanner from '@/components/ui/QueryBanner';
import Screen from '@/components/ui/Screen';
import ScrollContent from '@/components/ui/ScrollContent';
import Section from '@/components/ui/Section';
import TabTitle from '@/components/ui/TabTitle';
import { useCurrentUserRefresh } from '@/hooks/account/use-current-user-refresh';
import { useCurrentUser } from '@/hooks/use-current-user';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const userQuery = useCurrentUserRefresh();

  return (
    <Screen>
      <TabTitle title={t('common.tabs.profile')} />
      {user && <QueryBanner query={userQuery} />}
      {/* The key returns the list to its top after a sign-out. */}
      <ScrollContent key={user?.id}>
        {user ? <AccountOverview user={user} /> : <SignedOutCard />}
        {user?.isModerator && (
          <Section title={t('account.settings.moderation')}>
            <MenuRow
              icon="shield-check-outline"
              title={t('moderation.queue.title')}
              description={t('moderation.queue.description')}
              onPress={() => router.push('/moderation')}
            />
          </Section>
        )}
        {user && <ActivitySection />}
        <DeviceSettings />
        <Section title={t('about.sectionTitle')}>
          <MenuRow
            icon="information-outline"
            title={t('about.title')}
            description={t('about.description')}
            onPress={() => router.push('/about')}
          />
        </Section>
        {user && <AccountSettings user={user} />}
      </ScrollContent>
    </Screen>
  );
}
