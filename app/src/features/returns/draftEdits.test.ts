import {
  buildReturnCheck,
  buildSaleLine,
} from '@kulis/dev/testing/sales/saleFixtures';

import {
  buildCheckIn,
  buildCountCorrection,
  buildLineEdit,
  buildPhotoLink,
  buildUndo,
} from './draftEdits';
import { listChangedLines } from './lineStates';

const LINE_KEY = 'returnLine/sale-1/line-1';
const saleLine = buildSaleLine({ quantity: 2 });

function buildLine(fields = {}) {
  return buildReturnCheck(fields).lines[0];
}

const PARTLY_RETURNED = buildLine({
  returnedQty: 1,
  damagedQty: 1,
  condition: null,
  note: 'Torn',
});
const MISSING = { condition: 'missing', returnedQty: 0, missingQty: 2 };

test('checking in the rest of a line keeps its damage and note', () => {
  const changes = buildCheckIn({
    saleLine,
    savedLine: PARTLY_RETURNED,
    draft: null,
  });

  expect(changes[LINE_KEY].value.line).toMatchObject({
    condition: 'damaged',
    returnedQty: 2,
    damagedQty: 1,
    note: 'Torn',
  });
});

test('undoing a check-in restores the unsaved count before it', () => {
  const draft = { line: PARTLY_RETURNED, baseLine: null };
  const checkIn = buildCheckIn({ saleLine, savedLine: null, draft })[LINE_KEY]
    .value;

  const changes = buildUndo({ saleLine, savedLine: null, draft: checkIn });

  expect(changes).toEqual({ [LINE_KEY]: { value: draft, mediaKeys: [] } });
});

test('linking a photo that adds no unit keeps the counts', () => {
  const savedLine = buildLine({ returnedQty: 1, missingQty: 1 });

  const changes = buildPhotoLink(
    { saleLine, savedLine, draft: null },
    'photo-1',
    1,
  );

  expect(changes[LINE_KEY].value.line).toMatchObject({
    returnedQty: 1,
    missingQty: 1,
    photoKey: 'photo-1',
  });
});

test('linking a photo of one unit leaves the others of a missing line missing', () => {
  const changes = buildPhotoLink(
    { saleLine, savedLine: buildLine(MISSING), draft: null },
    'photo-1',
    1,
  );

  expect(changes[LINE_KEY].value.line).toMatchObject({
    condition: 'ok',
    returnedQty: 1,
    missingQty: 1,
  });
});

test('a replaced photo stays referenced while Undo can restore it', () => {
  const draft = { line: buildLine({ photoKey: 'photo-1' }), baseLine: null };

  const changes = buildPhotoLink(
    { saleLine, savedLine: null, draft },
    'photo-2',
    2,
  );

  expect(changes[LINE_KEY].mediaKeys).toEqual(['photo-2', 'photo-1']);
});

test('undoing the link of a second photo unlinks only that one', () => {
  const savedLine = { ...PARTLY_RETURNED, photoKey: 'photo-1' };
  const lineState = { saleLine, savedLine, draft: null };
  const draft = buildPhotoLink(lineState, 'photo-2', 1, ['photo-1'])[LINE_KEY]
    .value;

  expect(Object.keys(buildUndo({ ...lineState, draft }))).toEqual([
    LINE_KEY,
    'returnPhoto/sale-1/photo-2',
  ]);
});

test('lowering the count of a link to a missing line makes the rest missing again', () => {
  const lineState = { saleLine, savedLine: buildLine(MISSING), draft: null };
  const draft = buildPhotoLink(lineState, 'photo-1', 2)[LINE_KEY].value;

  const changes = buildCountCorrection({ ...lineState, draft }, 1);

  expect(changes[LINE_KEY].value.line).toMatchObject({
    returnedQty: 1,
    missingQty: 1,
  });
});

test('editing a line back to its saved result deletes its draft', () => {
  const savedLine = buildLine({ version: 4 });
  const draft = { line: buildLine(MISSING), baseLine: savedLine };

  expect(buildLineEdit({ saleLine, savedLine, draft }, buildLine())).toEqual({
    [LINE_KEY]: null,
  });
});

test('a second edit keeps the base of the first', () => {
  const draft = { line: buildLine(), baseLine: null };

  const changes = buildLineEdit(
    { saleLine, savedLine: PARTLY_RETURNED, draft },
    buildLine(MISSING),
  );

  expect(changes[LINE_KEY].value.baseLine).toBeNull();
});

test.each([
  ['was never saved', null, null, 0],
  ['was first saved by another user', null, buildLine(), 0],
  ['is unchanged', buildLine({ version: 3 }), buildLine({ version: 3 }), 3],
  [
    'was changed by another user',
    buildLine(),
    buildLine({ ...MISSING, version: 3 }),
    1,
  ],
  [
    'has the seen result under a later version',
    buildLine(),
    buildLine({ version: 2 }),
    2,
  ],
  [
    'has another result under the seen version',
    buildLine(),
    buildLine(MISSING),
    0,
  ],
])(
  'expectedVersion is that of the seen result when the line %s',
  (_title, baseLine, savedLine, expectedVersion) => {
    const draft = { line: PARTLY_RETURNED, baseLine };

    expect(listChangedLines([{ saleLine, savedLine, draft }])).toMatchObject([
      { expectedVersion },
    ]);
  },
);

test('a tick from before the loading list rose from 2 to 3 is sent with one unit still out', () => {
  const lineState = {
    saleLine: buildSaleLine({ quantity: 3 }),
    savedLine: null,
    draft: { line: buildLine(), baseLine: null },
  };

  expect(listChangedLines([lineState])).toMatchObject([
    { returnedQty: 2, condition: null, seenDispatchedQuantity: 3 },
  ]);
});

test('a tick of an item that was taken off the loading list is not sent', () => {
  const lineState = {
    saleLine: buildSaleLine({ quantity: 0 }),
    savedLine: null,
    draft: { line: buildLine(), baseLine: null },
  };

  expect(listChangedLines([lineState])).toEqual([]);
});
