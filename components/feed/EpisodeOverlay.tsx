import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import SubtitleCue from '@/components/playback/SubtitleCue';
import { SCREEN_MARGIN } from '@/constants/theme';
import type { PlaybackStore } from '@/store/playback-store';
import type { FeedItem } from '@/types/api';
import type { FeedMode, FeedSheetName } from '@/types/feed';
import ActionRail from './ActionRail';
import EpisodeCaption from './EpisodeCaption';
import EpisodeShortcuts from './EpisodeShortcuts';
import RailButton, { RAIL_WIDTH } from './RailButton';

interface EpisodeOverlayProps {
  item: FeedItem;
  mode: FeedMode;
  playback: PlaybackStore;
  onOpenEpisode: (episodeId: string) => void;
  onOpenSheet: (sheetName: FeedSheetName) => void;
}

/** The subtitles are laid out with the caption and the rail, so they cannot overlap either. */
export default function EpisodeOverlay({
  item,
  mode,
  playback,
  onOpenEpisode,
  onOpenSheet,
}: EpisodeOverlayProps) {
  const { t } = useTranslation();
  const isScrubbing = useStore(playback, (state) => state.isScrubbing);

  return (
    <View style={[styles.overlay, isScrubbing && styles.hidden]}>
      <View style={styles.column}>
        <View style={styles.subtitles}>
          <SubtitleCue episode={item} playback={playback} />
        </View>
        <EpisodeCaption item={item} />
        {mode === 'home' && (
          <EpisodeShortcuts
            item={item}
            onOpenEpisode={onOpenEpisode}
            onOpenEpisodeList={() => onOpenSheet('episodes')}
          />
        )}
      </View>
      <View style={styles.rail}>
        {mode !== 'preview' && <ActionRail item={item} onOpenSheet={onOpenSheet} />}
        {mode === 'preview' && item.subtitleLanguages.length > 0 && (
          <RailButton
            icon="subtitles"
            caption={t('feed.subtitles.title')}
            onPress={() => onOpenSheet('subtitles')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: 0,
    bottom: 12,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  hidden: { opacity: 0 },
  column: { flex: 1, pointerEvents: 'box-none' },
  subtitles: { marginLeft: RAIL_WIDTH - SCREEN_MARGIN, marginBottom: 24, pointerEvents: 'none' },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
});
