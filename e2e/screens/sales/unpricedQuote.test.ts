import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { findAlert, pressAlertButton } from '../support/actions';
import { launchSignedIn } from '../support/app';
import { openSaleAction } from '../support/sales';
import { findSharedFiles } from '../support/sharedFiles';

const server = setUpTestServer();

async function launchWithUnpricedLine(status: 'Draft' | 'Approved' = 'Draft') {
  await createTestSale(server, {
    status,
    lines: [
      { itemName: 'Velvet cape', quantity: 2, unitPrice: '150.50' },
      { itemName: 'Top hat', quantity: 1, unitPrice: '0.00' },
    ],
  });
  return launchSignedIn(server);
}

test.each(['Quote as PDF', 'Quote as Excel', 'Mark sent'])(
  '%s warns about a line without a price',
  async label => {
    const device = await launchWithUnpricedLine();

    await openSaleAction('Winter Tale', label);

    expect((await findAlert(device)).title).toBe('1 line has no price');
  },
);

test('a quote with a free line can be marked sent after the warning', async () => {
  const device = await launchWithUnpricedLine();
  await openSaleAction('Winter Tale', 'Mark sent');

  await pressAlertButton(device, 'Mark sent anyway');

  expect(await screen.findByText('Quote sent')).toBeOnTheScreen();
});

test('Enter prices in the warning opens the lines', async () => {
  const device = await launchWithUnpricedLine();
  await openSaleAction('Winter Tale', 'Mark sent');

  await pressAlertButton(device, 'Enter prices');

  expect(await screen.findByLabelText('Actions for Top hat')).toBeOnTheScreen();
});

test('an approved quote, whose prices are locked, is exported without the warning', async () => {
  const device = await launchWithUnpricedLine('Approved');

  await openSaleAction('Winter Tale', 'Quote as PDF');

  expect(await findSharedFiles(device)).toHaveLength(1);
});
