import { collectFieldErrors } from '@kulis/domain';
import {
  buildReturnCheck,
  buildSaleLine,
} from '@kulis/dev/testing/sales/saleFixtures';

import {
  appendPhrase,
  createReturnLineSchema,
  getReturnLineValues,
} from './returnLineForm';

const GLASSES = buildSaleLine({ quantity: 10 });
const schema = createReturnLineSchema(GLASSES);

function parseValues(values) {
  return schema.safeParse({
    ...getReturnLineValues(GLASSES, null),
    ...values,
  });
}

const VALID_CASES = [
  [{}, { condition: 'ok', returnedQty: 10, damagedQty: 0, missingQty: 0 }],
  [
    { returnedQty: 7, remainder: 'missing' },
    { condition: 'ok', missingQty: 3 },
  ],
  [
    { returnedQty: 7, remainder: 'outstanding' },
    { condition: null, missingQty: 0 },
  ],
  [
    { returnedQty: 0, remainder: 'missing' },
    { condition: 'missing', missingQty: 10 },
  ],
  [
    { returnedQty: 0, remainder: 'outstanding' },
    { condition: null, returnedQty: 0 },
  ],
  [
    { condition: 'outstanding', returnedQty: NaN },
    { condition: null, returnedQty: 0, missingQty: 0 },
  ],
  [{ remainder: 'outstanding' }, { condition: 'ok', returnedQty: 10 }],
  [
    { condition: 'missing', returnedQty: NaN },
    { returnedQty: 0, missingQty: 10 },
  ],
  [
    {
      condition: 'damaged',
      returnedQty: 6,
      damagedQty: 2,
      remainder: 'outstanding',
      note: ' Broken ',
    },
    { condition: null, returnedQty: 6, damagedQty: 2, note: 'Broken' },
  ],
];

test.each(VALID_CASES)('%j gives the line %j', (values, expectedLine) => {
  expect(parseValues(values).data).toMatchObject(expectedLine);
});

test.each(VALID_CASES)('%j is unchanged after reopening the form', values => {
  const line = parseValues(values).data;

  expect(schema.parse(getReturnLineValues(GLASSES, line))).toEqual(line);
});

test.each([
  [{ returnedQty: 11 }, { returnedQty: 'returned_exceeds_sent' }],
  [{ returnedQty: NaN }, { returnedQty: 'invalid' }],
  [{ returnedQty: 7 }, { remainder: 'required' }],
  [{ condition: 'damaged', note: ' \n' }, { note: 'damage_note_required' }],
  [
    { condition: 'damaged', damagedQty: 0 },
    { damagedQty: 'invalid_damaged_quantity' },
  ],
  [
    { condition: 'damaged', damagedQty: 11 },
    { damagedQty: 'invalid_damaged_quantity' },
  ],
  // A persisted draft stores NaN as null.
  [
    { condition: 'damaged', damagedQty: null, note: 'Broken' },
    { damagedQty: 'invalid' },
  ],
  [
    { condition: 'damaged', returnedQty: 0, remainder: 'missing' },
    { returnedQty: 'returned_required' },
  ],
])('%j is rejected with %j', (values, expectedErrors) => {
  expect(collectFieldErrors(parseValues(values).error)).toEqual(expectedErrors);
});

test('a note of 2,001 characters is rejected', () => {
  expect(
    collectFieldErrors(parseValues({ note: 'a'.repeat(2001) }).error),
  ).toEqual({ note: 'note_too_long' });
});

test.each([
  ['', 'Torn'],
  ['Stained', 'Stained, Torn'],
  ['Stained, ', 'Stained, Torn'],
])('appending a phrase to "%s" gives "%s"', (note, expectedNote) => {
  expect(appendPhrase(note, 'Torn')).toBe(expectedNote);
});

test('the photo in a form draft of release 1.0.0 replaces the saved one', () => {
  const [line] = buildReturnCheck({ photoKey: 'saved' }).lines;

  expect(
    getReturnLineValues(GLASSES, line, { photoKey: 'drafted' }).photoKeys,
  ).toEqual(['drafted']);
});
