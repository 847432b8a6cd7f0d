import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advanceSale, fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressAlertButton,
  pressButton,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { setAirplaneMode } from '../support/app';
import { reconnectAndOpenFailures } from '../support/offlineSale';
import { addLine, launchEditLines } from '../support/photoSale';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer();

/** Numbered Kaftan, Turban, Helmet, Transport. */
const LINES = [
  { itemName: 'Transport', quantity: 1, unitPrice: '500.00', isService: true },
  {
    itemName: 'Kaftan',
    quantity: 2,
    unitPrice: '150.50',
    groupName: 'Sultan',
    note: 'Size 38',
  },
  { itemName: 'Helmet', quantity: 1, unitPrice: '99.99', groupName: 'Guard' },
  {
    itemName: 'Turban',
    quantity: 1,
    unitPrice: '40.00',
    groupName: 'Sultan',
    replacementValue: '900.00',
  },
];

async function selectLines(labels: string[]) {
  await pressButton('Select');
  for (const name of labels) {
    await fireEvent.press(await screen.findByRole('checkbox', { name }));
  }
}

async function lowerPrices(chipLabel: string, percentage: string) {
  await pressButton('Select');
  await pressButton(chipLabel);
  await pressButton('Reprice');
  await typeText('Percentage', percentage);
  await pressButton('Apply');
}

function changeTurban(sale, changes) {
  return server.managerClient
    .patch(`/sales/${sale.id}/lines/${sale.lines[3].id}`)
    .send(changes)
    .expect(200);
}

test('a heading gives its group’s pieces and subtotal, and a service is no piece', async () => {
  await launchEditLines(server, { lines: LINES });

  expect(await screen.findByText('3 pieces · ₺341.00')).toBeOnTheScreen();
  expect(screen.getByText('4 lines · 4 pieces')).toBeOnTheScreen();
});

test('Undo restores the lines that were deleted by their numbers', async () => {
  const { sale } = await launchEditLines(server, { lines: LINES });
  await selectLines(['Line 1, Kaftan', 'Line 2, Turban', 'Line 4, Transport']);
  await pressButton('Delete');
  await expectSavedLines(server, sale.id, [{ itemName: 'Helmet' }]);

  await pressButton('Undo');

  await expectSavedLines(server, sale.id, sale.lines);
});

test('a group that is repriced offline shows its new total, and is saved as one change', async () => {
  const { sale, device } = await launchEditLines(server, { lines: LINES });
  await setAirplaneMode(device, true);

  await lowerPrices('Sultan', '15');
  await screen.findByText('3 pieces · ₺289.86');
  await setAirplaneMode(device, false);

  await waitUntilTextDisappears('Pending');
  expect(await fetchSale(server, sale.id)).toMatchObject({
    quoteTotal: '889.85',
    version: sale.version + 1,
  });
});

test('selected lines join an existing group', async () => {
  const { sale } = await launchEditLines(server, { lines: LINES });
  await selectLines(['Line 3, Helmet', 'Line 4, Transport']);

  await pressButton('Group');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Sultan' }));

  await expectSavedLines(
    server,
    sale.id,
    Array(4).fill({ groupName: 'Sultan' }),
  );
});

test('a late deletion names the line that a colleague changed, and can be applied anyway', async () => {
  const { sale, device } = await launchEditLines(server, { lines: LINES });
  await setAirplaneMode(device, true);
  await selectLines(['Line 1, Kaftan', 'Line 2, Turban']);
  await pressButton('Delete');
  await changeTurban(sale, { note: 'Keep this one' });
  await reconnectAndOpenFailures(device);
  await screen.findByText('Name: Turban\nNote: Keep this one');

  await pressButton('Apply anyway');
  await pressAlertButton(device, 'Apply anyway');

  await expectSavedLines(server, sale.id, [
    { itemName: 'Transport' },
    { itemName: 'Helmet' },
  ]);
});

test('a late deletion asks about each conflicting line in turn', async () => {
  const { sale, device } = await launchEditLines(server, { lines: LINES });
  await setAirplaneMode(device, true);
  await selectLines(['Line 1, Kaftan', 'Line 2, Turban']);
  await pressButton('Delete');
  await changeTurban(sale, { quantity: 3 });
  await server.managerClient
    .patch(`/sales/${sale.id}/lines/${sale.lines[1].id}`)
    .send({ quantity: 5 });
  await reconnectAndOpenFailures(device);

  for (const text of [
    'Name: Kaftan\nQuantity: 5',
    'Name: Turban\nQuantity: 3',
  ]) {
    await screen.findByText(text);
    await pressButton('Apply anyway');
    await pressAlertButton(device, 'Apply anyway');
  }

  await expectSavedLines(server, sale.id, [
    { itemName: 'Transport' },
    { itemName: 'Helmet' },
  ]);
});

test('a new draft takes an added line at its lowered price, and no line that was deleted or only repriced', async () => {
  const { sale, device } = await launchEditLines(server, {
    lines: LINES,
    status: 'QuoteSent',
  });
  await setAirplaneMode(device, true);
  await addLine('Sword', '1', '200');
  await addLine('Shield', '1', '300');
  await lowerPrices('All lines', '10');
  await selectLines(['Line 6, Shield']);
  await pressButton('Delete');
  await advanceSale(server, sale, 'Approved');
  await reconnectAndOpenFailures(device);

  await pressButton('Move to a new draft');

  await waitFor(async () =>
    expect((await fetchSale(server, sale.id)).followUpSales).toMatchObject([
      { quoteTotal: '180.00' },
    ]),
  );
});
