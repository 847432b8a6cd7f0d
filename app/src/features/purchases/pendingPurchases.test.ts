import { buildPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import {
  buildPendingWrite,
  buildPurchaseCreation,
} from '@kulis/dev/testing/sync/writeFactories';

import { applyPurchaseWrites } from './pendingPurchases';

const CREATION = {
  ...buildPurchaseCreation('warehouse-1', 'Globe', 'photo-1'),
  purchaseId: 'purchase-1',
};
const UPDATE = {
  type: 'updatePurchase',
  purchaseId: 'purchase-1',
  body: { warehouseId: 'warehouse-2' },
  warehouseName: 'Annex',
} as const;
const DELETION = { type: 'deletePurchase', purchaseId: 'purchase-1' } as const;

test('an update applies to a purchase that is only on this phone', () => {
  const writes = [buildPendingWrite(CREATION), buildPendingWrite(UPDATE)];

  expect(applyPurchaseWrites([], writes)).toMatchObject([
    { itemName: 'Globe', warehouseName: 'Annex', syncState: 'pending' },
  ]);
});

test('a creation that the server already has is listed once', () => {
  const writes = [buildPendingWrite(CREATION)];

  expect(applyPurchaseWrites([buildPurchase()], writes)).toMatchObject([
    { itemName: 'Brass lantern' },
  ]);
});

test('a pending deletion hides the purchase', () => {
  const writes = [buildPendingWrite(DELETION)];

  expect(applyPurchaseWrites([buildPurchase()], writes)).toEqual([]);
});

test.each([UPDATE, DELETION])(
  'a failed $type leaves the stored values',
  operation => {
    const writes = [buildPendingWrite(operation, 'validation_failed')];

    expect(applyPurchaseWrites([buildPurchase()], writes)).toMatchObject([
      { warehouseName: 'Main warehouse', syncState: 'failed' },
    ]);
  },
);

test('a pending rename of a sale reaches only its linked purchases', () => {
  const purchases = [
    buildPurchase({ saleId: 'sale-1' }),
    buildPurchase({ id: 'purchase-2' }),
  ];
  const rename = buildPendingWrite({
    type: 'updateSale',
    saleId: 'sale-1',
    body: { projectName: 'Night Train' },
    firmName: 'Işık Film',
    warehouseName: 'Main warehouse',
  });

  expect(applyPurchaseWrites(purchases, [rename])).toMatchObject([
    { projectName: 'Night Train' },
    { projectName: 'Winter Tale' },
  ]);
});
