import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton } from '../support/actions';
import { launchSignedIn } from '../support/app';
import { openSale } from '../support/sales';

const server = setUpTestServer();

test('an overdue rental shows its mark and the difference from the quote', async () => {
  await createTestSale(server, {
    status: 'OnRent',
    deliveryDate: '2020-01-01',
    returnDueDate: '2020-01-05',
  });
  await launchSignedIn(server);

  await openSale('Winter Tale');

  expect(screen.getByText(/^\d+ days late$/)).toBeOnTheScreen();
  expect(screen.getByText('−₺50.99')).toBeOnTheScreen();
});

test('amounts are labelled as excluding VAT when the company has a rate', async () => {
  await server.managerClient
    .patch('/company-profile')
    .send({ vatRate: '20' })
    .expect(200);
  await createTestSale(server, { status: 'Approved' });
  await launchSignedIn(server);

  await openSale('Winter Tale');

  expect(await screen.findByText('Amounts (excl. VAT)')).toBeOnTheScreen();
});

test('a partial return shows its progress', async () => {
  const sale = await createTestSale(server, { status: 'OnRent' });
  await server.staffClient.patch(`/sales/${sale.id}/return-check`).send({
    lines: [{ saleLineId: sale.lines[0].id, returnedQty: 2, condition: 'ok' }],
  });
  await launchSignedIn(server);

  await openSale('Winter Tale');

  expect(screen.getByText('1 of 2 lines checked in')).toBeOnTheScreen();
});

test('a sale of 400 lines mounts only the first rows', async () => {
  const lines = Array.from({ length: 400 }, (_, index) => ({
    itemName: `Chair ${index + 1}`,
    quantity: 1,
    unitPrice: '10.00',
  }));
  await createTestSale(server, { lines });
  await launchSignedIn(server);

  await openSale('Winter Tale');

  expect((await screen.findAllByText(/^Chair/)).length).toBeLessThan(40);
});

test('a Draft with lines opens the camera in one tap', async () => {
  await createTestSale(server);
  await launchSignedIn(server);
  await openSale('Winter Tale');

  await pressButton('Photo sale');

  expect(await screen.findByLabelText('Take photo')).toBeOnTheScreen();
});
