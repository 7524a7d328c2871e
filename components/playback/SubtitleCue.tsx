import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '@/components/ui/AppText';
import { useCues } from '@/hooks/feed/use-subtitles';
import { useTheme } from '@/hooks/use-theme';
import { getCueText } from '@/services/subtitle-selection';
import type { PlaybackStore } from '@/store/playback-store';
import type { Episode } from '@/types/api';

const MAX_LINE_COUNT = 8;

interface SubtitleCueProps {
  episode: Episode;
  playback: PlaybackStore;
}

export default function SubtitleCue({ episode, playback }: SubtitleCueProps) {
  const { colors } = useTheme();
  const cues = useCues(episode);
  const text = useStore(playback, ({ hasFirstFrame, positionSec }) =>
    hasFirstFrame ? getCueText(cues, positionSec) : '',
  );
  if (!text) return null;

  return (
    <View style={[styles.cue, { backgroundColor: colors.scrim }]}>
      <AppText
        align="center"
        numberOfLines={MAX_LINE_COUNT}
        textBreakStrategy="balanced"
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cue: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 6,
  },
  text: { fontWeight: '500' },
});
