import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';
import { fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  pressText,
  typeText,
} from '../support/actions';
import { setAirplaneMode } from '../support/app';
import {
  launchOfflineSale,
  reconnectAndOpenFailures,
} from '../support/offlineSale';
import { expectServerSale } from '../support/serverState';

const server = setUpTestServer();

/** The note has a camera photo and then a gallery photo. */
async function saveOfflineNote() {
  const { sale, device } = await launchOfflineSale(server);
  await pressText('Add a note or photo');
  await typeText('Note', 'Worn hem');
  await pressButton('Camera');
  await pressButton('Take photo');
  await screen.findByText('1 photo');
  device.gallerySelection = [await createPhotoBytes()];
  await pressButton('Choose from gallery');
  await screen.findByText('2 photos');
  await pressButton('Done');
  await pressButton('Save');
  await screen.findByText('Notes and photos');
  return { sale, device };
}

test('an offline note reaches the server with its photos', async () => {
  const { sale, device } = await saveOfflineNote();

  await setAirplaneMode(device, false);

  await expectServerSale(server, sale.id, {
    notes: [
      { text: 'Worn hem', photoKeys: [expect.any(String), expect.any(String)] },
    ],
  });
});

test("the viewer pages through a note's unsent photos and names their source", async () => {
  await saveOfflineNote();
  await pressText('Notes and photos');
  await fireEvent.press(
    (await screen.findAllByLabelText('Photo of Worn hem'))[0],
  );
  await screen.findByText('Taken by Test Staff');

  await pressButton('Next photo');

  expect(
    await screen.findByText('Added from the gallery by Test Staff'),
  ).toBeOnTheScreen();
});

test('its author deletes a note after a confirmation', async () => {
  const { device } = await saveOfflineNote();
  await setAirplaneMode(device, false);
  await pressText('Notes and photos');

  await pressButtonWithoutWaiting('Delete note');
  await pressAlertButton(device, 'Delete');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('the card of a deleted Draft shows the note that Discard would lose', async () => {
  const { sale, device } = await saveOfflineNote();
  await server.managerClient.delete(`/sales/${sale.id}`).expect(204);

  await reconnectAndOpenFailures(device);

  expect(await screen.findByText('New note')).toBeOnTheScreen();
});

test('the note of a Draft that was deleted meanwhile moves to a new Draft', async () => {
  const { sale, device } = await saveOfflineNote();
  await server.managerClient.delete(`/sales/${sale.id}`).expect(204);
  await reconnectAndOpenFailures(device);

  await pressButton('Move to a new draft');

  await waitFor(async () => {
    const { body } = await server.staffClient.get('/sales');
    const { notes } = await fetchSale(server, body.items[0].id);
    expect(notes[0].photoKeys).toHaveLength(2);
  });
});
