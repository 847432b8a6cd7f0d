import { fireEvent, screen } from '@testing-library/react-native';

import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  createPhotoLine,
  createSuggestionService,
} from '@kulis/dev/testing/suggestions/suggestionFactories';

import {
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import {
  extendDoubleTapInterval,
  restartApp,
  setAirplaneMode,
} from '../support/app';
import { saveForm } from '../support/forms';
import {
  addLine,
  launchEditLines,
  launchPhotoSale,
  takePhoto,
} from '../support/photoSale';
import { chooseSaleAction, openSale, openSaleAction } from '../support/sales';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer({ createSuggestionService });

/** Rents a red "Velvet cape" at 150.50. */
async function createEarlierRental(options = {}) {
  const lines = [await createPhotoLine(server, 'Velvet cape', 'red')];
  await createTestSale(server, {
    projectName: 'Last Season',
    status: 'Returned',
    lines,
    ...options,
  });
}

test('a known item is added in two taps, with its last price', async () => {
  await createEarlierRental();
  const { sale, device } = await launchPhotoSale(server);

  await takePhoto(device, 'red');
  await pressText('Velvet cape');

  await expectSavedLines(server, sale.id, [
    { itemName: 'Velvet cape', quantity: 1, unitPrice: '150.50' },
  ]);
});

test('a double tap on a suggestion does not name the next photo too', async () => {
  await createEarlierRental();
  const { device } = await launchPhotoSale(server);
  device.gallerySelection = Array(2).fill(
    await createPhotoBytes({ color: 'red' }),
  );
  await pressButton('Choose from gallery');
  await screen.findByText('Velvet cape');
  await pressButton('Next photo');
  await screen.findByText('Velvet cape');
  await setAirplaneMode(device, true);
  await extendDoubleTapInterval(server, device);

  await pressText('Velvet cape');
  await screen.findByLabelText('1 photo to name');
  await fireEvent.press(await screen.findByText('Price on this sale'));
  await pressButton('Close');

  expect(await screen.findByTestId('runningTotal')).toHaveTextContent(
    '₺150.50',
  );
});

test('a suggestion says where its price came from', async () => {
  await createEarlierRental({ newFirmName: 'Perde Yapım' });
  const { device } = await launchPhotoSale(server);

  await takePhoto(device, 'red');

  expect(
    await screen.findByText('Last price: Perde Yapım, 1 Feb 2027'),
  ).toBeOnTheScreen();
});

test('a remembered price does not replace a typed one', async () => {
  await createEarlierRental();
  const { device } = await launchPhotoSale(server);
  await takePhoto(device, 'red');
  await typeText('Unit price', '90');

  await pressText('Velvet cape');

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('90');
});

test('an unknown item asks for a name', async () => {
  const { device } = await launchPhotoSale(server);

  await takePhoto(device, 'blue');

  expect(
    await screen.findByText('No suggestion – type a name'),
  ).toBeOnTheScreen();
});

test('a completed name adds the photo as a line with its last price', async () => {
  await createEarlierRental();
  const { sale, device } = await launchPhotoSale(server);
  await takePhoto(device, 'blue');

  await typeText('Item name', 'cap');
  await pressText('Velvet cape');

  await expectSavedLines(server, sale.id, [
    { itemName: 'Velvet cape', unitPrice: '150.50' },
  ]);
});

test('the line form fills in this firm’s price rather than a newer one', async () => {
  await createEarlierRental();
  await createEarlierRental({
    newFirmName: 'Perde Yapım',
    lines: [{ itemName: 'Velvet cape', quantity: 1, unitPrice: '900.00' }],
  });
  await launchEditLines(server, { lines: [] });
  await pressButton('Add line');

  await typeText('Item name', 'vel');
  await pressText('Last price: Işık Film, 1 Feb 2027');

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('150.50');
});

test('after Undo, another name replaces the price that the first one brought', async () => {
  await createEarlierRental();
  await createEarlierRental({
    lines: [{ itemName: 'Oil lamp', quantity: 1, unitPrice: '40.00' }],
  });
  const { sale, device } = await launchPhotoSale(server);
  await takePhoto(device, 'red');
  await pressText('Velvet cape');
  await pressButton('Undo');

  await typeText('Item name', 'oil');
  await pressButton(/Oil lamp/);

  await expectSavedLines(server, sale.id, [
    { itemName: 'Oil lamp', unitPrice: '40.00' },
  ]);
});

test('a name chosen in the line form brings its photo', async () => {
  const line = await createPhotoLine(server, 'Oil lamp', 'blue');
  await createEarlierRental();
  await createEarlierRental({ lines: [line] });
  const { sale } = await launchEditLines(server, { lines: [] });
  await pressButton('Add line');
  await typeText('Item name', 'vel');
  await pressText('Velvet cape');

  await typeText('Item name', 'oil');
  await pressButton(/Oil lamp/);
  await saveForm();

  await expectSavedLines(server, sale.id, [{ photoKey: line.photoKey }]);
});

test('a chosen name does not replace the line’s own photo', async () => {
  await createEarlierRental();
  const line = await createPhotoLine(server, 'Cloak', 'blue');
  const { sale } = await launchEditLines(server, { lines: [line] });
  await pressText('Cloak');

  await typeText('Item name', 'vel');
  await pressText('Velvet cape');
  await saveForm();

  await expectSavedLines(server, sale.id, [
    { itemName: 'Velvet cape', photoKey: line.photoKey },
  ]);
});

test('the cached price of a sale that was cancelled offline is not offered', async () => {
  await createEarlierRental({ status: 'QuoteSent' });
  const { device } = await launchEditLines(server, { lines: [] });
  await pressButton('Add line');
  await typeText('Item name', 'vel');
  await screen.findByText(/^Last price/);
  await restartApp(server, device);
  await openSale('Last Season');
  await setAirplaneMode(device, true);
  await chooseSaleAction('Cancel sale');
  await pressAlertButton(device, 'Cancel sale');
  await screen.findByText('Cancelled');
  await restartApp(server, device);
  await openSaleAction('Winter Tale', 'Photo sale');
  await takePhoto(device);

  await typeText('Item name', 'cape');

  await screen.findByText('Velvet cape');
  expect(screen.queryByText(/^Last price/)).toBeNull();
});

test('names are completed offline after a restart', async () => {
  await createEarlierRental();
  const { device } = await launchEditLines(server, { lines: [] });
  await pressButton('Add line');
  await typeText('Item name', 'vel');
  await screen.findByText('Velvet cape');
  await setAirplaneMode(device, true);
  await restartApp(server, device);
  await openSaleAction('Winter Tale', 'Photo sale');
  await takePhoto(device);

  await typeText('Item name', 'cape');

  expect(await screen.findByText('Velvet cape')).toBeOnTheScreen();
});

test('a name that is only in another sale’s pending write is completed', async () => {
  await createTestSale(server, { projectName: 'Spring Fair', lines: [] });
  const { device } = await launchEditLines(server, { lines: [] });
  await restartApp(server, device);
  await openSaleAction('Spring Fair', 'Edit lines');
  await setAirplaneMode(device, true);
  await addLine('Şamdan', '1', '75');
  await restartApp(server, device);
  await openSaleAction('Winter Tale', 'Edit lines');
  await pressButton('Add line');

  await typeText('Item name', 'sam');
  await pressText('Şamdan');

  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('75.00');
});
