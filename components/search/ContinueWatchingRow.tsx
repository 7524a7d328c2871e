import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EpisodeThumbnail from '@/components/catalog/EpisodeThumbnail';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatTimecode } from '@/services/format';
import { openEpisode } from '@/services/navigation';
import type { FeedItem } from '@/types/api';

interface ContinueWatchingRowProps {
  episode: FeedItem;
}

function getRemainingSec({ durationSec, progress }: FeedItem): number {
  const positionSec = progress && !progress.isCompleted ? progress.positionSec : 0;
  return Math.max(0, (durationSec ?? 0) - positionSec);
}

/** Floats above the bottom edge of its parent. */
export default function ContinueWatchingRow({ episode }: ContinueWatchingRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const time = formatTimecode(getRemainingSec(episode));

  return (
    <View style={[styles.container, { backgroundColor: colors.surfaceRaised }]}>
      <Touchable onPress={() => openEpisode(episode.id)} style={styles.row}>
        <EpisodeThumbnail episode={episode} />
        <View style={styles.text}>
          <AppText variant="secondaryStrong" numberOfLines={1}>
            {episode.series.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {t('search.continueWatching', { number: episode.number, time })}
          </AppText>
        </View>
        <View style={[styles.playBlock, { backgroundColor: colors.accent }]}>
          <Icon name="play" size={32} color="onAccent" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 24,
    right: 24,
    bottom: 12,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 20px #00000066',
  },
  row: { flexDirection: 'row', gap: 12, borderRadius: RADIUS.card },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  playBlock: { width: 52, alignItems: 'center', justifyContent: 'center' },
});
