import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

  return (
    <View style={styles.overlay}>
      <View style={styles.column}>
        <View style={styles.subtitles}>
          <View style={styles.subtitleSpacer} />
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
        {mode !== 'preview' && <View style={styles.railShade} />}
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
    marginLeft: SCREEN_MARGIN,
    marginBottom: 12,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  column: { flex: 1, pointerEvents: 'box-none' },
  subtitles: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginBottom: 20,
    pointerEvents: 'none',
  },
  // Centers a short cue on the screen, and shrinks before a long one wraps.
  subtitleSpacer: { width: RAIL_WIDTH - SCREEN_MARGIN, flexShrink: 1 },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  // Keeps the white icons legible over a bright frame.
  railShade: {
    position: 'absolute',
    top: 88,
    bottom: 64,
    right: -1,
    width: 1,
    boxShadow: '0 0 64px 64px #00000047',
  },
});
