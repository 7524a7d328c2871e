import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '@/components/ui/EmptyState';
import PagedList from '@/components/ui/PagedList';
import SectionHeader from '@/components/ui/SectionHeader';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useNotifications } from '@/hooks/notifications/use-notifications';
import { useUnreadCount } from '@/hooks/notifications/use-unread-count';
import NotificationRow from './NotificationRow';

export default function NotificationList() {
  const { t } = useTranslation();
  const { query, openNotification, markAllRead } = useNotifications();
  const unreadCount = useUnreadCount();
  const unreadHeader = (
    <SectionHeader
      title={t('notifications.unreadCount', { count: unreadCount })}
      action={{ label: t('notifications.markAllRead'), onPress: markAllRead }}
      style={styles.header}
    />
  );

  return (
    <PagedList
      query={query}
      header={unreadCount > 0 ? unreadHeader : undefined}
      getItemType={(notification) => notification.kind}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      emptyState={
        <EmptyState
          icon="bell"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
          action={{ label: t('library.openSearch'), onPress: () => router.dismissTo('/search') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
});
