import {
  isReturnCheckComplete,
  isReturnConflict,
  mergeReturnLine,
  resolveReturnLine,
  validateReturnLine,
} from './returnRules';

const SENT_QUANTITY = 10;

/** Builds the first version of a line that is fully back and ok, unless input says otherwise. */
function buildLine(input = {}) {
  return resolveReturnLine(
    {
      saleLineId: 'glasses',
      condition: 'ok',
      returnedQty: SENT_QUANTITY,
      expectedVersion: 0,
      ...input,
    },
    SENT_QUANTITY,
  );
}

describe('resolveReturnLine', () => {
  test('units that did not come back are missing once the line has a condition', () => {
    expect(
      buildLine({ condition: 'damaged', returnedQty: 9, damagedQty: 2 })
        .missingQty,
    ).toBe(1);
  });

  test('nothing is missing while the rest is still out', () => {
    expect(buildLine({ condition: null, returnedQty: 4 }).missingQty).toBe(0);
  });

  test('condition missing forces the returned and damaged quantities to 0', () => {
    expect(
      buildLine({ condition: 'missing', returnedQty: 3, damagedQty: 1 }),
    ).toMatchObject({ returnedQty: 0, damagedQty: 0, missingQty: 10 });
  });

  test('condition damaged defaults to all returned units', () => {
    expect(buildLine({ condition: 'damaged', returnedQty: 3 }).damagedQty).toBe(
      3,
    );
  });
});

test.each([
  [{}, {}],
  [{ condition: null, returnedQty: 0 }, {}],
  [{ condition: 'damaged', note: 'Chipped' }, {}],
  [{ returnedQty: 11 }, { returnedQty: 'returned_exceeds_sent' }],
  [{ returnedQty: 0 }, { returnedQty: 'returned_required' }],
  [
    { condition: 'damaged', returnedQty: 0 },
    { returnedQty: 'returned_required' },
  ],
  [{ damagedQty: 1 }, { damagedQty: 'invalid_damaged_quantity' }],
  [
    { condition: 'damaged', damagedQty: 0 },
    { damagedQty: 'invalid_damaged_quantity' },
  ],
  [
    { condition: 'damaged', returnedQty: 2, damagedQty: 3 },
    { damagedQty: 'invalid_damaged_quantity' },
  ],
  [{ condition: 'damaged', note: ' ' }, { note: 'damage_note_required' }],
  [
    { condition: null, returnedQty: 4, damagedQty: 1 },
    { note: 'damage_note_required' },
  ],
])('the line %j has the errors %j', (input, expectedErrors) => {
  expect(validateReturnLine(buildLine(input), SENT_QUANTITY)).toEqual(
    expectedErrors,
  );
});

test.each([
  [{}, {}, false],
  [{ expectedVersion: 1 }, { condition: 'missing' }, false],
  [{}, { condition: 'missing' }, true],
  [{ condition: 'missing' }, {}, true],
  [{ returnedQty: 9 }, {}, true],
  [
    { condition: null, returnedQty: 4 },
    { condition: null, returnedQty: 4 },
    true,
  ],
])('saving %j over %j is a conflict: %s', (incoming, stored, isConflict) => {
  expect(isReturnConflict(buildLine(incoming), buildLine(stored))).toBe(
    isConflict,
  );
});

describe('a result that was counted before the loading list changed to 10', () => {
  test.each([
    [
      'all 12 back',
      { seenDispatchedQuantity: 12, returnedQty: 12 },
      { condition: 'ok', returnedQty: 10, missingQty: 0 },
    ],
    [
      '10 of 12 back and 2 missing',
      { seenDispatchedQuantity: 12 },
      { condition: 'ok', returnedQty: 10, missingQty: 0 },
    ],
    [
      '9 of 12 back and 3 missing',
      { seenDispatchedQuantity: 12, returnedQty: 9 },
      { condition: 'ok', returnedQty: 9, missingQty: 1 },
    ],
    [
      'all 12 missing',
      { seenDispatchedQuantity: 12, condition: 'missing' },
      { condition: 'missing', returnedQty: 0, missingQty: 10 },
    ],
    [
      '10 of 12 back, 1 of them damaged, and 2 still out',
      { seenDispatchedQuantity: 12, condition: null, damagedQty: 1 },
      { condition: 'damaged', returnedQty: 10, damagedQty: 1 },
    ],
    [
      'all 8 back',
      { seenDispatchedQuantity: 8, returnedQty: 8 },
      { condition: null, returnedQty: 8, missingQty: 0 },
    ],
  ])('is restated from %s', (_title, input, expectedLine) => {
    expect(buildLine(input)).toMatchObject(expectedLine);
  });

  test('is invalid with 12 damaged units', () => {
    const line = buildLine({
      seenDispatchedQuantity: 12,
      returnedQty: 12,
      condition: 'damaged',
      note: 'Wet',
    });

    expect(validateReturnLine(line, SENT_QUANTITY)).toEqual({
      returnedQty: 'returned_exceeds_sent',
    });
  });
});

describe('mergeReturnLine', () => {
  const storedLine = buildLine({ note: 'In box 4', photoKey: 'photo' });

  test('a stale line keeps the stored note and photo', () => {
    expect(mergeReturnLine(buildLine(), storedLine)).toMatchObject({
      note: 'In box 4',
      photoKey: 'photo',
      version: 2,
    });
  });

  test('a current line can clear the note and photo', () => {
    expect(
      mergeReturnLine(buildLine({ expectedVersion: 1 }), storedLine),
    ).toMatchObject({ note: null, photoKey: null, version: 2 });
  });
});

test.each([
  [['ok', 'missing'], true],
  [['ok', null], false],
  [['ok'], false],
])(
  'a check of two lines with the conditions %j is complete: %s',
  (conditions, isComplete) => {
    const lines = conditions.map(condition => buildLine({ condition }));

    expect(isReturnCheckComplete(lines, 2)).toBe(isComplete);
  },
);
