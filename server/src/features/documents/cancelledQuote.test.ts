import {
  exportSaleDocument,
  listRowValues,
  readPdfText,
  readWorkbook,
} from '@kulis/dev/testing/documents/documentReaders';
import {
  advanceSale,
  createTestSale,
} from '@kulis/dev/testing/sales/saleFactories';
import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

async function exportCancelledQuote(query) {
  await server.managerClient
    .patch('/company-profile')
    .send({ quoteValidityDays: 15 })
    .expect(200);
  const sale = await createTestSale(server, { status: 'Cancelled' });
  return exportSaleDocument(server, sale.id, `quote?${query}`);
}

test.each([
  ['en', /^Quote \(CANCELLED\) .* Quote #1 R1 \(CANCELLED\) Page/],
  ['tr', /^Fiyat Teklifi \(İPTAL\) .* Fiyat Teklifi #1 R1 \(İPTAL\) Sayfa/],
])(
  'the PDF is marked in its title and footer in %s',
  async (language, expectedText) => {
    const pdf = await exportCancelledQuote(`format=pdf&language=${language}`);

    expect(await readPdfText(pdf)).toMatch(expectedText);
  },
);

test('the PDF has no validity date', async () => {
  const pdf = await exportCancelledQuote('format=pdf');

  expect(await readPdfText(pdf)).not.toContain('Valid until');
});

test('the xlsx has the mark in place of a validity date', async () => {
  await setServerTime(server, '2027-01-15T09:00:00Z');

  const content = await exportCancelledQuote('format=xlsx');

  const [sheet] = (await readWorkbook(content)).worksheets;
  expect(listRowValues(sheet).slice(0, 4).flat()).toEqual([
    'Quote (CANCELLED)',
    'Sale no.: #1',
    'Date: 15 Jan 2027',
    'Revision: 1',
  ]);
});

test('an export whose sale is cancelled while it renders is rejected', async () => {
  const sale = await createTestSale(server);
  jest
    .spyOn(server.context.documentRenderer, 'render')
    .mockImplementation(async () => {
      await advanceSale(server, sale, 'Cancelled');
      return Buffer.from('%PDF-');
    });

  const response = await server.staffClient
    .post(`/sales/${sale.id}/quote?format=pdf`)
    .expect(409);

  expect(response.body.code).toBe('quote_changed');
});
