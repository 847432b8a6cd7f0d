import { screen, waitFor } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/testServer';

import { pressButton } from './support/actions';
import {
  createRental,
  launchReturnCheck,
  photographLine,
} from './support/returns';

const server = setUpTestServer();

async function openFormAboveCamera() {
  await createRental(server);
  const device = await launchReturnCheck(server);
  await pressButton('Camera');
  await photographLine('Oil lamp');
  await pressButton('Damaged');
  await screen.findByLabelText('Note');
  return device;
}

test('a form that covers the camera releases its session', async () => {
  const device = await openFormAboveCamera();

  expect(device.camera.previewState).toBeNull();
});

test('the camera starts again when the form above it closes', async () => {
  const device = await openFormAboveCamera();

  await pressButton('Cancel');

  await waitFor(() => expect(device.camera.previewState?.isActive).toBe(true));
});
