// Makes a drag behave as on a phone: it scrolls, also with a mouse, and it never ends as a click.

export const DRAG_THRESHOLD_PX = 10;

function findScrollContainer(element: Element | null, axis: 'X' | 'Y'): Element | null {
  if (!element || getComputedStyle(element)[`overflow${axis}`] === 'auto') return element;
  return findScrollContainer(element.parentElement, axis);
}

function trackDrag({ target, clientX: startX, clientY: startY, pointerType }: PointerEvent): void {
  if (!(target instanceof Element) || target.matches('input, textarea')) return;
  const controller = new AbortController();
  const options = { signal: controller.signal, capture: true };
  let dragAxis: 'X' | 'Y' | undefined;

  const handleMove = ({ clientX, clientY, movementX, movementY }: PointerEvent) => {
    const [distanceX, distanceY] = [Math.abs(clientX - startX), Math.abs(clientY - startY)];
    if (Math.max(distanceX, distanceY) >= DRAG_THRESHOLD_PX)
      dragAxis ??= distanceX > distanceY ? 'X' : 'Y';
    if (dragAxis && pointerType === 'mouse')
      findScrollContainer(target, dragAxis)?.scrollBy(-movementX, -movementY);
  };
  // The click event follows in the same task.
  const handleRelease = () => setTimeout(() => controller.abort());

  window.addEventListener('pointermove', handleMove, options);
  window.addEventListener('pointerup', handleRelease, options);
  window.addEventListener('pointercancel', handleRelease, options);
  window.addEventListener('pointerdown', () => controller.abort(), options);
  window.addEventListener('click', (event) => dragAxis && event.stopPropagation(), options);
}

window.addEventListener('pointerdown', trackDrag, { capture: true });
