import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '@/components/ui/Chip';
import type { FeedItem } from '@/types/api';

interface EpisodeShortcutsProps {
  item: FeedItem;
  onOpenEpisode: (episodeId: string) => void;
  onOpenEpisodeList: () => void;
}

export default function EpisodeShortcuts({
  item: { number, series, nextEpisode, startEpisode },
  onOpenEpisode,
  onOpenEpisodeList,
}: EpisodeShortcutsProps) {
  const { t } = useTranslation();
  // Episode numbers can have gaps, which would give "Ep 20 of 3".
  const positionLabel =
    number <= series.episodeCount
      ? t('feed.episodePosition', { number, episodeCount: series.episodeCount })
      : t('feed.episodeShort', { number });

  return (
    <View style={styles.chips}>
      {startEpisode ? (
        <Chip
          label={t('feed.startEpisode', { number: startEpisode.number })}
          fill="surfaceRaised"
          onPress={() => onOpenEpisode(startEpisode.id)}
        />
      ) : (
        <Chip label={positionLabel} fill="surfaceRaised" onPress={onOpenEpisodeList} />
      )}
      {nextEpisode && (
        <Chip
          label={t('feed.nextEpisode', { number: nextEpisode.number })}
          fill="accent"
          trailingIcon="skip-next"
          onPress={() => onOpenEpisode(nextEpisode.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, pointerEvents: 'box-none' },
});
