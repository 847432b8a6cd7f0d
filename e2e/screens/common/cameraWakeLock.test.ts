import { act, waitFor } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton } from '../support/actions';
import { launchPhotoSale } from '../support/photoSale';

const server = setUpTestServer();

test('the screen stays on while a viewfinder is open', async () => {
  const { device } = await launchPhotoSale(server);
  await waitFor(() => expect(device.camera.previewState?.isActive).toBe(true));

  await act(() => device.wakeLock.elapseScreenTimeout());

  expect(device.wakeLock.isLocked).toBe(false);
});

test('the screen locks once the viewfinder is closed', async () => {
  const { device } = await launchPhotoSale(server);
  await pressButton('Close');
  await waitFor(() => expect(device.camera.previewState).toBeNull());

  await act(() => device.wakeLock.elapseScreenTimeout());

  expect(device.wakeLock.isLocked).toBe(true);
});
