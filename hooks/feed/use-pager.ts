import { useCallback, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { FeedEntry } from '@/types/feed';
import type { PagerScrollState, VerticalPagerHandle } from '@/types/vertical-pager';

const MIN_VISIBLE_RATIO = 0.8;

export type Pager = ReturnType<typeof usePager>;

/** The new index of the page at `index`, or of its successor if it was removed. */
function translateIndex(index: number, oldItems: FeedEntry[], newItems: FeedEntry[]): number {
  const newIds = new Set(newItems.map(({ id }) => id));
  return oldItems.slice(0, index).filter(({ id }) => newIds.has(id)).length;
}

/** The state of a vertical pager. `loadedItems` must be memoized. Items can be appended or removed. */
export function usePager(loadedItems: FeedEntry[], initialIndex = 0) {
  const handleRef = useRef<VerticalPagerHandle>(null);
  const isMotionReduced = useReducedMotion();
  const [items, setItems] = useState(loadedItems);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isIdle, setIsIdle] = useState(true);
  const [isBetweenPages, setIsBetweenPages] = useState(false);
  const [remountCount, setRemountCount] = useState(0);

  // iOS rebuilds the pager when its child count changes, which would cancel a swipe.
  if (isIdle && items !== loadedItems) {
    const newIndex = translateIndex(currentIndex, items, loadedItems);
    setItems(loadedItems);
    setCurrentIndex(newIndex);
    // A new pager starts at newIndex. setPage would first show the item that moved to the old index.
    if (newIndex !== currentIndex) setRemountCount(remountCount + 1);
  }

  function onScroll(position: number): void {
    // During setPage, iOS stays idle and selects the target before it scrolls there.
    if (isIdle) return;
    const nearestIndex = Math.round(position);
    const isVisible = 1 - Math.abs(position - nearestIndex) >= MIN_VISIBLE_RATIO;
    setIsBetweenPages(!isVisible);
    if (isVisible) setCurrentIndex(nearestIndex);
  }

  function onPageSelected(index: number): void {
    // During a swipe, iOS can select a page that is less than MIN_VISIBLE_RATIO visible.
    if (isIdle) setCurrentIndex(index);
  }

  const endScroll = useCallback(() => {
    setIsIdle(true);
    setIsBetweenPages(false);
  }, []);

  function onScrollStateChange(scrollState: PagerScrollState): void {
    if (scrollState === 'idle') endScroll();
    else setIsIdle(false);
  }

  const jumpToPage = useCallback(
    (index: number) => handleRef.current?.setPageWithoutAnimation(index),
    [],
  );
  const animateToPage = useCallback((index: number) => handleRef.current?.setPage(index), []);

  return {
    items,
    currentIndex,
    isBetweenPages,
    remountCount,
    jumpToPage,
    scrollToPage: isMotionReduced ? jumpToPage : animateToPage,
    endScroll,
    viewProps: {
      ref: handleRef,
      initialIndex: currentIndex,
      onScroll,
      onScrollStateChange,
      onPageSelected,
    },
  };
}
