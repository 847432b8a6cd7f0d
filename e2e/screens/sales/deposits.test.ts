import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pickDate, pressButton, pressText, typeText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { openSale, openSaleAction } from '../support/sales';
import { expectServerSale } from '../support/serverState';

const server = setUpTestServer();

function createReturnedSale() {
  return createTestSale(server, {
    status: 'Returned',
    depositAmount: '500.00',
  });
}

test('staff add a deposit to an approved sale', async () => {
  const sale = await createTestSale(server, {
    status: 'Approved',
    offeredAmount: '350.00',
  });
  await launchSignedIn(server);
  await openSale('Winter Tale');

  await pressText('Add deposit');
  await typeText('Deposit', '1,250 TL');
  await pressButton('Save');

  await expectServerSale(server, sale.id, { depositAmount: '1250.00' });
});

test('the deposit is ticked as given back on the return list, offline too', async () => {
  const sale = await createReturnedSale();
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Return list');
  await setAirplaneMode(device, true);

  await pressText('Deposit given back');
  await screen.findByRole('checkbox', { checked: true });
  await setAirplaneMode(device, false);

  await expectServerSale(server, sale.id, {
    depositReturnedDate: expect.any(String),
  });
});

test('the date on which the deposit was given back can be corrected', async () => {
  const sale = await createReturnedSale();
  await server.staffClient
    .patch(`/sales/${sale.id}`)
    .send({ depositReturnedDate: '2027-02-05' });
  const device = await launchSignedIn(server);
  await openSale('Winter Tale');

  await pressText('Deposit');
  await pickDate(device, 'Deposit given back', '2027-02-03');
  await pressButton('Save');

  await expectServerSale(server, sale.id, {
    depositReturnedDate: '2027-02-03',
  });
});

test('added items take a discount but no deposit of their own', async () => {
  const rental = await createTestSale(server, { status: 'OnRent' });
  await createTestSale(server, {
    projectName: 'Extras',
    followUp: { parentSaleId: rental.id, kind: 'AddItems' },
  });
  await launchSignedIn(server);
  await openSale('Extras');

  await pressText('Add discount');

  await screen.findByLabelText('Discount (%)');
  expect(screen.queryByLabelText('Deposit')).toBeNull();
});
