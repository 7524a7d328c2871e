import { useIsFocused } from 'expo-router';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useIsForeground } from '@/hooks/feed/use-is-foreground';
import type { Pager } from '@/hooks/feed/use-pager';
import { usePlayerOwnership } from '@/hooks/feed/use-player-ownership';
import { useNativeModules } from '@/hooks/use-native-modules';
import { useNetworkStore } from '@/store/network-store';
import type { FeedMode, FeedSheetName } from '@/types/feed';
import EpisodePage from './EpisodePage';
import FeedBanner from './FeedBanner';
import FeedSheets from './FeedSheets';

const INITIAL_ASPECT_RATIO = 9 / 16;

interface EpisodePagerProps {
  mode: FeedMode;
  pager: Pager;
  lastPage?: ReactElement;
  /** The items come from the offline cache, so they do not play. */
  isCached?: boolean;
  onRetry?: () => void;
  onOpenEpisode: (episodeId: string) => void;
}

/** Mounts only the current page and its two neighbors, which limits the players to three. */
export default function EpisodePager({
  mode,
  pager: { items, currentIndex, isBetweenPages, remountCount, scrollToPage, endScroll, viewProps },
  lastPage,
  isCached = false,
  onRetry,
  onOpenEpisode,
}: EpisodePagerProps) {
  const { VerticalPager } = useNativeModules();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  const [openSheetName, setOpenSheetName] = useState<FeedSheetName | null>(null);
  const isConnected = useNetworkStore((state) => state.isOnline) && !isCached;
  const isPlayerOwner = usePlayerOwnership();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  // After a swipe, the preloaded page starts playing before its new neighbor is rendered.
  const deferredIndex = useDeferredValue(currentIndex);
  const centerIndex = Math.abs(currentIndex - deferredIndex) <= 1 ? deferredIndex : currentIndex;

  const currentItem = items[currentIndex];
  const canPlay = isFocused && isForeground && !isBetweenPages && !openSheetName;
  const pageCount = items.length + (lastPage ? 1 : 0);

  // A pager that unmounts during a swipe never reports 'idle'.
  useEffect(() => endScroll, [endScroll]);

  function measurePage({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) setAspectRatio(layout.width / layout.height);
  }

  function renderPage(index: number) {
    const entry = items[index];
    if (!entry) return lastPage;
    return (
      <EpisodePage
        key={entry.id}
        entry={entry}
        index={index}
        mode={mode}
        aspectRatio={aspectRatio}
        isCurrent={index === currentIndex}
        isConnected={isConnected}
        hasPlayer={isConnected && isPlayerOwner}
        canPlay={canPlay && index === currentIndex}
        onScrollToPage={scrollToPage}
        onOpenEpisode={onOpenEpisode}
        onOpenSheet={setOpenSheetName}
      />
    );
  }

  // Android stays on a page's view when it moves. With index keys, an appended item replaces lastPage.
  return (
    <View style={styles.container} onLayout={measurePage}>
      <VerticalPager key={remountCount} {...viewProps}>
        {Array.from({ length: pageCount }, (_, index) => (
          <View key={index} aria-hidden={index !== currentIndex} style={styles.container}>
            {Math.abs(index - centerIndex) <= 1 && renderPage(index)}
          </View>
        ))}
      </VerticalPager>
      {!isConnected && currentItem && <FeedBanner onRetry={onRetry} />}
      {currentItem && (
        <FeedSheets
          entry={currentItem}
          mode={mode}
          openSheetName={openSheetName}
          onOpenSheet={setOpenSheetName}
          onOpenEpisode={onOpenEpisode}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
