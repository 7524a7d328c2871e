import type { ReactElement, Ref } from 'react';

export type PagerScrollState = 'idle' | 'dragging' | 'settling';

export interface VerticalPagerHandle {
  setPage(index: number): void;
  setPageWithoutAnimation(index: number): void;
}

export interface VerticalPagerProps {
  ref: Ref<VerticalPagerHandle>;
  initialIndex: number;
  isScrollEnabled: boolean;
  /** `position` is fractional: 1.5 is halfway between the pages at index 1 and 2. */
  onScroll: (position: number) => void;
  onPageSelected: (index: number) => void;
  onScrollStateChange: (state: PagerScrollState) => void;
  children: ReactElement[];
}
