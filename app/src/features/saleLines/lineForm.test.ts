import {
  createLineFormSchema,
  EMPTY_LINE_VALUES,
  getLineValues,
} from './lineForm';

function parsePrice(unitPrice, language) {
  return createLineFormSchema(language).safeParse({
    ...EMPTY_LINE_VALUES,
    itemName: 'Oil lamp',
    unitPrice,
  });
}

describe.each(['en', 'tr'])('in %s', language => {
  test.each([
    ['150,50', '150.50'],
    ['150.50', '150.50'],
    ['1.250,50', '1250.50'],
    ['1,250.50', '1250.50'],
    ['₺ 1 250,5', '1250.50'],
    ['350 TL', '350.00'],
    [' ', '0.00'],
  ])(
    'the typed price "%s" is still %s after reopening',
    (typedText, expectedPrice) => {
      const reopenedValues = getLineValues(
        parsePrice(typedText, language).data,
        language,
      );

      expect(
        parsePrice(reopenedValues.unitPrice, language).data.unitPrice,
      ).toBe(expectedPrice);
    },
  );
});

test('a price above 1,000,000 is rejected', () => {
  expect(parsePrice('1000000.01', 'en').error.issues).toMatchObject([
    { message: 'unit_price_too_large' },
  ]);
});

test('an unpriced line opens with a blank price', () => {
  const line = { ...EMPTY_LINE_VALUES, unitPrice: '0.00' };

  expect(getLineValues(line, 'en').unitPrice).toBe('');
});

test.each([
  ['4.000,-', '4000.00'],
  [' ', null],
])(
  'the typed replacement value "%s" is saved as %s',
  (replacementValue, expectedValue) => {
    const values = {
      ...EMPTY_LINE_VALUES,
      itemName: 'Kaftan',
      replacementValue,
    };

    expect(createLineFormSchema('tr').parse(values).replacementValue).toBe(
      expectedValue,
    );
  },
);
