import { collectFieldErrors } from './fieldErrors';
import {
  createTypedAmountSchema,
  dateSchema,
  idSchema,
  monthSchema,
  nameSchema,
  optionalNameSchema,
  optionalNoteSchema,
  positiveAmountSchema,
  quantitySchema,
  unitPriceSchema,
} from './fields';

const SCHEMAS = {
  name: nameSchema,
  'optional name': optionalNameSchema,
  note: optionalNoteSchema,
  quantity: quantitySchema,
  'unit price': unitPriceSchema,
  'typed unit price': createTypedAmountSchema('tr').pipe(unitPriceSchema),
  amount: positiveAmountSchema,
  date: dateSchema,
  month: monthSchema,
  id: idSchema,
};

function getErrorCode(fieldType, input) {
  const { error } = SCHEMAS[fieldType].safeParse(input);
  return error && collectFieldErrors(error).body;
}

test.each([
  ['name', ' Oil \n lamp ', 'Oil lamp'],
  ['optional name', '  ', null],
  ['note', ' Gate 2\r\nFloor 1 ', 'Gate 2\nFloor 1'],
  ['note', '\n', null],
  ['note', '\u200c\u000b', null],
  ['note', 'Deneme Sok. 5\u000bBeykoz', 'Deneme Sok. 5\nBeykoz'],
  ['quantity', 1, 1],
  ['quantity', 999, 999],
  ['unit price', '0', '0.00'],
  ['unit price', '1.005', '1.01'],
  ['unit price', '1000000', '1000000.00'],
  ['typed unit price', '1.250', '1250.00'],
  ['amount', '0.005', '0.01'],
  ['amount', '9999999999999.99', '9999999999999.99'],
  ['date', '2028-02-29', '2028-02-29'],
  ['month', '2027-12', '2027-12'],
  [
    'id',
    '3F2504E0-4F89-41D3-9A0C-0305E82C3301',
    '3f2504e0-4f89-41d3-9a0c-0305e82c3301',
  ],
])('the %s %j is parsed as %j', (fieldType, input, expectedValue) => {
  expect(SCHEMAS[fieldType].parse(input)).toBe(expectedValue);
});

test.each([
  ['name', undefined, 'required'],
  ['name', ' \u200b ', 'required'],
  ['name', '\u200c', 'required'],
  ['name', '\u200d\ufe0f \u061c', 'required'],
  ['name', '\u3164\u200c', 'required'],
  ['name', '\u2800\ufffc\u001f', 'required'],
  ['name', 5, 'invalid'],
  ['name', 'a\ud83c', 'invalid_characters'],
  ['note', 'a\ud83c', 'invalid_characters'],
  ['quantity', undefined, 'required'],
  ['quantity', 0, 'invalid_quantity'],
  ['quantity', 1000, 'invalid_quantity'],
  ['quantity', 1.5, 'invalid_quantity'],
  ['quantity', '2', 'invalid_quantity'],
  ['unit price', '', 'required'],
  ['unit price', 1.5, 'invalid_amount'],
  ['unit price', '150,50', 'invalid_amount'],
  ['unit price', 'NaN', 'invalid_amount'],
  ['unit price', '1e3', 'invalid_amount'],
  ['unit price', '-0.01', 'negative_amount'],
  ['unit price', '1000000.005', 'unit_price_too_large'],
  ['typed unit price', '1,250', 'ambiguous_amount'],
  ['typed unit price', '1.000.001', 'unit_price_too_large'],
  ['amount', '0.004', 'amount_not_positive'],
  ['amount', '9999999999999.995', 'amount_too_large'],
  ['date', '', 'required'],
  ['date', '2027-02-29', 'invalid_date'],
  ['date', '01.02.2027', 'invalid_date'],
  ['date', '2027-02-01T00:30:00+03:00', 'invalid_date'],
  ['date', '0027-02-01', 'invalid_date'],
  ['date', '2100-01-01', 'invalid_date'],
  ['month', '2027-13', 'invalid_month'],
  ['id', '1', 'invalid'],
])('the %s %j is rejected with %s', (fieldType, input, expectedCode) => {
  expect(getErrorCode(fieldType, input)).toBe(expectedCode);
});

describe.each(['a', '🎭', 's\u0327'])('with the character %j', character => {
  test.each([
    ['name', 120, 'name_too_long'],
    ['note', 2000, 'note_too_long'],
  ])(
    'a %s is limited to %i characters',
    (fieldType, maxLength, expectedCode) => {
      expect(
        getErrorCode(fieldType, character.repeat(maxLength)),
      ).toBeUndefined();
      expect(getErrorCode(fieldType, character.repeat(maxLength + 1))).toBe(
        expectedCode,
      );
    },
  );
});
