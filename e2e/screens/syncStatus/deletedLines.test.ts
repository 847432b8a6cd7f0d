import { screen } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressButton,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { restartApp, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import {
  launchOfflineSale,
  reconnectAndOpenFailures,
} from '../support/offlineSale';
import { takeFieldPhoto } from '../support/purchases';
import { openSale } from '../support/sales';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer();

async function launchWithEditedLine() {
  const { sale, device } = await launchOfflineSale(server);
  await pressText('Velvet cape');
  await takeFieldPhoto();
  await typeText('Quantity', '5');
  const linePath = `/sales/${sale.id}/lines/${sale.lines[0].id}`;
  return { sale, device, linePath };
}

async function reopenSaleWithoutLine(device) {
  await setAirplaneMode(device, false);
  await restartApp(server, device);
  await openSale('Winter Tale');
  await waitUntilTextDisappears('Velvet cape');
}

function expectRestoredLine(sale) {
  return expectSavedLines(server, sale.id, [
    { itemName: 'Oil lamp' },
    {
      itemName: 'Velvet cape',
      quantity: 5,
      unitPrice: '150.50',
      photoKey: expect.any(String),
    },
  ]);
}

test('Edit on a rejected update adds the deleted line again', async () => {
  const { sale, device, linePath } = await launchWithEditedLine();
  await saveForm();
  await server.managerClient.delete(linePath);
  await reconnectAndOpenFailures(device);

  await pressButton('Edit');
  await saveForm();

  await expectRestoredLine(sale);
});

test('Edit adds a line again that was deleted after its conflict', async () => {
  const { sale, device, linePath } = await launchWithEditedLine();
  await saveForm();
  await server.managerClient.patch(linePath).send({ quantity: 9 });
  await reconnectAndOpenFailures(device);
  await server.managerClient.delete(linePath);
  await reopenSaleWithoutLine(device);
  await pressText('Review');

  await pressButton('Edit');
  await saveForm();

  await expectRestoredLine(sale);
});

test('a second Save adds a line again that was deleted while its form was open', async () => {
  const { sale, device, linePath } = await launchWithEditedLine();
  await setAirplaneMode(device, false);
  await server.managerClient.delete(linePath);

  await pressButton('Save');
  await screen.findByText(/Save adds the line again/);
  await saveForm();

  await expectRestoredLine(sale);
});

test('the unsaved form of a deleted line adds it again', async () => {
  const { sale, device, linePath } = await launchWithEditedLine();
  await server.managerClient.delete(linePath);
  await reopenSaleWithoutLine(device);

  await pressText('1 line is not saved yet');
  await saveForm();

  await expectRestoredLine(sale);
});
