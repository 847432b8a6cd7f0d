import {
  buildFollowUpLines,
  type SaleDetail,
  type SaleStatus,
} from '@kulis/domain';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import type { TestServer } from '@kulis/dev/testing/server/testServer';

import { createRental, saveRemoteReturn } from './returns';

/** The lamp and three glasses are missing. */
export async function createRentalWithLosses(server: TestServer) {
  const rental = await createRental(server);
  await saveRemoteReturn(server, rental, {
    'Velvet cape': {},
    'Oil lamp': { condition: 'missing' },
    'Tea glass': { returnedQty: 7 },
  });
  return fetchSale(server, rental.id);
}

/** Creates the charge "Losses", which bills every loss of `rental` at 4,000.00 a unit. */
export function createCharge(
  server: TestServer,
  rental: SaleDetail,
  status: SaleStatus = 'Draft',
) {
  return createTestSale(server, {
    status,
    projectName: 'Losses',
    approvedAmount: '16000.00',
    followUp: { parentSaleId: rental.id, kind: 'DamageCharge' },
    lines: buildFollowUpLines(rental, 'DamageCharge', 'en').map(line => ({
      ...line,
      unitPrice: '4000.00',
    })),
  });
}
