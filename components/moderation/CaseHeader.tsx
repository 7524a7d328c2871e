import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Badge from '@/components/ui/Badge';
import Icon from '@/components/ui/Icon';
import RemoteImage from '@/components/ui/RemoteImage';
import Touchable from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatEpisodeTitle } from '@/services/episode-title';
import type { FeedItem } from '@/types/api';

interface CaseHeaderProps {
  episode: FeedItem;
  reportCount: number;
}

/** Opens the reported episode as a preview, which records no view. */
export default function CaseHeader({ episode, reportCount }: CaseHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      accessibilityHint={t('moderation.queue.playHint')}
      onPress={() => router.push(`/episodes/${episode.id}?preview=1`)}
      style={styles.header}
    >
      <View style={styles.posterFrame}>
        <RemoteImage image={episode.poster} style={styles.poster} />
        <View style={[styles.playIcon, { backgroundColor: colors.scrim }]}>
          <Icon name="play" color="onAccent" />
        </View>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {episode.series.title}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {formatEpisodeTitle(episode)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {episode.series.owner.name}
        </AppText>
        <View style={styles.badges}>
          <Badge label={t('moderation.queue.reportCount', { count: reportCount })} />
          {episode.moderationState === 'hidden' && (
            <Badge label={t('moderation.queue.hidden')} color="warning" />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  posterFrame: { alignItems: 'center', justifyContent: 'center' },
  poster: { width: 76, height: 112, borderRadius: RADIUS.button },
  playIcon: { position: 'absolute', padding: 6, borderRadius: RADIUS.pill },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 6 },
});
