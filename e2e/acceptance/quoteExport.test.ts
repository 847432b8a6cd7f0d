import { screen } from '@testing-library/react-native';

import {
  listRowValues,
  readPdfText,
  readWorkbook,
} from '@kulis/dev/testing/documents/documentReaders';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { launchSignedIn } from '../screens/support/app';
import { chooseMenuAction } from '../screens/support/menus';
import { openSaleAction } from '../screens/support/sales';
import { findSharedFiles } from '../screens/support/sharedFiles';

const server = setUpTestServer();

async function exportQuote(menuLabel: string, formatLabel: string) {
  const sale = await createTestSale(server, {
    lines: [
      { itemName: 'Velvet cape', quantity: 2, unitPrice: '150.50' },
      { itemName: 'Oil lamp', quantity: 1, unitPrice: '99.99' },
      { itemName: 'Şamdan', quantity: 3, unitPrice: '19.99' },
    ],
  });
  const device = await launchSignedIn(server);
  await openSaleAction('Winter Tale', menuLabel);
  await chooseMenuAction(formatLabel);
  const [file] = await findSharedFiles(device);
  return { sale, file };
}

test('check 6: the shared PDF lists the 3 lines with the total', async () => {
  const { file } = await exportQuote('Export quote', 'Quote as PDF');

  const text = await readPdfText(file.content);

  expect(text).toMatch(
    /Velvet cape.*₺301\.00.*Oil lamp.*₺99\.99.*Şamdan.*₺59\.97.*Total ₺460\.96/,
  );
});

test('check 6: the shared Excel file lists the 3 lines with the total', async () => {
  const { file } = await exportQuote('Export quote', 'Quote as Excel');

  const [sheet] = (await readWorkbook(file.content)).worksheets;

  expect(listRowValues(sheet)).toEqual(
    expect.arrayContaining([
      [1, 'Velvet cape', 2, 150.5, 301],
      [2, 'Oil lamp', 1, 99.99, 99.99],
      [3, 'Şamdan', 3, 19.99, 59.97],
      ['Total', 460.96],
    ]),
  );
});

test('check 6: the export makes the status QuoteSent', async () => {
  const { sale } = await exportQuote('Documents…', 'Quote as PDF');

  expect(await screen.findByText('Quote sent')).toBeOnTheScreen();
  expect((await fetchSale(server, sale.id)).status).toBe('QuoteSent');
});
