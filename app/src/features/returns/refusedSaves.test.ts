import {
  buildReturnCheck,
  buildSaleLine,
} from '@kulis/dev/testing/saleFixtures';
import { buildPendingWrite } from '@kulis/dev/testing/writeFactories';

import {
  applyConflictChoices,
  buildRestoredDrafts,
  findRefusedSave,
  listConflicts,
} from './refusedSaves';
import { indexReturnLines } from './returnLines';

const saleLine = buildSaleLine({ quantity: 2 });
const DAMAGE = { condition: 'damaged', damagedQty: 1, note: 'Torn' };
const refusedWrite = buildPendingWrite(buildSave(), 'not_dispatched');

function buildSave(fields = {}) {
  const line = {
    saleLineId: 'line-1',
    returnedQty: 2,
    condition: 'ok',
    expectedVersion: 0,
    ...fields,
  };
  return { type: 'saveReturnCheck', saleId: 'sale-1', body: { lines: [line] } };
}

function settleConflict(localFields, remoteFields, side) {
  const failure = {
    code: 'return_conflict',
    conflictingLines: buildReturnCheck(remoteFields).lines,
  };
  const refusedSave = findRefusedSave(
    [{ ...buildPendingWrite(buildSave(localFields)), failure }],
    'sale-1',
  );
  return applyConflictChoices(
    refusedSave,
    listConflicts(refusedSave, [saleLine]),
    { 'line-1': side },
  );
}

test('a later save of a line replaces its values and keeps the first expectedVersion', () => {
  const laterWrite = buildPendingWrite(
    buildSave({ ...DAMAGE, expectedVersion: 1 }),
  );

  const refusedSave = findRefusedSave([refusedWrite, laterWrite], 'sale-1');

  expect(refusedSave.writeIds).toEqual([refusedWrite.id, laterWrite.id]);
  expect([...refusedSave.lines.values()]).toMatchObject([
    { note: 'Torn', expectedVersion: 0 },
  ]);
});

test('choosing the local result keeps the only photo, which is the remote one', () => {
  expect(
    settleConflict({}, { ...DAMAGE, photoKey: 'photo-1' }, 'local'),
  ).toMatchObject([
    { condition: 'ok', photoKey: 'photo-1', expectedVersion: 1 },
  ]);
});

test('choosing the remote result keeps the only photo, which is the local one', () => {
  expect(
    settleConflict({ photoKey: 'photo-1' }, DAMAGE, 'remote'),
  ).toMatchObject([
    { condition: 'damaged', photoKey: 'photo-1', expectedVersion: 1 },
  ]);
});

test('choosing the remote result sends nothing for that line', () => {
  expect(settleConflict({}, DAMAGE, 'remote')).toEqual([]);
});

test('a restored draft is not based on a server line that the user never saw', () => {
  const refusedSave = findRefusedSave([refusedWrite], 'sale-1');

  const changes = buildRestoredDrafts(
    refusedSave,
    [{ saleLine, savedLine: null, draft: null }],
    indexReturnLines(buildReturnCheck(DAMAGE)),
  );

  expect(Object.values(changes)).toMatchObject([
    { value: { line: { condition: 'ok' }, baseLine: null } },
  ]);
});
