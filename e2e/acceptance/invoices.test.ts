import { screen } from '@testing-library/react-native';

import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  openTab,
  pressText,
  waitUntilTextDisappears,
} from '../screens/support/actions';
import { launchSignedIn } from '../screens/support/app';
import {
  fillInvoiceForm,
  saveInvoice,
  selectSegment,
} from '../screens/support/invoices';

const server = setUpTestServer();

test('check 9: a Returned sale with no invoice appears under Awaiting', async () => {
  await createTestSale(server, { status: 'Returned' });
  await launchSignedIn(server, 'manager');

  await openTab('Invoices');

  expect(await screen.findByRole('tab', { name: 'Awaiting' })).toBeSelected();
  expect(await screen.findByText('Winter Tale')).toBeOnTheScreen();
});

test('check 9: saving an invoice number with a PDF moves the sale to Invoiced', async () => {
  const sale = await createTestSale(server, { status: 'Returned' });
  const device = await launchSignedIn(server, 'manager');
  await openTab('Invoices');
  await pressText('Winter Tale');

  await fillInvoiceForm(device, 'KLS-15');
  await saveInvoice(device);

  await screen.findByText('Nothing is waiting for an invoice');
  await selectSegment('Invoiced');
  expect(await screen.findByText('Winter Tale')).toBeOnTheScreen();
  expect(screen.getByText('KLS-15')).toBeOnTheScreen();
  await waitUntilTextDisappears('Pending');
  expect(await fetchSale(server, sale.id)).toMatchObject({
    status: 'Invoiced',
    invoice: { invoiceNo: 'KLS-15', amount: '350.00' },
  });
});
