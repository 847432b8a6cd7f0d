import { findSendableWrites } from '@kulis/app/src/sync/writeOrder';
import {
  buildLineAddition,
  buildPendingWrite,
} from '@kulis/dev/testing/sync/writeFactories';

import { buildBulkDeletion } from './bulkEdits';
import { lineWriteHandlers } from './writeHandlers';

const FAILURE = { code: 'lines_locked' };

function buildWrites() {
  const addition = buildPendingWrite(buildLineAddition('sale'));
  const lines = [
    { id: addition.entityId, saleId: 'sale', itemName: 'Top hat' },
  ];
  const { deletion, restoration } = buildBulkDeletion(lines, lines);
  return {
    addition,
    deletion: buildPendingWrite(deletion.operation),
    restoration: buildPendingWrite(restoration.operation),
  };
}

/** Returns the writes that are dropped when the first one is rejected. */
function listDroppedWriteIds(writes) {
  const { planRepair } = lineWriteHandlers[writes[0].operation.type];
  return (
    planRepair(writes[0], FAILURE, { writes, drafts: {} })?.removedWriteIds ??
    []
  );
}

test('a bulk edit is blocked by the failed addition of one of its lines', () => {
  const { addition, deletion } = buildWrites();

  expect(
    findSendableWrites([{ ...addition, failure: FAILURE }, deletion]),
  ).toEqual([]);
});

test('a bulk deletion does not wait for a later write that adds its line again', () => {
  const { addition, deletion } = buildWrites();

  expect(findSendableWrites([deletion, addition])).toEqual([deletion]);
});

test('a rejected line that was deleted in bulk is dropped', () => {
  const { addition, deletion } = buildWrites();

  expect(listDroppedWriteIds([addition, deletion])).toEqual([addition.id]);
});

test('a rejected line whose deletion was undone is kept', () => {
  const { addition, deletion, restoration } = buildWrites();

  expect(listDroppedWriteIds([addition, deletion, restoration])).toEqual([]);
});

test('a rejected deletion is dropped with its Undo', () => {
  const { deletion, restoration } = buildWrites();

  expect(listDroppedWriteIds([deletion, restoration])).toEqual([
    deletion.id,
    restoration.id,
  ]);
});
