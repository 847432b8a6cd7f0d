import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressText } from '../support/actions';
import { launchSignedIn } from '../support/app';
import { scrollToText } from '../support/lists';
import { chooseSaleAction, openSale, openSaleAction } from '../support/sales';

const server = setUpTestServer();

test('History shows who corrected an amount, with the old and the new one', async () => {
  const sale = await createTestSale(server, { status: 'Approved' });
  await server.managerClient
    .put(`/sales/${sale.id}/approval`)
    .send({ approvedAmount: '375.00', expectedApprovedAmount: '350.00' });
  await launchSignedIn(server);

  await openSaleAction('Winter Tale', 'History');

  const title = await screen.findByText('Approved amount corrected');
  expect(title.parent).toHaveTextContent(
    /manager · .*\d\d:\d\dApproved amount: ₺350\.00 → ₺375\.00/i,
  );
});

test('a return check of 100 lines is one short entry until it is expanded', async () => {
  const lines = Array.from({ length: 100 }, (_, index) => ({
    itemName: `Chair ${index + 1}`,
    quantity: 2,
    unitPrice: '10.00',
  }));
  await createTestSale(server, { status: 'Returned', lines });
  await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'History');
  await screen.findByText('Return checked: 200 pieces back');
  expect(screen.queryByText(/Chair/)).toBeNull();

  await pressText('Show 100 more changes');

  expect(await screen.findByText('Chair 100 · Back: 0 → 2')).toBeOnTheScreen();
});

test('the end of History loads the older events', async () => {
  const sale = await createTestSale(server);
  for (let index = 0; index < 50; index++) {
    await server.staffClient
      .patch(`/sales/${sale.id}`)
      .send({ contactName: `Contact ${index}` });
  }
  await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'History');

  const oldestEvent = await scrollToText('Sale edited', 'Sale created');

  expect(oldestEvent).toBeOnTheScreen();
});

test('History says that the items of a cancelled sale never left', async () => {
  const sale = await createTestSale(server, { status: 'OnRent' });
  await server.managerClient
    .post(`/sales/${sale.id}/cancel`)
    .send({ wasDispatched: false })
    .expect(200);
  await launchSignedIn(server);

  await openSaleAction('Winter Tale', 'History');

  expect(await screen.findByText('Items: never left')).toBeOnTheScreen();
});

test('History names a deleted follow-up', async () => {
  const sale = await createTestSale(server, { status: 'OnRent' });
  const followUp = await createTestSale(server, {
    followUp: { parentSaleId: sale.id, kind: 'AddItems' },
  });
  await server.staffClient.delete(`/sales/${followUp.id}`).expect(204);
  await launchSignedIn(server);

  await openSaleAction('Winter Tale', 'History');

  const title = await screen.findByText('Follow-up sale deleted');
  expect(title.parent).toHaveTextContent(/Type: Added items.*Sale: #2/);
});

test('History of a sale that was deleted meanwhile says so', async () => {
  const sale = await createTestSale(server);
  await launchSignedIn(server);
  await openSale('Winter Tale');
  await server.managerClient.delete(`/sales/${sale.id}`).expect(204);

  await chooseSaleAction('History');

  expect(
    await screen.findByText('This record has been deleted'),
  ).toBeOnTheScreen();
});
