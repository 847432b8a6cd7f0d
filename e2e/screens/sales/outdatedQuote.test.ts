import { screen } from '@testing-library/react-native';

import {
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { openTab, typeText, waitUntilTextDisappears } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { chooseSaleAction, openSale, openSaleAction } from '../support/sales';
import { expectServerSale } from '../support/serverState';
import { openSetting } from '../support/settings';

const NOTICE = /^Changed since it was sent\. /;

const server = setUpTestServer();

async function openEditedSale(changes) {
  const sale = await createTestSale(server, { status: 'QuoteSent' });
  await server.staffClient.patch(`/sales/${sale.id}`).send(changes).expect(200);
  await launchSignedIn(server);
  await openSale('Winter Tale');
  return sale;
}

test.each([
  { newFirmName: 'Ada Yapım' },
  { deliveryDate: '2027-02-02' },
  { returnDueDate: '2027-02-09' },
])('a sent quote says that it changed after %j', async changes => {
  await openEditedSale(changes);

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('an address changed offline marks the sent quote at once', async () => {
  await createTestSale(server, { status: 'QuoteSent' });
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Edit sale');
  await setAirplaneMode(device, true);

  await typeText('Delivery address', 'Beykoz Kundura');
  await saveForm();

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

test('a new VAT rate marks the sent quote', async () => {
  await createTestSale(server, { status: 'QuoteSent' });
  await launchSignedIn(server, 'manager');
  await openSetting('Company profile');

  await typeText('VAT rate (%)', '20');
  await saveForm();

  await openTab('Sales');
  await openSale('Winter Tale');
  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

test('another warehouse does not mark the quote, which does not print it', async () => {
  await createTestWarehouse(server, 'North');
  const warehouse = await createTestWarehouse(server, 'South');

  await openEditedSale({ warehouseId: warehouse.id });

  expect(screen.queryByText(NOTICE)).toBeNull();
});

test.each(['Mark sent', 'Quote as Excel'])(
  '%s clears the notice',
  async action => {
    const sale = await openEditedSale({ deliveryAddress: 'Beykoz Kundura' });

    await chooseSaleAction(action);

    await waitUntilTextDisappears(NOTICE);
    await expectServerSale(server, sale.id, {
      status: 'QuoteSent',
      isQuoteOutdated: false,
    });
  },
);

test('the approval form says that the sent quote changed', async () => {
  const sale = await createTestSale(server, { status: 'QuoteSent' });
  await server.staffClient
    .patch(`/sales/${sale.id}`)
    .send({ deliveryDate: '2027-02-02' })
    .expect(200);
  await launchSignedIn(server, 'manager');

  await openSaleAction('Winter Tale', 'Record approval');

  await screen.findByLabelText('Approved amount');
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});
