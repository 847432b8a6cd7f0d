import { Platform } from 'react-native';
import { renderHook } from '@testing-library/react-native';

import { useHeaderOptions } from './stack';

async function getHeaderStyle(iosVersion) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(iosVersion);
  const { result } = await renderHook(useHeaderOptions);
  return result.current.headerStyle;
}

test('headers are opaque before iOS 26', async () => {
  expect(await getHeaderStyle('18.6')).toEqual({ backgroundColor: '#F2F2F6' });
});

test('headers keep the default background from iOS 26', async () => {
  expect(await getHeaderStyle('26.0')).toBeUndefined();
});
