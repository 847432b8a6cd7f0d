import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceSale,
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pickDate, pressButton, pressText, typeText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { openSaleAction } from '../support/sales';
import { expectServerSale } from '../support/serverState';

const server = setUpTestServer();

test('an edit keeps a field that someone else changed meanwhile', async () => {
  const sale = await createTestSale(server);
  await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Edit sale');
  await typeText('Project name', 'Summer Tale');
  await server.managerClient
    .patch(`/sales/${sale.id}`)
    .send({ contactName: 'Art director' });

  await pressButton('Save');

  await expectServerSale(server, sale.id, {
    projectName: 'Summer Tale',
    contactName: 'Art director',
  });
});

test('after approval staff are told why firm, warehouse and delivery date are locked', async () => {
  await createTestSale(server, { status: 'Approved' });
  await launchSignedIn(server);

  await openSaleAction('Winter Tale', 'Edit sale');

  expect(
    await screen.findByText(/only a manager can change them/),
  ).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Firm|Warehouse|Delivery date)/ }),
  ).toBeNull();
});

test('after approval staff still change the return due date', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Edit sale');

  await pickDate(device, 'Return due date', '2027-02-09');
  await pressButton('Save');

  await expectServerSale(server, sale.id, { returnDueDate: '2027-02-09' });
});

test('after approval a manager changes the delivery date', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  const device = await launchSignedIn(server, 'manager');
  await openSaleAction('Winter Tale', 'Edit sale');

  await pickDate(device, 'Delivery date', '2027-03-01');
  await pressButton('Save');

  await expectServerSale(server, sale.id, { deliveryDate: '2027-03-01' });
});

test('an offline edit that an approval made invalid is saved again without the locked field', async () => {
  const sale = await createTestSale(server, { status: 'QuoteSent' });
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Edit sale');
  await typeText('Contact', 'Art director');
  await pickDate(device, 'Delivery date', '2027-03-01');
  await setAirplaneMode(device, true);
  await pressButton('Save');
  await advanceSale(server, sale, 'Approved');
  await setAirplaneMode(device, false);
  await screen.findByText('1 change was not saved');

  await pressButton('Edit sale');
  await screen.findByText('Locked after approval');
  await pressButton('Save');

  await expectServerSale(server, sale.id, {
    contactName: 'Art director',
    deliveryDate: '2027-02-01',
  });
});

test('a rejected creation is corrected in the form and keeps its lines', async () => {
  const parentSale = await createTestSale(server, { status: 'Cancelled' });
  const annex = await createTestWarehouse(server, 'Annex');
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Rent again');
  await pressButton('Warehouse');
  await pressText('Annex');
  await setAirplaneMode(device, true);
  await pressButton('Save');
  await server.managerClient.delete(`/warehouses/${annex.id}`);
  await setAirplaneMode(device, false);
  await screen.findByText('1 change was not saved');

  await pressButton('Edit sale');
  await pressButton('Warehouse');
  await fireEvent.press(
    await screen.findByRole('radio', { name: 'Main warehouse' }),
  );
  await pressButton('Save');

  await expectServerSale(server, parentSale.id, {
    followUpSales: [{ quoteTotal: '400.99' }],
  });
});
