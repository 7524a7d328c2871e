import { act, renderHook } from '@testing-library/react-native';
import { useDebouncedQuery } from '@/hooks/use-debounced-query';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [299, ''],
  [300, 'ni'],
])('%i ms after the last keystroke, the query is "%s"', (elapsedMs, expectedQuery) => {
  const { result, rerender } = renderHook(useDebouncedQuery, { initialProps: '' });
  rerender('n');
  act(() => jest.advanceTimersByTime(200));
  rerender('ni');

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedQuery);
});
