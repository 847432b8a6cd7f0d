import { screen } from '@testing-library/react-native';

import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';
import { advanceSale, fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import { setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { chooseMenuAction } from '../support/menus';
import { addLine, launchEditLines } from '../support/photoSale';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer();

/** Leaves "Wooden sword" as a rejected write on a sale that is still editable. */
async function addRejectedLine() {
  const { sale, device } = await launchEditLines(server, { lines: [] });
  await setAirplaneMode(device, true);
  await addLine('Wooden sword', '2', '75');
  device.network.interceptRequest = async (request, forwardRequest) => {
    if (request.method === 'POST') {
      request.headers.set('Idempotency-Key', 'malformed');
    }
    return forwardRequest();
  };
  await setAirplaneMode(device, false);
  await screen.findByText('Not saved');
  device.network.interceptRequest = (_request, forwardRequest) =>
    forwardRequest();
  return { sale, device };
}

test.each([
  ['150,50', '150.50'],
  ['1.250,50', '1250.50'],
  ['₺ 1 250,5', '1250.50'],
  ['1,250', '1250.00'],
])(
  'the typed price %s is still %s after reopening and saving',
  async (typedText, unitPrice) => {
    const { sale } = await launchEditLines(server, { lines: [] });
    await addLine('Oil lamp', '1', typedText);

    await pressText('Oil lamp');
    await typeText('Quantity', '2');
    await saveForm();

    await expectSavedLines(server, sale.id, [{ quantity: 2, unitPrice }]);
  },
);

test('saving an unchanged line leaves a sent quote sent', async () => {
  const { sale } = await launchEditLines(server, { status: 'QuoteSent' });

  await pressText('Velvet cape');
  await typeText('Unit price', '150,5');
  await saveForm();

  expect(await fetchSale(server, sale.id)).toMatchObject({
    status: 'QuoteSent',
    version: sale.version,
  });
});

test('an edit keeps a field that someone else changed meanwhile', async () => {
  const { sale } = await launchEditLines(server);
  await pressText('Oil lamp');
  await server.managerClient
    .patch(`/sales/${sale.id}/lines/${sale.lines[1].id}`)
    .send({ unitPrice: '80.00' });

  await typeText('Quantity', '4');
  await saveForm();

  await expectSavedLines(server, sale.id, [
    {},
    { quantity: 4, unitPrice: '80.00' },
  ]);
});

test('a photo can be added to a line that has none', async () => {
  const { sale, device } = await launchEditLines(server);
  device.gallerySelection = [await createPhotoBytes()];
  await pressText('Velvet cape');

  await pressButton('Gallery');
  await screen.findByLabelText('Photo of Winter Tale');
  await saveForm();

  await expectSavedLines(server, sale.id, [
    { photoKey: expect.any(String) },
    { photoKey: null },
  ]);
});

test('a quantity of 1000 is rejected with the limit', async () => {
  await launchEditLines(server);
  await pressText('Oil lamp');

  await typeText('Quantity', '1000');
  await pressButton('Save');

  expect(
    await screen.findByText('Enter a number from 1 to 999'),
  ).toBeOnTheScreen();
});

test('a rejection by a sale that was locked meanwhile keeps the typed values', async () => {
  const { sale } = await launchEditLines(server);
  await pressText('Oil lamp');
  await typeText('Item name', 'Brass oil lamp');
  await advanceSale(server, sale, 'Cancelled');

  await pressButton('Save');

  await screen.findByText(/its lines are locked/);
  expect(screen.getByLabelText('Item name')).toHaveDisplayValue(
    'Brass oil lamp',
  );
});

test('Delete line closes a changed form without a second question', async () => {
  const { sale, device } = await launchEditLines(server);
  await pressText('Oil lamp');
  await typeText('Quantity', '4');

  await pressText('Delete line');
  await pressAlertButton(device, 'Delete');

  expect(await screen.findByTestId('runningTotal')).toHaveTextContent(
    '₺301.00',
  );
  await expectSavedLines(server, sale.id, [{ itemName: 'Velvet cape' }]);
});

test('a rejected line opens with its values, and saving replaces it', async () => {
  const { sale } = await addRejectedLine();

  await pressText('Wooden sword');
  await typeText('Quantity', '3');
  await saveForm();

  await expectSavedLines(server, sale.id, [
    { itemName: 'Wooden sword', quantity: 3, unitPrice: '75.00' },
  ]);
  expect(screen.queryByText('Not saved')).toBeNull();
});

test('deleting a rejected line sends nothing', async () => {
  const { device } = await addRejectedLine();

  await pressButton('Actions for Wooden sword');
  await chooseMenuAction('Delete line');
  await pressAlertButton(device, 'Delete');

  await screen.findByText('No items yet');
  expect(device.network.requests.map(request => request.method)).not.toContain(
    'DELETE',
  );
});
