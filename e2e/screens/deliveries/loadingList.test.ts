import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { openTab, pressButton, pressText, typeText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import {
  launchOfflineSale,
  reconnectAndOpenFailures,
} from '../support/offlineSale';
import { expectServerSale } from '../support/serverState';

const server = setUpTestServer();

async function launchOfflineLoadingList() {
  const launch = await launchOfflineSale(server, { status: 'OnRent' });
  await pressText('Loading list');
  return launch;
}

function saveRemoteCapeCount(sale, dispatchedQuantity) {
  return server.managerClient
    .put(`/sales/${sale.id}/dispatched-quantities`)
    .send({ lines: [{ saleLineId: sale.lines[0].id, dispatchedQuantity }] })
    .expect(200);
}

test('a piece left behind offline shows with its agreed value and is sent later', async () => {
  const { sale, device } = await launchOfflineLoadingList();
  await typeText('Velvet cape, pieces loaded', '1');

  await saveForm();

  expect(
    screen.getByRole('button', { name: /Loading list/ }),
  ).toHaveTextContent(/1 piece left behind.*₺131\.36/);
  await setAirplaneMode(device, false);
  await expectServerSale(server, sale.id, { undispatchedUnitCount: 1 });
});

test('a list on which nothing leaves is rejected offline too', async () => {
  await launchOfflineLoadingList();
  await typeText('Velvet cape, pieces loaded', '0');
  await typeText('Oil lamp, pieces loaded', '0');

  await pressButton('Save');

  expect(await screen.findByText(/^At least one piece/)).toBeOnTheScreen();
});

test("an older list overrides a colleague's count only after showing it", async () => {
  const { sale, device } = await launchOfflineLoadingList();
  await typeText('Velvet cape, pieces loaded', '1');
  await saveForm();
  await saveRemoteCapeCount(sale, 0);
  await reconnectAndOpenFailures(device);

  await pressButton('Edit');
  await screen.findByText('Saved now: 0');
  await saveForm();

  await expectServerSale(server, sale.id, { undispatchedUnitCount: 1 });
});

test('the invoice form says that less left than was approved', async () => {
  await saveRemoteCapeCount(
    await createTestSale(server, { status: 'Approved' }),
    0,
  );
  await launchSignedIn(server, 'manager');
  await openTab('Invoices');

  await pressText('2 pieces left behind');

  await screen.findByLabelText('Invoice number');
  expect(screen.getByText('2 pieces left behind')).toBeOnTheScreen();
});
