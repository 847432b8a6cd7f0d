import { getDefaultWarehouseId } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildSaleCreation } from '@kulis/dev/testing/sync/writeFactories';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { launchPhone } from './support/TestPhone';

const server = setUpTestServer();

test('a write that is answered with 426 stays pending', async () => {
  const phone = await launchPhone(server);
  const creation = buildSaleCreation(await getDefaultWarehouseId(server));
  server.context.minimumAppVersion = '99.0.0';

  await phone.saveOperation(creation);
  await waitUntil(() => phone.countRequests('POST', '/sales') >= 2);

  expect(phone.getWrites()).toMatchObject([{ failure: null }]);
});
