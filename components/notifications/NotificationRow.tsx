import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EpisodeThumbnail from '@/components/catalog/EpisodeThumbnail';
import InviteActions from '@/components/productions/InviteActions';
import AvatarThumbnail from '@/components/ui/AvatarThumbnail';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import { THUMBNAIL_SIZE } from '@/components/ui/Thumbnail';
import { appendEpisodeTitle } from '@/services/episode-title';
import { formatRelativeTime } from '@/services/format';
import type { Notification } from '@/types/api';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export default function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useTranslation();
  const rowProps = {
    descriptionColor: notification.read ? 'textSecondary' : 'textPrimary',
    footnote: formatRelativeTime(notification.createdAt),
    accessory: !notification.read && (
      <View role="img" aria-label={t('notifications.unread')}>
        <Icon name="circle" size={12} color="accentText" />
      </View>
    ),
    onPress,
  } as const;

  if (notification.kind === 'invite') {
    const { production } = notification;
    return (
      <Card>
        <ListRow
          leading={<AvatarThumbnail profile={production} />}
          title={production.name}
          description={t('notifications.invite')}
          {...rowProps}
        />
        <View style={styles.inviteActions}>
          <InviteActions production={production} />
        </View>
      </Card>
    );
  }

  const { episode } = notification;
  return (
    <ListRow
      leading={<EpisodeThumbnail episode={episode} />}
      title={episode.series.title}
      description={appendEpisodeTitle(
        t('notifications.newEpisode', { number: episode.number }),
        episode,
      )}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  inviteActions: { marginLeft: THUMBNAIL_SIZE + 12, marginTop: -8, marginBottom: 6 },
});
