import type { ReactElement, Ref } from 'react';

export type PagerScrollState = 'idle' | 'dragging' | 'settling';

/** Both methods ignore an `index` that is out of range. */
export interface VerticalPagerHandle {
  setPage(index: number): void;
  setPageWithoutAnimation(index: number): void;
}

export interface VerticalPagerProps {
  ref: Ref<VerticalPagerHandle>;
  /** Read only when the pager mounts. */
  initialIndex: number;
  /** `position` is fractional: 1.5 is halfway between the pages at index 1 and 2. */
  onScroll: (position: number) => void;
  onPageSelected: (index: number) => void;
  onScrollStateChange: (state: PagerScrollState) => void;
  children: ReactElement[];
}
