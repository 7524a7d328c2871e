import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** `isScrolled` is true while the vertical scroll offset is above `thresholdOffset`. */
export function useScrollThreshold(thresholdOffset: number) {
  const [isScrolled, setIsScrolled] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolled(nativeEvent.contentOffset.y > thresholdOffset);
  }

  return { isScrolled, handleScroll };
}
