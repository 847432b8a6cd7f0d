import {
  exportSaleDocument,
  readWorkbook,
} from '@kulis/dev/testing/documents/documentReaders';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const LEGAL_NAME = 'MARMARA KOSTÜM VE DEKOR KİRALAMA ANONİM ŞİRKETİ';

const server = setUpTestServer();

beforeEach(() =>
  server.managerClient
    .patch('/company-profile')
    .send({ legalName: LEGAL_NAME })
    .expect(200),
);

async function exportQuote(saleOptions) {
  const sale = await createTestSale(server, saleOptions);
  return exportSaleDocument(server, sale.id, 'quote?format=xlsx');
}

/** A line of text is 14 points high, and a table row adds 8. */
async function readCellLayout(content, text) {
  const [sheet] = (await readWorkbook(content)).worksheets;
  const row = sheet
    .getRows(1, sheet.rowCount)
    .find(({ values }) => values.includes(text));
  return {
    height: row.height,
    fontSize: row.getCell(row.values.indexOf(text)).font.size,
  };
}

test('a bold upper-case legal name gets two lines in the quote', async () => {
  const content = await exportQuote();

  expect(await readCellLayout(content, LEGAL_NAME)).toEqual({
    height: 28,
    fontSize: 10,
  });
});

test('a bold upper-case legal name gets two lines in the workbook', async () => {
  const response = await server.managerClient
    .get('/summary/workbook?month=2027-02')
    .responseType('blob');

  expect(await readCellLayout(response.body, LEGAL_NAME)).toEqual({
    height: 28,
    fontSize: 10,
  });
});

test.each([
  ['lower-case letters', 'Osmanlı dönemi ahşap oyma rahle', 22],
  ['capitals', 'OSMANLI DÖNEMİ AHŞAP OYMA RAHLE', 36],
  [
    'words that each need a line',
    'KAHRAMANMARAŞLILAR AFYONKARAHİSARLILAR KAHRAMANMARAŞLILAR',
    50,
  ],
])(
  'the row of an item name with %s fits it',
  async (_kind, itemName, expectedHeight) => {
    const content = await exportQuote({
      lines: [{ itemName, quantity: 1, unitPrice: '10' }],
    });

    expect((await readCellLayout(content, itemName)).height).toBe(
      expectedHeight,
    );
  },
);

test('an address that is taller than the tallest row gets a smaller font', async () => {
  const deliveryAddress = Array(35).fill('Beykoz').join('\n');

  const content = await exportQuote({ deliveryAddress });

  expect(await readCellLayout(content, deliveryAddress)).toEqual({
    height: 392,
    fontSize: 8,
  });
});
