import {
  exportSaleDocument,
  readPdfText,
} from '@kulis/dev/testing/documents/documentReaders';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

test("a firm's new billing address is printed in a new revision of the quote", async () => {
  const sale = await createTestSale(server);
  await exportSaleDocument(server, sale.id, 'quote?format=pdf');
  await server.managerClient
    .patch(`/firms/${sale.firmId}`)
    .send({ billingAddress: 'Moda Cd. 5\nKadıköy' })
    .expect(200);

  const quote = await exportSaleDocument(server, sale.id, 'quote?format=pdf');

  expect(await readPdfText(quote)).toMatch(
    /Revision 2 .*Customer Işık Film Moda Cd\. 5 Kadıköy/,
  );
});
