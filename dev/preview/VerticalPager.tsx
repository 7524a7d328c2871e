import type { VerticalPagerProps } from '@/types/vertical-pager';

export default function VerticalPager({ initialIndex, children }: VerticalPagerProps) {
  return children[initialIndex];
}
