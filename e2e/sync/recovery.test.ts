import { randomUUID } from 'node:crypto';

import type { SaleDetail } from '@kulis/domain';
import {
  buildPhotoDraftUpserts,
  findPhotoDrafts,
} from '@kulis/app/src/features/sales/photoDrafts';
import { moveChangesToNewSale } from '@kulis/app/src/features/syncStatus/moveChangesToNewSale';
import { selectUserData } from '@kulis/app/src/store/userData';
import {
  advanceSale,
  createTestSale,
  fetchSale,
  getDefaultWarehouseId,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  buildLineAddition,
  buildLineRename,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';

import { launchOfflinePhone } from './support/TestPhone';

const server = setUpTestServer();
const TODAY = '2027-03-01';

const SALE_CLOSINGS = {
  deleted: (sale: SaleDetail) =>
    server.staffClient.delete(`/sales/${sale.id}`).expect(204),
  cancelled: (sale: SaleDetail) => advanceSale(server, sale, 'Cancelled'),
  approved: async (sale: SaleDetail) => {
    await advanceSale(server, sale, 'QuoteSent');
    await advanceSale(server, sale, 'Approved');
  },
};

/** Adds a renamed line with a photo and an unnamed photo offline, while a colleague closes the sale. */
async function createOrphanedWork(closing: string) {
  const sale = await createTestSale(server);
  const phone = await launchOfflinePhone(server);
  const addition = buildLineAddition(sale.id, 'Hat', await phone.takePhoto());
  await phone.saveOperation(addition);
  await phone.saveOperation(buildLineRename(addition, 'Top hat'));
  await phone.services.draftStore.changeDrafts(
    buildPhotoDraftUpserts([
      { photoKey: await phone.takePhoto(), saleId: sale.id, sequenceNumber: 1 },
    ]),
  );
  await SALE_CLOSINGS[closing](sale);
  await phone.sendQueue();
  await phone.updateCache();
  return { phone, saleId: sale.id, photoKey: addition.body.photoKey };
}

test.each(Object.keys(SALE_CLOSINGS))(
  'the lines and photos of a sale that was %s move to a new Draft after a restart',
  async closing => {
    const { phone, saleId, photoKey } = await createOrphanedWork(closing);
    await phone.restartApp();

    const { entityId } = await moveChangesToNewSale(
      phone.services,
      saleId,
      TODAY,
    );
    await phone.sendQueue();

    expect(await fetchSale(server, entityId)).toMatchObject({
      status: 'Draft',
      firmName: 'Işık Film',
      projectName: 'Winter Tale',
      lines: [{ itemName: 'Top hat', photoKey }],
    });
    expect(findPhotoDrafts(phone.getState().drafts, entityId)).toHaveLength(1);
    expect(phone.getWrites()).toEqual([]);
  },
);

test('moving twice at once creates one Draft', async () => {
  const { phone, saleId } = await createOrphanedWork('deleted');

  await Promise.all([
    moveChangesToNewSale(phone.services, saleId, TODAY),
    moveChangesToNewSale(phone.services, saleId, TODAY),
  ]);
  await phone.sendQueue();

  expect((await server.staffClient.get('/sales')).body.items).toHaveLength(1);
});

test('a move that cannot be stored changes nothing', async () => {
  const { phone, saleId } = await createOrphanedWork('cancelled');
  const userData = selectUserData(phone.getState());
  phone.device.keyValueStorage.isFull = true;

  await expect(
    moveChangesToNewSale(phone.services, saleId, TODAY),
  ).rejects.toMatchObject({ code: 'phone_storage_failed' });

  expect(selectUserData(phone.getState())).toEqual(userData);
});

test('a follow-up of a deleted sale is saved without the link', async () => {
  const creation = buildSaleCreation(await getDefaultWarehouseId(server));
  creation.body.followUp = { parentSaleId: randomUUID(), kind: 'RentAgain' };
  const phone = await launchOfflinePhone(server);
  await phone.saveOperation(creation);

  await phone.sendQueue();

  expect((await fetchSale(server, creation.saleId)).parentSaleId).toBeNull();
});
