import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Chip from '@/components/ui/Chip';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/constants/theme';
import { useSeriesEpisodes } from '@/hooks/use-catalog-queries';
import { useTheme } from '@/hooks/use-theme';
import type { Episode } from '@/types/api';

const CHIP_MARGIN = 4;

interface EpisodeChipBarProps {
  seriesId: string;
  episodes: Episode[];
  currentIndex: number;
  onSelectIndex: (index: number) => void;
  onEndReached?: () => void;
}

export default function EpisodeChipBar({
  seriesId,
  episodes,
  currentIndex,
  onSelectIndex,
  onEndReached,
}: EpisodeChipBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Episode>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);

  // The feed never refetches `episodes`, so they lack the progress made since it opened.
  const refetchedEpisodes = useSeriesEpisodes(seriesId).data ?? [];
  const completedIds = [...episodes, ...refetchedEpisodes]
    .filter(({ progress }) => progress?.isCompleted)
    .map(({ id }) => id);

  useEffect(() => {
    if (!isListLoaded) return;
    void listRef.current?.scrollToIndex({
      index: currentIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    });
  }, [isListLoaded, currentIndex, isMotionReduced]);

  return (
    <View style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}>
      <View role="tablist" aria-label={t('feed.episodes')} style={styles.row}>
        <FlashList
          ref={listRef}
          horizontal
          data={episodes}
          extraData={currentIndex}
          keyExtractor={(episode) => episode.id}
          renderItem={({ item: { id, number }, index }) => (
            <Chip
              role="tab"
              aria-selected={index === currentIndex}
              label={t('feed.episodeShort', { number })}
              accessibilityHint={
                completedIds.includes(id) ? t('common.episodeRow.watched') : undefined
              }
              trailingIcon={completedIds.includes(id) ? 'check' : undefined}
              fill={index === currentIndex ? 'accent' : 'surfaceRaised'}
              onPress={() => onSelectIndex(index)}
              style={styles.chip}
            />
          )}
          onLoad={() => setIsListLoaded(true)}
          onEndReached={onEndReached}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: MIN_TOUCH_SIZE, marginVertical: 4 },
  chips: { paddingHorizontal: SCREEN_MARGIN - CHIP_MARGIN },
  chip: { paddingHorizontal: CHIP_MARGIN },
});
