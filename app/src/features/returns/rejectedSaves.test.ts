import { indexReturnLines } from '@kulis/domain';
import {
  buildReturnCheck,
  buildSaleLine,
} from '@kulis/dev/testing/sales/saleFixtures';
import { buildPendingWrite } from '@kulis/dev/testing/sync/writeFactories';

import {
  applyConflictChoices,
  buildRestoredDrafts,
  findRejectedSave,
  listConflicts,
} from './rejectedSaves';

const saleLine = buildSaleLine({ quantity: 2 });
const DAMAGE = { condition: 'damaged', damagedQty: 1, note: 'Torn' };
const rejectedWrite = buildPendingWrite(buildSave(), 'not_dispatched');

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

function resolveConflict(localFields, remoteFields, side) {
  const failure = {
    code: 'return_conflict',
    conflictingLines: buildReturnCheck(remoteFields).lines,
  };
  const rejectedSave = findRejectedSave(
    [{ ...buildPendingWrite(buildSave(localFields)), failure }],
    'sale-1',
  );
  return applyConflictChoices(
    rejectedSave,
    listConflicts(rejectedSave, [saleLine]),
    { 'line-1': side },
  );
}

test('a later save of a line replaces its values and keeps the first expectedVersion', () => {
  const laterWrite = buildPendingWrite(
    buildSave({ ...DAMAGE, expectedVersion: 1 }),
  );

  const rejectedSave = findRejectedSave([rejectedWrite, laterWrite], 'sale-1');

  expect(rejectedSave.writeIds).toEqual([rejectedWrite.id, laterWrite.id]);
  expect([...rejectedSave.lines.values()]).toMatchObject([
    { note: 'Torn', expectedVersion: 0 },
  ]);
});

test('choosing the local result keeps the only photo, which is the remote one', () => {
  expect(
    resolveConflict({}, { ...DAMAGE, photoKey: 'photo-1' }, 'local'),
  ).toMatchObject([
    { condition: 'ok', photoKey: 'photo-1', expectedVersion: 1 },
  ]);
});

test('choosing the remote result keeps the only photo, which is the local one', () => {
  expect(
    resolveConflict({ photoKey: 'photo-1' }, DAMAGE, 'remote'),
  ).toMatchObject([
    { condition: 'damaged', photoKey: 'photo-1', expectedVersion: 1 },
  ]);
});

test.each([
  [
    'local',
    { photoKey: 'local-1', additionalPhotoKeys: ['local-2', 'remote-1'] },
  ],
  [
    'remote',
    { photoKey: 'remote-1', additionalPhotoKeys: ['local-1', 'local-2'] },
  ],
])(
  'choosing the %s result keeps the photos of both sides',
  (side, expectedPhotos) => {
    expect(
      resolveConflict(
        { photoKey: 'local-1', additionalPhotoKeys: ['local-2'] },
        { ...DAMAGE, photoKey: 'remote-1' },
        side,
      ),
    ).toMatchObject([expectedPhotos]);
  },
);

test('choosing the remote result sends nothing for that line', () => {
  expect(resolveConflict({}, DAMAGE, 'remote')).toEqual([]);
});

test('a restored draft is not based on a server line that the user never saw', () => {
  const rejectedSave = findRejectedSave([rejectedWrite], 'sale-1');

  const changes = buildRestoredDrafts(
    rejectedSave,
    [{ saleLine, savedLine: null, draft: null }],
    indexReturnLines(buildReturnCheck(DAMAGE)),
  );

  expect(Object.values(changes)).toMatchObject([
    { value: { line: { condition: 'ok' }, baseLine: null } },
  ]);
});

test('a recount that was queued without its base line has no sum', () => {
  const save = buildSave({
    returnedQty: 4,
    condition: null,
    expectedVersion: 1,
  });
  const failure = {
    code: 'return_conflict',
    conflictingLines: buildReturnCheck({ returnedQty: 5, condition: null })
      .lines,
  };
  const rejectedSave = findRejectedSave(
    [{ ...buildPendingWrite(save), failure }],
    'sale-1',
  );

  expect(
    listConflicts(rejectedSave, [buildSaleLine({ quantity: 10 })]),
  ).toMatchObject([{ sum: null }]);
});
