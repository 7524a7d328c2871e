import debounce from 'lodash/debounce';
import type { PagerScroller } from './pager-scroller';
import { DRAG_THRESHOLD_PX } from './pointer-drag';

const PAGE_CHANGE_THRESHOLD_PX = 48;
/** One trackpad swipe emits wheel events at shorter intervals than this. */
const WHEEL_DEBOUNCE_MS = 100;
const PAGE_OFFSETS_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

function trackDrag(element: HTMLElement, scroller: PagerScroller, downEvent: PointerEvent): void {
  const controller = new AbortController();
  const options = { signal: controller.signal, capture: true };
  let startPosition: number | null = null;
  let distancePx = 0;

  function handleMove({ clientX, clientY }: PointerEvent): void {
    distancePx = downEvent.clientY - clientY;
    if (startPosition !== null) {
      scroller.scrollTo(startPosition + distancePx / element.clientHeight);
      return;
    }
    const horizontalDistancePx = Math.abs(clientX - downEvent.clientX);
    if (Math.max(horizontalDistancePx, Math.abs(distancePx)) < DRAG_THRESHOLD_PX) return;
    if (horizontalDistancePx > Math.abs(distancePx)) return controller.abort();
    startPosition = scroller.position;
    scroller.startDrag();
  }

  function handleRelease(): void {
    controller.abort();
    if (startPosition === null) return;
    const roundInDragDirection = distancePx > 0 ? Math.ceil : Math.floor;
    const isPageChange = Math.abs(distancePx) >= PAGE_CHANGE_THRESHOLD_PX;
    scroller.setPage((isPageChange ? roundInDragDirection : Math.round)(scroller.position));
  }

  window.addEventListener('pointermove', handleMove, options);
  window.addEventListener('pointerup', handleRelease, options);
  window.addEventListener('pointercancel', handleRelease, options);
}

/** Pages by touch, mouse drag, wheel and arrow keys. */
export function addPagerInputListeners(
  element: HTMLElement,
  scroller: PagerScroller,
  signal: AbortSignal,
): void {
  const scrollByPages = (pageOffset: number) => scroller.setPage(scroller.targetIndex + pageOffset);
  const scrollOncePerSwipe = debounce(scrollByPages, WHEEL_DEBOUNCE_MS, {
    leading: true,
    trailing: false,
  });

  function handleWheel({ deltaX, deltaY }: WheelEvent): void {
    if (Math.abs(deltaY) > Math.max(Math.abs(deltaX), DRAG_THRESHOLD_PX)) {
      scrollOncePerSwipe(Math.sign(deltaY));
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const pageOffset = PAGE_OFFSETS_BY_KEY[event.key];
    const isTopmost = element.contains(document.elementFromPoint(innerWidth / 2, innerHeight / 2));
    if (!pageOffset || !isTopmost) return;
    event.preventDefault();
    scrollByPages(pageOffset);
  }

  element.addEventListener('pointerdown', (event) => trackDrag(element, scroller, event), {
    signal,
  });
  element.addEventListener('wheel', handleWheel, { signal, passive: true });
  window.addEventListener('keydown', handleKeyDown, { signal, capture: true });
}
