import {
  exportSaleDocument,
  listRowValues,
  readPdfText,
  readWorkbook,
} from '@kulis/dev/testing/documents/documentReaders';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

function saveVatRate(vatRate) {
  return server.managerClient
    .patch('/company-profile')
    .send({ vatRate })
    .expect(200);
}

/** Creates a sale of 1,000.00 under initialRate and then sets the company's rate to 20. */
async function createSaleBeforeRateChange(status, initialRate = '18') {
  await saveVatRate(initialRate);
  const sale = await createTestSale(server, {
    status,
    approvedAmount: '1000.00',
    lines: [{ itemName: 'Throne', quantity: 1, unitPrice: '1000.00' }],
  });
  await saveVatRate('20');
  return sale;
}

async function readQuoteText(sale) {
  return readPdfText(
    await exportSaleDocument(server, sale.id, 'quote?format=pdf'),
  );
}

test('the PDF quote of an invoiced sale keeps the rate of its approval', async () => {
  const sale = await createSaleBeforeRateChange('Invoiced');

  expect(await readQuoteText(sale)).toContain(
    'VAT (18%) ₺180.00 Grand total ₺1,180.00',
  );
});

test('the xlsx quote of an invoiced sale keeps the rate of its approval', async () => {
  const sale = await createSaleBeforeRateChange('Invoiced');

  const content = await exportSaleDocument(
    server,
    sale.id,
    'quote?format=xlsx',
  );

  const [sheet] = (await readWorkbook(content)).worksheets;
  expect(listRowValues(sheet).slice(-2)).toEqual([
    ['VAT (18%)', 180],
    ['Grand total', 1180],
  ]);
});

test("a quote that is not approved follows the company's rate", async () => {
  const sale = await createSaleBeforeRateChange('QuoteSent');

  expect(await readQuoteText(sale)).toContain('Grand total ₺1,200.00');
});

test.each([
  ['Draft', '18', false],
  ['QuoteSent', '18', true],
  ['QuoteSent', '20', false],
  ['Approved', '18', false],
])(
  'a %s sale created at %s percent has isQuoteOutdated %s after 20 is saved',
  async (status, initialRate, expectedValue) => {
    const sale = await createSaleBeforeRateChange(status, initialRate);

    const { isQuoteOutdated } = await fetchSale(server, sale.id);

    expect(isQuoteOutdated).toBe(expectedValue);
  },
);

test('a sale approved without a rate gets no VAT later', async () => {
  const sale = await createSaleBeforeRateChange('Approved', null);

  expect(await readQuoteText(sale)).not.toContain('VAT');
});

test('correcting the approved amount keeps the rate', async () => {
  const sale = await createSaleBeforeRateChange('Approved');

  const response = await server.managerClient
    .put(`/sales/${sale.id}/approval`)
    .send({ approvedAmount: '900.00', expectedApprovedAmount: '1000.00' });

  expect(response.body).toMatchObject({
    approvedAmount: '900.00',
    vatRate: '18.00',
  });
});
