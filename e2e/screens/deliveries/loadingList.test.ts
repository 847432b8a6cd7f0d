import { screen } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText, typeText } from '../support/actions';
import { setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import {
  expectServerSale,
  launchOfflineSale,
  reconnectAndOpenFailures,
} from '../support/offlineSale';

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
