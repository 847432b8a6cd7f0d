import { screen } from '@testing-library/react-native';

import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pickDate,
  pressAlertButton,
  pressButtonWithoutWaiting,
} from '../support/actions';
import { launchSignedIn } from '../support/app';
import {
  launchFilledInvoiceForm,
  openInvoiceCorrection,
  openInvoicedList,
} from '../support/invoices';

const server = setUpTestServer();

test('a new invoice asks first and names its sale', async () => {
  const { device } = await launchFilledInvoiceForm(server);

  await pressButtonWithoutWaiting('Save');

  expect(await findAlert(device)).toMatchObject({
    title: 'Invoice this sale?',
    message:
      'Winter Tale (#1 · Işık Film)\n\nInvoice KLS-15 for ₺350.00 can be corrected later, but not removed or moved to another sale.',
  });
});

test('declining keeps the form and leaves the sale without an invoice', async () => {
  const { sale, device } = await launchFilledInvoiceForm(server);
  await pressButtonWithoutWaiting('Save');

  await pressAlertButton(device, 'Cancel');

  await screen.findByRole('button', { name: 'Save', disabled: false });
  expect(screen.getByLabelText('Invoice number')).toHaveDisplayValue('KLS-15');
  expect((await fetchSale(server, sale.id)).invoice).toBeNull();
});

test('a date far in the future is questioned in the same confirmation', async () => {
  const { device } = await launchFilledInvoiceForm(server);
  await pickDate(device, 'Invoice date', '2072-03-01');

  await pressButtonWithoutWaiting('Save');

  expect(await findAlert(device)).toMatchObject({
    title: 'Invoice this sale?',
    message: expect.stringMatching(
      /Its date, 1 Mar 2072, is \d+ days from today/,
    ),
  });
});

test('a correction to a date far in the future is questioned', async () => {
  await createTestSale(server, { status: 'Invoiced' });
  const device = await launchSignedIn(server, 'manager');
  await openInvoicedList();
  await openInvoiceCorrection('INV-1');
  await pickDate(device, 'Invoice date', '2072-03-01');

  await pressButtonWithoutWaiting('Save');

  expect((await findAlert(device)).title).toBe('Is the invoice date right?');
});
