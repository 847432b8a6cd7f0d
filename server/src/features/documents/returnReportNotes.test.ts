import {
  exportSaleDocument,
  readPdfPages,
  readPdfText,
} from '@kulis/dev/testing/documents/documentReaders';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

test('a report with a note of 2,000 characters and the signature boxes has one page', async () => {
  const sale = await createTestSale(server, { status: 'OnRent' });
  const note = 'The hem is torn off.'.repeat(100);
  await server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({
      lines: sale.lines.slice(0, 1).map(({ id }) => ({
        saleLineId: id,
        returnedQty: 1,
        condition: 'damaged',
        note,
      })),
    })
    .expect(200);

  const pdf = await exportSaleDocument(server, sale.id, 'return-report');

  expect(await readPdfPages(pdf)).toHaveLength(1);
});

test('a report says that it leaves out the added items', async () => {
  const sale = await createTestSale(server, { status: 'Returned' });
  await createTestSale(server, {
    status: 'OnRent',
    followUp: { parentSaleId: sale.id, kind: 'AddItems' },
  });

  const pdf = await exportSaleDocument(server, sale.id, 'return-report');

  expect(await readPdfText(pdf)).toContain(
    'The added items of sale #2 are not part of this report.',
  );
});
