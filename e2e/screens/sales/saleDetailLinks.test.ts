import { screen, waitFor } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressText } from '../support/actions';
import { launchSignedIn } from '../support/app';
import { launchSaleWithRejectedWrite, openSale } from '../support/sales';

const server = setUpTestServer();

test('the invoice row opens its PDF for a staff member', async () => {
  await createTestSale(server, { status: 'Invoiced' });
  const device = await launchSignedIn(server, 'staff');
  await openSale('Winter Tale');

  await pressText('INV-1');

  await waitFor(() =>
    expect(device.viewedFiles).toMatchObject([
      { fileName: 'Invoice_INV-1.pdf' },
    ]),
  );
});

test('the invoice row opens its form for a manager', async () => {
  await createTestSale(server, { status: 'Invoiced' });
  await launchSignedIn(server, 'manager');
  await openSale('Winter Tale');

  await pressText('INV-1');

  expect(await screen.findByDisplayValue('INV-1')).toBeOnTheScreen();
});

test('the notice of a rejected change opens Pending changes', async () => {
  await launchSaleWithRejectedWrite(server);

  await pressText('1 change was not saved');

  expect(await screen.findByText('Needs your attention')).toBeOnTheScreen();
});
