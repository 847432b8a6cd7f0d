import { setUpTemporaryDirectory } from '@kulis/dev/testing/imports/temporaryDirectory';
import { writeWorkbook } from '@kulis/dev/testing/imports/workbookFiles';
import {
  createItemSale,
  fetchItem,
  fetchItems,
  fetchKnownItems,
  patchItem,
} from '@kulis/dev/testing/items/itemRequests';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { parseImportFile, saveImportFile } from '../imports/importer';
import { findItemDetails } from '../suggestions/priceRepository';
import { ITEM_IMPORTER } from './itemImporter';

const server = setUpTestServer();
const directory = setUpTemporaryDirectory();

const HEADINGS = ['Ürün', 'Fiyat', 'Adet', 'Kayıp bedeli'];

async function importRows(
  rows,
  { headings = HEADINGS, isDryRun = false } = {},
) {
  const filePath = await writeWorkbook(directory, {
    Fiyatlar: [headings, ...rows],
  });
  const file = await parseImportFile(ITEM_IMPORTER, filePath);
  const report = await saveImportFile(
    server.context.pool,
    ITEM_IMPORTER,
    file,
    isDryRun,
  );
  return report.split('\n').filter(line => line.startsWith('Row '));
}

test.each([
  [['MALZEME ADI', 'Kira Bedeli (₺)', 'Stok', 'Kayıp Bedeli TL']],
  [['Name', 'Price', 'Owned quantity', 'Replacement value']],
])('every field is read under the headings %j', async headings => {
  await importRows([[' Gaz  Lambası ', '1.250,00 TL', 4, 9000]], { headings });

  expect(await fetchItems(server)).toMatchObject([
    {
      itemName: 'Gaz Lambası',
      listPrice: '1250.00',
      ownedQuantity: 4,
      replacementValue: '9000.00',
    },
  ]);
});

test('the price without VAT is preferred', async () => {
  await importRows([['Sofa', 120, 100]], {
    headings: ['Ürün', 'Fiyat (KDV dahil)', 'Fiyat (KDV hariç)'],
  });

  expect((await fetchItem(server, 'Sofa')).listPrice).toBe('100.00');
});

test('an imported item is a known item with its price', async () => {
  await importRows([['Sofa', 150, 2]]);

  expect(await fetchKnownItems(server)).toMatchObject([
    {
      itemName: 'Sofa',
      lastPrice: null,
      listPrice: '150.00',
      ownedQuantity: 2,
    },
  ]);
});

test('an imported item outlives its only line', async () => {
  const sale = await createItemSale(server, ['Sofa']);
  await importRows([['Sofa']]);

  await server.staffClient.delete(`/sales/${sale.id}`);

  expect(await fetchItems(server)).toMatchObject([{ itemName: 'Sofa' }]);
});

test('a service takes its imported price without becoming an item', async () => {
  await createItemSale(server, [{ itemName: 'Transport', isService: true }]);

  await importRows([['Transport', 900]]);

  const [{ listPrice, itemId }] = await fetchKnownItems(server);
  expect([listPrice, itemId]).toEqual(['900.00', undefined]);
});

test('a dry run changes nothing', async () => {
  await createItemSale(server, ['Sofa']);

  await importRows(
    [
      ['Sofa', 150],
      ['Lamp', 20],
    ],
    { isDryRun: true },
  );

  expect(await fetchItems(server)).toMatchObject([
    { itemName: 'Sofa', listPrice: null },
  ]);
});

test('a blank cell keeps the stored value', async () => {
  await importRows([['Sofa', 150, 2]]);

  await importRows([['Sofa', 180]]);

  expect(await fetchItem(server, 'Sofa')).toMatchObject({
    listPrice: '180.00',
    ownedQuantity: 2,
  });
});

describe('the report', () => {
  beforeEach(() => importRows([['Couch', 100]]));

  test('names a replaced value', async () => {
    expect(await importRows([['Couch', 150]])).toEqual([
      'Row 2: updated "Couch"',
      'Row 2: warning: replaced listPrice 100.00 with 150.00',
    ]);
  });

  test.each([
    [{ itemName: 'Sofa' }, 'the item is now named "Sofa"'],
    [{ isRetired: true }, 'the item stays retired'],
  ])('after the edit %j warns that %s', async (changes, expectedWarning) => {
    await patchItem(server, await fetchItem(server, 'Couch'), changes);

    expect(await importRows([['Couch', 100]])).toEqual([
      'Row 2: unchanged "Couch"',
      `Row 2: warning: ${expectedWarning}`,
    ]);
  });

  test('names the ignored quantity of a repeated row', async () => {
    const lines = await importRows([
      ['Vase', null, 2],
      ['VASE', 20, 2],
    ]);

    expect(lines).toEqual([
      'Row 2: created "Vase"',
      'Row 3: repeated "VASE"',
      'Row 3: warning: ignored ownedQuantity 2, because an earlier row gives 2',
    ]);
  });
});

describe('an import after a sale', () => {
  const ROWS = [['SOFA', 150, 2, 9000]];

  let firmId;
  beforeEach(async () => {
    ({ firmId } = await createItemSale(server, [
      { replacementValue: '4000.00' },
    ]));
    await importRows(ROWS);
  });

  test.each([
    ['the item', () => fetchItem(server, 'Sofa')],
    [
      "the firm's known item",
      async () => (await fetchKnownItems(server, { firmId }))[0],
    ],
    [
      'a suggestion',
      () => findItemDetails(server.context.pool, 'Sofa', firmId),
    ],
  ])("replaces the sale's amounts in %s", async (_description, fetchEntry) => {
    expect(await fetchEntry()).toMatchObject({
      lastPrice: null,
      listPrice: '150.00',
      replacementValue: '9000.00',
    });
  });

  test('reports a second run as unchanged', async () => {
    expect(await importRows(ROWS)).toEqual(['Row 2: unchanged "SOFA"']);
  });

  test('is superseded by a later sale, also when it is run again', async () => {
    await createItemSale(server, [
      { unitPrice: '170.00', replacementValue: '9500.00' },
    ]);

    await importRows(ROWS);

    expect(await fetchItem(server, 'Sofa')).toMatchObject({
      lastPrice: { unitPrice: '170.00' },
      replacementValue: '9500.00',
    });
  });
});
