import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import TextButton from '@/components/ui/TextButton';
import { getLanguageName } from '@/constants/subtitle-languages';
import { useSubtitleTrack } from '@/hooks/episode-editor/use-subtitle-track';

interface SubtitleTrackRowProps {
  episodeId: string;
  language: string;
  onReplace: () => void;
}

/** Quotes the first cue, which shows whether the file and its encoding were the right ones. */
export default function SubtitleTrackRow({
  episodeId,
  language,
  onReplace,
}: SubtitleTrackRowProps) {
  const { t } = useTranslation();
  const { cues, confirmRemoval, isRemoving } = useSubtitleTrack(episodeId, language);
  const languageName = getLanguageName(language);
  const firstCue = cues?.find((cue) => cue.text !== '');

  return (
    <Card aria-busy={isRemoving} style={[styles.row, isRemoving && styles.removing]}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{languageName}</AppText>
        {cues && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
            {t('episodeEditor.subtitles.lineCount', { count: cues.length })}
            {firstCue && ` · ${firstCue.text}`}
          </AppText>
        )}
      </View>
      <TextButton
        label={t('episodeEditor.subtitles.replace')}
        aria-label={t('episodeEditor.subtitles.replaceNamed', { language: languageName })}
        disabled={isRemoving}
        onPress={onReplace}
      />
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={t('episodeEditor.subtitles.removeNamed', { language: languageName })}
        disabled={isRemoving}
        onPress={confirmRemoval}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 66,
    paddingLeft: 16,
    paddingRight: 4,
  },
  removing: { opacity: 0.5 },
  text: { flex: 1, paddingVertical: 12, paddingRight: 8 },
});
