import { act, renderHook } from '@testing-library/react-native';

import { useIsSustained } from './useIsSustained';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderSustained() {
  return renderHook(condition => useIsSustained(condition, 1000), {
    initialProps: true,
  });
}

test('a condition that lasts for the duration is sustained', async () => {
  const { result } = await renderSustained();

  await act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(true);
});

test('two short periods do not add up', async () => {
  const { result, rerender } = await renderSustained();

  await act(() => jest.advanceTimersByTime(900));
  await rerender(false);
  await rerender(true);
  await act(() => jest.advanceTimersByTime(900));

  expect(result.current).toBe(false);
});
