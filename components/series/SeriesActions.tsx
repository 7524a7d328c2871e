import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReactionButton from '@/components/reactions/ReactionButton';
import Button from '@/components/ui/Button';
import { useFavorite, useFollow } from '@/hooks/use-reaction';
import { openEpisode } from '@/services/navigation';
import type { Series } from '@/types/api';

interface SeriesActionsProps {
  series: Series;
}

export default function SeriesActions({ series }: SeriesActionsProps) {
  const { t } = useTranslation();
  const favorite = useFavorite('series', series);
  const follow = useFollow('series', series);
  const { resumeEpisode } = series;

  return (
    <View style={styles.row}>
      <ReactionButton kind="favorite" label={t('common.reactions.favorite')} control={favorite} />
      <ReactionButton kind="follow" label={t('series.follow')} control={follow} />
      {resumeEpisode && (
        <Button
          icon="play"
          label={t(resumeEpisode.isStarted ? 'series.continue' : 'series.watch', {
            number: resumeEpisode.number,
          })}
          onPress={() => openEpisode(resumeEpisode.id)}
          style={styles.watchButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  watchButton: { flex: 1 },
});
