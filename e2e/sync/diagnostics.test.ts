import { getDefaultWarehouseId } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { buildSaleCreation } from '@kulis/dev/testing/sync/writeFactories';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { launchPhone } from './support/TestPhone';

const server = setUpTestServer();

test('a TypeError that every attempt repeats is logged once, with its stack', async () => {
  const phone = await launchPhone(server);
  const sendJson = jest
    .spyOn(phone.services.api, 'sendJson')
    .mockRejectedValue(new TypeError('header is undefined'));

  await phone.saveOperation(
    buildSaleCreation(await getDefaultWarehouseId(server)),
  );
  await waitUntil(() => sendJson.mock.calls.length >= 3);

  const logText = await phone.device.logger.readText();
  expect(
    logText.match(
      /Sending createSale failed\nTypeError: header is undefined\n +at /g,
    ),
  ).toHaveLength(1);
});
