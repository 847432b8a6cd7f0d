import { randomUUID } from 'node:crypto';

import { applyFirmWrites } from '@kulis/app/src/features/directory/pendingDirectory';
import { createSaleDetailQuery } from '@kulis/app/src/features/sales/queries';
import { getCachedSale } from '@kulis/app/src/features/sales/saleCache';
import {
  createTestFirm,
  postFirmMerge,
} from '@kulis/dev/testing/directory/firmFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { launchOfflinePhone, launchPhone } from './support/TestPhone';

const server = setUpTestServer();
let source;
let target;

beforeEach(async () => {
  source = await createTestFirm(server, { name: 'Gölge Medya', phone: '0212' });
  target = await createTestFirm(server, { name: 'Işık Yapım' });
});

async function fetchFirms() {
  return (await server.managerClient.get('/firms')).body.items;
}

test('a queued chain of merges and an edit give the firms that the phone showed', async () => {
  const phone = await launchOfflinePhone(server, 'manager');
  const firmId = randomUUID();
  for (const operation of [
    { type: 'mergeFirm', firmId: target.id, sourceFirm: source },
    { type: 'createFirm', firmId, body: { name: 'Ada Film' } },
    { type: 'mergeFirm', firmId, sourceFirm: { ...target, phone: '0212' } },
    {
      type: 'updateFirm',
      firmId,
      body: { phone: '0532', expectedValues: { phone: '0212' } },
    },
  ]) {
    await phone.saveOperation(operation);
  }
  const shownFirms = applyFirmWrites([source, target], phone.getWrites());

  await phone.sendQueue();

  expect(shownFirms).toMatchObject([{ name: 'Ada Film', phone: '0532' }]);
  expect(shownFirms).toMatchObject(await fetchFirms());
});

test("a colleague's cached copy of a closed sale moves to the target", async () => {
  const sale = await createTestSale(server, {
    firmId: source.id,
    status: 'Invoiced',
  });
  const phone = await launchPhone(server);
  const { api, queryClient } = phone.services;
  await queryClient.fetchQuery(createSaleDetailQuery(api, sale.id));
  await postFirmMerge(server, source.id, target.id).expect(200);

  await queryClient.refetchQueries({ queryKey: ['referenceData'] });

  expect(getCachedSale(queryClient, sale.id)).toMatchObject({
    firmId: target.id,
    firmName: 'Işık Yapım',
  });
});

test("a colleague's queued edit of the source leaves one firm in the picker", async () => {
  const phone = await launchOfflinePhone(server, 'manager');
  await phone.saveOperation({
    type: 'updateFirm',
    firmId: source.id,
    body: { taxOffice: 'Şişli' },
  });
  await postFirmMerge(server, source.id, target.id).expect(200);

  await phone.sendQueue();

  expect(
    phone.services.queryClient.getQueryData(['referenceData']).firms,
  ).toEqual([{ id: target.id, name: 'Işık Yapım', phone: '0212' }]);
});
