import { randomUUID } from 'node:crypto';

import { createSaleDetailQuery } from '@kulis/app/src/features/sales/queries';
import { moveChangesToNewSale } from '@kulis/app/src/features/syncStatus/moveChangesToNewSale';
import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildSignatureInput } from '@kulis/dev/testing/signatures/signatureFactories';

import { launchPhone } from './support/TestPhone';

const server = setUpTestServer();

test('the signature of a sale that was deleted meanwhile moves to a new Draft', async () => {
  const sale = await createTestSale(server);
  const phone = await launchPhone(server);
  const { api, queryClient } = phone.services;
  await queryClient.fetchQuery(createSaleDetailQuery(api, sale.id));
  await server.managerClient.delete(`/sales/${sale.id}`).expect(204);
  await phone.saveOperation({
    type: 'addSignature',
    saleId: sale.id,
    signatureId: randomUUID(),
    body: buildSignatureInput(sale),
  });
  await phone.sendQueue();

  const creation = await moveChangesToNewSale(
    phone.services,
    sale.id,
    '2027-02-01',
  );
  await phone.sendQueue();

  expect((await fetchSale(server, creation.entityId)).signatures).toMatchObject(
    [{ signerName: 'Truck driver' }],
  );
});
