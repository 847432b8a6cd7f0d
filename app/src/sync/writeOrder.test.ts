import {
  buildLineAddition,
  buildLineRename,
  buildPendingWrite,
  buildPurchaseCreation,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';

import {
  findDependentWrites,
  findSendableWrites,
  isPartitionDrained,
} from './writeOrder';

const UPLOAD = { type: 'uploadPhoto', mediaKey: 'photo' } as const;

test('only the first write of each partition is sendable', () => {
  const writes = ['a', 'a', 'b'].map(saleId =>
    buildPendingWrite(buildLineAddition(saleId)),
  );

  expect(findSendableWrites(writes)).toEqual([writes[0], writes[2]]);
});

test('a line waits for its photo, and the next line waits for that line', () => {
  const upload = buildPendingWrite(UPLOAD);
  const line = buildPendingWrite(buildLineAddition('sale', 'Hat', 'photo'));
  const nextLine = buildPendingWrite(buildLineAddition('sale'));

  expect(findSendableWrites([upload, line, nextLine])).toEqual([upload]);
});

test('an edited write waits for a photo that was queued after it', () => {
  const purchase = buildPendingWrite(
    buildPurchaseCreation('warehouse', 'Hat', 'photo'),
  );
  const upload = buildPendingWrite(UPLOAD);

  expect(findSendableWrites([purchase, upload])).toEqual([upload]);
});

test('a sale waits for the creation of its warehouse', () => {
  const warehouse = buildPendingWrite({
    type: 'createWarehouse',
    warehouseId: 'warehouse',
    body: { name: 'Annex' },
  });
  const sale = buildPendingWrite(buildSaleCreation('warehouse'));

  expect(findSendableWrites([warehouse, sale])).toEqual([warehouse]);
});

test('a failed line blocks its own edits but not the next line', () => {
  const addition = buildLineAddition('sale');
  const failedLine = buildPendingWrite(addition, 'validation_failed');
  const edit = buildPendingWrite(buildLineRename(addition, 'Cape'));
  const nextLine = buildPendingWrite(buildLineAddition('sale'));

  expect(findSendableWrites([failedLine, edit, nextLine])).toEqual([nextLine]);
});

test('a failed photo blocks its line but not the next line', () => {
  const upload = buildPendingWrite(UPLOAD, 'unsupported_file');
  const line = buildPendingWrite(buildLineAddition('sale', 'Hat', 'photo'));
  const nextLine = buildPendingWrite(buildLineAddition('sale'));

  expect(findSendableWrites([upload, line, nextLine])).toEqual([nextLine]);
});

test('a failed sale creation blocks its lines', () => {
  const creation = buildSaleCreation('warehouse');
  const writes = [
    buildPendingWrite(creation, 'validation_failed'),
    buildPendingWrite(buildLineAddition(creation.saleId)),
  ];

  expect(findSendableWrites(writes)).toEqual([]);
});

test('a failed status change does not block the lines of its sale', () => {
  const markSent = buildPendingWrite(
    { type: 'markSent', saleId: 'sale', body: {} },
    'quote_changed',
  );
  const line = buildPendingWrite(buildLineAddition('sale'));

  expect(findSendableWrites([markSent, line])).toEqual([line]);
});

test('dependence is transitive', () => {
  const addition = buildLineAddition('sale', 'Hat', 'photo');
  const upload = buildPendingWrite(UPLOAD);
  const line = buildPendingWrite(addition);
  const edit = buildPendingWrite(buildLineRename(addition, 'Cape'));

  expect(findDependentWrites([upload, line, edit], [upload])).toEqual([
    line,
    edit,
  ]);
});

test('a partition with only blocked writes is drained', () => {
  const writes = [
    buildPendingWrite(UPLOAD, 'unsupported_file'),
    buildPendingWrite(buildLineAddition('sale', 'Hat', 'photo')),
  ];

  expect(isPartitionDrained(writes, 'sale')).toBe(true);
});

test('a partition that waits for an upload is not drained', () => {
  const writes = [
    buildPendingWrite(UPLOAD),
    buildPendingWrite(buildLineAddition('sale', 'Hat', 'photo')),
  ];

  expect(isPartitionDrained(writes, 'sale')).toBe(false);
});

function buildFollowUpWrite(kind) {
  const creation = buildSaleCreation('warehouse');
  const followUp = { parentSaleId: 'rental', kind };
  return buildPendingWrite({
    ...creation,
    body: { ...creation.body, followUp },
  });
}

test('a follow-up waits for the earlier writes of its parent', () => {
  const returnSave = buildPendingWrite({
    type: 'saveReturnCheck',
    saleId: 'rental',
    body: { lines: [] },
  });

  expect(
    findSendableWrites([returnSave, buildFollowUpWrite('RentAgain')]),
  ).toEqual([returnSave]);
});

test('a charge waits for the earlier cancellation of another charge', () => {
  const cancellation = buildPendingWrite({
    type: 'cancelSale',
    saleId: 'charge',
    body: {},
  });

  expect(
    findSendableWrites([cancellation, buildFollowUpWrite('DamageCharge')]),
  ).toEqual([cancellation]);
});

test('a charge does not wait for a failed write of its parent', () => {
  const failedSave = buildPendingWrite(
    { type: 'saveReturnCheck', saleId: 'rental', body: { lines: [] } },
    'return_conflict',
  );
  const charge = buildFollowUpWrite('DamageCharge');

  expect(findSendableWrites([failedSave, charge])).toEqual([charge]);
});

function buildSharedWrite() {
  return {
    ...buildPendingWrite(buildLineAddition('a')),
    otherPartitionKeys: ['b'],
  };
}

test('a write to two partitions waits for the earlier writes of both', () => {
  const earlierWrite = buildPendingWrite(buildLineAddition('b'));

  expect(findSendableWrites([earlierWrite, buildSharedWrite()])).toEqual([
    earlierWrite,
  ]);
});

test('a follow-up waits for a write that has its parent among otherPartitionKeys', () => {
  const parentWrite = { ...buildSharedWrite(), otherPartitionKeys: ['rental'] };

  expect(
    findSendableWrites([parentWrite, buildFollowUpWrite('AddItems')]),
  ).toEqual([parentWrite]);
});

test('the later writes of both partitions wait for a write to two', () => {
  const writes = [
    buildSharedWrite(),
    buildPendingWrite(buildLineAddition('b')),
  ];

  expect(findSendableWrites(writes)).toEqual([writes[0]]);
});
