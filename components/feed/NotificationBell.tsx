import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/theme';
import { useUnreadCount } from '@/hooks/notifications/use-unread-count';
import { useTheme } from '@/hooks/use-theme';

const MAX_BADGE_COUNT = 9;

export default function NotificationBell() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unreadCount = useUnreadCount();

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0 ? t('feed.unreadNotifications', { unreadCount }) : t('feed.notifications')
        }
        onPress={() => router.navigate('/notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.like }]}>
          <AppText
            variant="captionStrong"
            color="background"
            align="center"
            allowFontScaling={false}
          >
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 4,
    right: 3,
    minWidth: 16,
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
