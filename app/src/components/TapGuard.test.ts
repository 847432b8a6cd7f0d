import { act, renderHook } from '@testing-library/react-native';

import { useHasJustChanged } from './TapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [499, true],
  [500, false],
])(
  '%i ms after a change, useHasJustChanged returns %s',
  async (elapsedMs, expectedResult) => {
    const { result, rerender } = await renderHook(useHasJustChanged, {
      initialProps: 'Mark on rent',
    });
    await rerender('Start return');

    await act(() => jest.advanceTimersByTime(elapsedMs));

    expect(result.current).toBe(expectedResult);
  },
);
