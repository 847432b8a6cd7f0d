import { Dimensions } from 'react-native';
import { renderHook } from '@testing-library/react-native';

import { useIsCompactLayout } from './useIsCompactLayout';

test.each([
  [320, 1, false],
  [320, 1.5, false],
  [320, 2, true],
  [390, 2, true],
  [430, 2, false],
])(
  'with width %d and fontScale %d, useIsCompactLayout returns %s',
  async (width, fontScale, expectedResult) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

    const { result } = await renderHook(useIsCompactLayout);

    expect(result.current).toBe(expectedResult);
  },
);
