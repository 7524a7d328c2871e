import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CountBadge from '@/components/ui/CountBadge';
import MenuRow from '@/components/ui/MenuRow';
import Section from '@/components/ui/Section';
import { getWeekTotalSec, useWatchTime } from '@/hooks/library/use-watch-time';
import { useUnreadCount } from '@/hooks/notifications/use-unread-count';
import { formatDuration } from '@/services/format';

export default function ActivitySection() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const { data: watchTime } = useWatchTime();
  const weeklySec = watchTime && getWeekTotalSec(watchTime);

  return (
    <Section title={t('account.activity.title')}>
      <MenuRow
        icon="bell-outline"
        title={t('account.activity.notifications')}
        description={t('account.activity.notificationsDescription')}
        accessory={<CountBadge count={unreadCount} />}
        onPress={() => router.push('/notifications')}
      />
      <MenuRow
        icon="account-check-outline"
        title={t('account.activity.following')}
        description={t('account.activity.followingDescription')}
        onPress={() => router.push('/account/following')}
      />
      <MenuRow
        icon="clock-outline"
        title={t('account.activity.watchTime')}
        description={
          weeklySec
            ? t('account.activity.weeklyWatchTime', { duration: formatDuration(weeklySec) })
            : t('account.activity.watchTimeDescription')
        }
        onPress={() => router.push('/account/watch-time')}
      />
    </Section>
  );
}
