import {
  exportSaleDocument,
  listImageRowNumbers,
  listPageStartRowNumbers,
  listRowValues,
  readWorkbook,
} from '@kulis/dev/testing/documents/documentReaders';
import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function exportXlsx(saleOptions) {
  const sale = await createTestSale(server, saleOptions);
  return exportSaleDocument(server, sale.id, 'quote?format=xlsx');
}

async function exportSheet(saleOptions) {
  const content = await exportXlsx(saleOptions);
  return (await readWorkbook(content)).worksheets[0];
}

function findItemRowNumber(sheet, itemName) {
  return sheet.getColumn('C').values.indexOf(itemName);
}

test('the lines and the total are numbers without recalculation', async () => {
  const sheet = await exportSheet();

  expect(listRowValues(sheet).slice(-4)).toEqual([
    ['#', 'Photo', 'Item', 'Qty', 'Unit price', 'Amount'],
    [1, 'Velvet cape', 2, 150.5, 301],
    [2, 'Oil lamp', 1, 99.99, 99.99],
    ['Total', 400.99],
  ]);
});

test('amounts, VAT and totals are formulas with cached values', async () => {
  await server.managerClient.patch('/company-profile').send({ vatRate: '20' });

  const sheet = await exportSheet();

  expect(sheet.getColumn('F').values.slice(15)).toEqual([
    { formula: 'ROUND(D15*E15,2)', result: 301 },
    { formula: 'ROUND(D16*E16,2)', result: 99.99 },
    { formula: 'ROUND(SUM(F15:F16),2)', result: 400.99 },
    { formula: 'ROUND(F17*20.00/100,2)', result: 80.2 },
    { formula: 'F17+F18', result: 481.19 },
  ]);
});

test('3 × 19.99 is cached as exactly 59.97', async () => {
  const sheet = await exportSheet({
    lines: [{ itemName: 'Hat', quantity: 3, unitPrice: '19.99' }],
  });

  expect(listRowValues(sheet)).toContainEqual([1, 'Hat', 3, 19.99, 59.97]);
});

test('item names that look like formulas or markup are text cells', async () => {
  const itemNames = ['=1+1', '+90 212', '@x', '<b>', '007'];

  const sheet = await exportSheet({
    lines: itemNames.map(itemName => ({
      itemName,
      quantity: 1,
      unitPrice: '0',
    })),
  });

  expect(sheet.getColumn('C').values.slice(-6, -1)).toEqual(itemNames);
});

test("a photo is anchored in its line's row", async () => {
  const photoKey = await uploadTestPhoto(server);

  const content = await exportXlsx({
    lines: [
      { itemName: 'Cane', quantity: 1, unitPrice: '5' },
      { itemName: 'Hat', quantity: 1, unitPrice: '5', photoKey },
    ],
  });

  const [sheet] = (await readWorkbook(content)).worksheets;
  expect(listImageRowNumbers(content)).toEqual([
    findItemRowNumber(sheet, 'Hat'),
  ]);
});

test('the sheet prints one page wide with the table header repeated', async () => {
  const sheet = await exportSheet();

  const headerRowNumber = findItemRowNumber(sheet, 'Item');
  expect(sheet.pageSetup).toMatchObject({
    fitToPage: true,
    fitToWidth: 1,
    fitToHeight: 0,
    printTitlesRow: `${headerRowNumber}:${headerRowNumber}`,
  });
});

describe('page breaks', () => {
  function buildLines(lineCount, groupName = null) {
    return Array.from({ length: lineCount }, (_, index) => ({
      itemName: `Hat ${index + 1}`,
      quantity: 1,
      unitPrice: '5',
      groupName,
    }));
  }

  /** Returns the first cell of each page after the first. */
  async function exportPageStarts(lines) {
    const content = await exportXlsx({ lines });
    const [sheet] = (await readWorkbook(content)).worksheets;
    return listPageStartRowNumbers(content).map(
      rowNumber => sheet.getCell(rowNumber, 1).value,
    );
  }

  test('totals that do not fit start a page with the last line', async () => {
    expect(await exportPageStarts(buildLines(24))).toEqual([24]);
  });

  test('a heading whose first line does not fit starts a page', async () => {
    const lines = [...buildLines(21, 'King'), ...buildLines(3, 'Queen')];

    expect(await exportPageStarts(lines)).toEqual(['Queen']);
  });
});
