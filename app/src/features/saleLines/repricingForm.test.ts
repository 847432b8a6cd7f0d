import { createRepricingSchema } from './repricingForm';

function parseRepricing(unitPrice, direction, percentage) {
  return createRepricingSchema([{ quantity: 1, unitPrice }]).safeParse({
    direction,
    percentage,
  });
}

test.each([
  ['lower', '15', '127.93'],
  ['lower', '%15', '127.93'],
  ['lower', ' 12,5 %', '131.69'],
  ['lower', '100', '0.00'],
  ['raise', '10', '165.55'],
])('to %s 150.50 by "%s" gives %s', (direction, percentage, expectedPrice) => {
  expect(parseRepricing('150.50', direction, percentage).data).toEqual([
    expectedPrice,
  ]);
});

test.each(['', '-15', '101', 'half'])(
  'the percentage "%s" is rejected',
  percentage => {
    expect(
      parseRepricing('150.50', 'lower', percentage).error.issues,
    ).toMatchObject([{ path: ['percentage'] }]);
  },
);

test('a rise above the highest unit price is rejected', () => {
  expect(parseRepricing('999999.00', 'raise', '1').error.issues).toMatchObject([
    { path: ['percentage'], message: 'unit_price_too_large' },
  ]);
});
