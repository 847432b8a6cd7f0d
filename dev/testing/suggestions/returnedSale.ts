import type { ReturnLineInput, SaleDetail, SaleLineInput } from '@kulis/domain';

import type { TestClients } from '../accounts/testUsers';
import { createTestSale } from '../sales/saleFactories';

/** Rents the lines and returns each in full, with the photo at its index in returnPhotoKeys. */
export async function createReturnedSale(
  server: TestClients,
  lines: SaleLineInput[],
  returnPhotoKeys: string[],
  result: Partial<ReturnLineInput> = {},
): Promise<SaleDetail> {
  const sale = await createTestSale(server, { lines, status: 'OnRent' });
  await server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({
      lines: sale.lines.map((line, index) => ({
        saleLineId: line.id,
        returnedQty: line.quantity,
        condition: 'ok',
        photoKey: returnPhotoKeys[index],
        ...result,
      })),
    })
    .expect(200);
  return sale;
}
