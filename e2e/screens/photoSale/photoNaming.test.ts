import { act, screen, waitFor } from '@testing-library/react-native';

import { advanceSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { suspendRequests } from '../../sync/support/networkFaults';
import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import { restartApp, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import {
  launchPhotoSale,
  namePhoto,
  takePhotoDrafts,
} from '../support/photoSale';
import { openSale } from '../support/sales';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer();

function countSuggestionRequests(device) {
  return device.network.requests.filter(
    request => request.path === '/suggest/item-name',
  ).length;
}

test('a name without a remembered price waits for the quantity and the price', async () => {
  const { sale } = await launchPhotoSale(server);
  await pressButton('Take photo');

  await pressText('Top hat');
  await pressButton('Increase Quantity');
  await typeText('Unit price', '150,50');
  await pressButton('Add line');

  await expectSavedLines(server, sale.id, [
    { itemName: 'Top hat', quantity: 2, unitPrice: '150.50' },
  ]);
});

test('Done opens the line list, which marks a line without a price', async () => {
  await launchPhotoSale(server);
  await pressButton('Take photo');
  await namePhoto('Wooden sword');

  await pressButton('Done');

  expect(await screen.findByText('1 line has no price')).toBeOnTheScreen();
  expect(screen.getByText('No price')).toBeOnTheScreen();
});

test('a late suggestion leaves the typed name alone', async () => {
  const { device } = await launchPhotoSale(server);
  await setAirplaneMode(device, true);
  await takePhotoDrafts(device, ['red', 'blue']);
  await typeText('Item name', 'Wood');

  await setAirplaneMode(device, false);
  // The second request is the prefetch, which follows the response to the first.
  await waitFor(() => expect(countSuggestionRequests(device)).toBe(2));

  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Wood');
  expect(screen.queryByText('Top hat')).toBeNull();
});

test('the suggestions of the next photo are prefetched', async () => {
  const { device } = await launchPhotoSale(server);
  await setAirplaneMode(device, true);
  await takePhotoDrafts(device, ['red', 'blue', 'green']);

  await setAirplaneMode(device, false);

  await waitFor(() => expect(countSuggestionRequests(device)).toBe(2));
});

test('offline, a photo asks for a name at once', async () => {
  const { device } = await launchPhotoSale(server);
  await setAirplaneMode(device, true);

  await takePhotoDrafts(device, ['red']);

  expect(screen.getByText('No suggestion – type a name')).toBeOnTheScreen();
});

test('a photo asks for a name when its suggestions time out', async () => {
  const { device } = await launchPhotoSale(server);
  const resumeRequests = suspendRequests(device, '/suggest/item-name');

  await pressButton('Take photo');

  expect(
    await screen.findByText('No suggestion – type a name'),
  ).toBeOnTheScreen();
  resumeRequests();
});

test('photos and what was typed for them survive a restart', async () => {
  const { device } = await launchPhotoSale(server);
  await takePhotoDrafts(device, ['red', 'blue']);
  await typeText('Item name', 'Wooden sw');
  await typeText('Unit price', '75,5');

  await restartApp(server, device);
  await openSale('Winter Tale');
  await pressText('2 photos to name');
  await pressButton('Next photo');

  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Wooden sw');
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('75,5');
});

test('a photo named offline becomes one line and no draft after a restart', async () => {
  const { sale, device } = await launchPhotoSale(server);
  await setAirplaneMode(device, true);
  await pressButton('Take photo');
  await namePhoto('Wooden sword');

  await restartApp(server, device);
  await setAirplaneMode(device, false);
  await openSale('Winter Tale');

  await expectSavedLines(server, sale.id, [{ itemName: 'Wooden sword' }]);
  expect(screen.queryByText('1 photo to name')).toBeNull();
});

test('a line that cannot be stored leaves its photo and name on screen', async () => {
  const { device } = await launchPhotoSale(server);
  await pressButton('Take photo');
  await typeText('Item name', 'Wooden sword');
  device.keyValueStorage.isFull = true;

  await pressButton('Add line');

  expect((await findAlert(device)).message).toMatch('storage is full');
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Wooden sword');
});

test('two quick taps add one line', async () => {
  await launchPhotoSale(server);
  await pressButton('Take photo');
  await typeText('Item name', 'Wooden sword');
  const { onSubmitEditing } = screen.getByLabelText('Unit price').props;

  await act(() => {
    onSubmitEditing();
    onSubmitEditing();
  });
  await screen.findByLabelText('Undo');
  await pressButton('Done');

  expect(await screen.findByText('1 line')).toBeOnTheScreen();
});

test('an ambiguous price is rejected with the reason', async () => {
  await launchPhotoSale(server);
  await pressButton('Take photo');
  await typeText('Item name', 'Wooden sword');

  await typeText('Unit price', '1.250');
  await pressButton('Add line');

  expect(await screen.findByText(/^Thousands or decimals/)).toBeOnTheScreen();
});

test('Undo turns the added line back into a photo to name', async () => {
  const { sale } = await launchPhotoSale(server);
  await pressButton('Take photo');
  await namePhoto('Wooden sword');
  await expectSavedLines(server, sale.id, [{ itemName: 'Wooden sword' }]);

  await pressButton('Undo');

  expect(await screen.findByLabelText('1 photo to name')).toBeOnTheScreen();
  await expectSavedLines(server, sale.id, []);
});

test('Undo restores the typed name, quantity and price', async () => {
  await launchPhotoSale(server);
  await pressButton('Take photo');
  await typeText('Quantity', '6');
  await typeText('Unit price', '75,5');
  await namePhoto('Wooden sword');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Item name')).toHaveDisplayValue(
    'Wooden sword',
  );
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('6');
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('75.50');
});

test('the added line can be corrected without leaving the camera', async () => {
  const { sale } = await launchPhotoSale(server);
  await pressButton('Take photo');
  await namePhoto('Wooden sword');

  await pressButton(/^Added Wooden sword/);
  await typeText('Quantity', '6');
  await saveForm();

  expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();
  await expectSavedLines(server, sale.id, [{ quantity: 6 }]);
});

test('a photo is discarded after a confirmation', async () => {
  const { device } = await launchPhotoSale(server);
  await takePhotoDrafts(device, ['red', 'blue']);

  await pressButton('Discard photo');
  await pressAlertButton(device, 'Discard');

  expect(await screen.findByLabelText('1 photo to name')).toBeOnTheScreen();
});

test('a sale that is cancelled meanwhile keeps its photos and takes no more', async () => {
  const { sale, device } = await launchPhotoSale(server);
  await takePhotoDrafts(device, ['red', 'blue']);
  await advanceSale(server, sale, 'Cancelled');

  await typeText('Item name', 'Wooden sword');
  await pressButton('Add line');

  expect(await screen.findByText(/its lines are locked/)).toBeOnTheScreen();
  expect(screen.getByText('1 photo to name')).toBeOnTheScreen();
});
