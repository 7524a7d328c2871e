import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export function getPagerSelection() {
  return screen.getByTestId('pager').props.selection;
}

export function emitPagerEvent(eventName, nativeEvent) {
  fireEvent(screen.getByTestId('pager'), eventName, { nativeEvent });
}

/** `position` is fractional: at 0.8, the page at index 1 is 80% visible. */
export function dragPagerTo(position) {
  emitPagerEvent('pageScrollStateChanged', { pageScrollState: 'dragging' });
  emitPagerEvent('pageScroll', { position: Math.floor(position), offset: position % 1 });
}

export function swipeToPage(index) {
  dragPagerTo(index);
  emitPagerEvent('pageSelected', { position: index });
  emitPagerEvent('pageScrollStateChanged', { pageScrollState: 'idle' });
}

/** Every page registers the same `testId`, so the feed must have one episode for a page's gesture. */
export async function performGesture(testId, eventValues = {}) {
  const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END];
  // GestureDetector applies the callbacks of the last render asynchronously.
  await act(() => new Promise(setImmediate));
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId(testId),
      states.map((state) => ({ state, ...eventValues })),
    ),
  );
}
