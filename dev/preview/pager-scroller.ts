import clamp from 'lodash/clamp';
import type { VerticalPagerHandle, VerticalPagerProps } from '@/types/vertical-pager';

const SETTLE_DURATION_MS = 280;

type PagerProps = Omit<VerticalPagerProps, 'ref'>;

/** The scroll position of the stand-in pager, in pages, and the events that its changes emit. */
export class PagerScroller implements VerticalPagerHandle {
  position: number;
  targetIndex: number;
  private animationFrameId = 0;

  constructor(
    private props: PagerProps,
    private readonly renderPosition: (position: number) => void,
  ) {
    this.position = props.initialIndex;
    this.targetIndex = props.initialIndex;
  }

  setProps(props: PagerProps): void {
    this.props = props;
  }

  startDrag(): void {
    this.cancelAnimation();
    this.props.onScrollStateChange('dragging');
  }

  scrollTo(position: number): void {
    this.position = clamp(position, 0, this.props.children.length - 1);
    this.renderPosition(this.position);
    this.props.onScroll(this.position);
  }

  setPage(index: number): void {
    if (!this.props.children[index]) return;
    const startPosition = this.position;
    const startTimeMs = performance.now();
    const renderFrame = () => {
      const remainingRatio = 1 - (performance.now() - startTimeMs) / SETTLE_DURATION_MS;
      if (remainingRatio <= 0) return this.setPageWithoutAnimation(index);
      this.scrollTo(index + (startPosition - index) * remainingRatio ** 3);
      this.animationFrameId = requestAnimationFrame(renderFrame);
    };
    this.cancelAnimation();
    this.targetIndex = index;
    this.props.onScrollStateChange('settling');
    renderFrame();
  }

  setPageWithoutAnimation(index: number): void {
    if (!this.props.children[index]) return;
    this.cancelAnimation();
    this.targetIndex = index;
    this.scrollTo(index);
    this.props.onPageSelected(index);
    this.props.onScrollStateChange('idle');
  }

  cancelAnimation(): void {
    cancelAnimationFrame(this.animationFrameId);
  }
}
