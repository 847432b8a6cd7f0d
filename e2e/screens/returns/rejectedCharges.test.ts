import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText, typeText } from '../support/actions';
import {
  extendDoubleTapInterval,
  launchSignedIn,
  setAirplaneMode,
} from '../support/app';
import { createCharge, createRentalWithLosses } from '../support/charges';
import { saveForm } from '../support/forms';
import {
  reconnectAndOpenFailures,
  saveLineQuantity,
} from '../support/offlineSale';
import { saveRemoteReturn } from '../support/returns';
import { openSale, openSaleAction } from '../support/sales';
import { deleteRemoteLine } from '../support/serverState';

const server = setUpTestServer();

async function saveLinePrice(itemName, unitPrice) {
  await pressText(itemName);
  await typeText('Unit price', unitPrice);
  await saveForm();
}

async function saveLineName(itemName, newName) {
  await pressText(itemName);
  await typeText('Item name', newName);
  await saveForm();
}

async function launchOfflineCharge() {
  const rental = await createRentalWithLosses(server);
  const charge = await createCharge(server, rental);
  const device = await launchSignedIn(server);
  await openSale('Losses');
  await setAirplaneMode(device, true);
  return { rental, charge, device };
}

/** Charges and prices every loss offline, while a colleague charges the lamp and one of the three glasses. */
async function launchOverlappingCharge() {
  const rental = await createRentalWithLosses(server);
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Return list');
  await setAirplaneMode(device, true);
  await pressButton('Charge for damage and loss');
  await saveLinePrice('Tea glass (missing)', '75');
  const { id, lines } = await createCharge(server, rental);
  await server.managerClient
    .patch(`/sales/${id}/lines/${lines[1].id}`)
    .send({ quantity: 1 })
    .expect(200);
  await reconnectAndOpenFailures(device);
  return rental;
}

function expectLatestCharge(rental, expectedLines) {
  return waitFor(async () => {
    const { followUpSales } = await fetchSale(server, rental.id);
    expect(await fetchSale(server, followUpSales.at(-1).id)).toMatchObject({
      status: 'Draft',
      followUpKind: 'DamageCharge',
      lines: expectedLines,
    });
  });
}

test("editing a charge that overlaps a colleague's keeps the other units and their prices", async () => {
  const rental = await launchOverlappingCharge();
  await pressButton('Edit');
  await screen.findByText(
    /leaves out.*: 1 × Oil lamp \(missing\), 1 × Tea glass \(missing\)/,
  );

  await saveForm();

  await expectLatestCharge(rental, [
    { itemName: 'Tea glass (missing)', quantity: 2, unitPrice: '75.00' },
  ]);
});

test('a quantity that arrived before its return correction is accepted on Retry', async () => {
  const { rental, device } = await launchOfflineCharge();
  await saveLineQuantity('Tea glass (missing)', '4');
  await reconnectAndOpenFailures(device);
  await saveRemoteReturn(server, rental, {
    'Tea glass': { returnedQty: 6, expectedVersion: 1 },
  });

  await pressButton('Retry');

  await expectLatestCharge(rental, [{ quantity: 1 }, { quantity: 4 }]);
});

test('a line of a cancelled charge moves to a new charge for the same loss', async () => {
  const { rental, charge, device } = await launchOfflineCharge();
  await saveLineName('Oil lamp (missing)', 'Replacement lamp');
  await server.managerClient
    .post(`/sales/${charge.id}/cancel`)
    .send({})
    .expect(200);
  await reconnectAndOpenFailures(device);

  await pressButton('Move to a new draft');

  await expectLatestCharge(rental, [
    { itemName: 'Replacement lamp', chargedSaleLineId: rental.lines[1].id },
  ]);
});

test('a renamed line that was removed because its item came back is not added again', async () => {
  const { rental, charge, device } = await launchOfflineCharge();
  await saveLineName('Oil lamp (missing)', 'Replacement lamp');
  await saveRemoteReturn(server, rental, {
    'Oil lamp': { expectedVersion: 1 },
  });
  await deleteRemoteLine(server, charge.lines[0]);
  await reconnectAndOpenFailures(device);
  await pressButton('Edit');

  await pressButton('Save');

  expect(
    await screen.findByText(/more than the return check shows/),
  ).toBeOnTheScreen();
  expect((await fetchSale(server, charge.id)).lines).toHaveLength(1);
});

test('a double tap on Retry does not act on the card that moves up', async () => {
  const { device } = await launchOfflineCharge();
  await saveLineQuantity('Tea glass (missing)', '4');
  await saveLineQuantity('Oil lamp (missing)', '2');
  await reconnectAndOpenFailures(device);
  const queryEnabledButtons = () =>
    screen.queryAllByRole('button', { name: 'Retry', disabled: false });
  await waitFor(() => expect(queryEnabledButtons()).toHaveLength(2));
  await setAirplaneMode(device, true);
  await extendDoubleTapInterval(server, device);

  await fireEvent.press(queryEnabledButtons()[0]);
  await fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Quantity: 2')).toBeOnTheScreen();
});
