import {
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildLineAddition } from '@kulis/dev/testing/sync/writeFactories';

import { launchOfflinePhone } from './support/TestPhone';

const server = setUpTestServer();

test('each approval queued offline gets the VAT rate that preceded it', async () => {
  const firstSale = await createTestSale(server);
  const secondSale = await createTestSale(server, { status: 'QuoteSent' });
  await server.managerClient.patch('/company-profile').send({ vatRate: '18' });
  const phone = await launchOfflinePhone(server, 'manager');
  const body = { approvedAmount: '100.00' };
  await phone.saveOperation(buildLineAddition(firstSale.id));
  await phone.saveOperation({
    type: 'markSent',
    saleId: firstSale.id,
    body: {},
  });
  await phone.saveOperation({
    type: 'saveApproval',
    saleId: firstSale.id,
    body,
  });
  await phone.saveOperation({
    type: 'updateCompanyProfile',
    body: { vatRate: '20.00' },
  });
  await phone.saveOperation({
    type: 'saveApproval',
    saleId: secondSale.id,
    body,
  });

  await phone.sendQueue();

  expect([
    await fetchSale(server, firstSale.id),
    await fetchSale(server, secondSale.id),
  ]).toMatchObject([{ vatRate: '18.00' }, { vatRate: '20.00' }]);
});
