import { collectFieldErrors } from '@kulis/domain';

import { createPricingSchema, getPricingValues } from './pricingForm';

function parseValues(values) {
  return createPricingSchema('39950.00', 'tr').safeParse({
    discountPercentage: '',
    offeredAmount: '',
    depositAmount: '',
    depositReturnedDate: null,
    ...values,
  });
}

test.each([
  ['15', '33957.50'],
  ['%15', '33957.50'],
  [' 15 % ', '33957.50'],
  ['-15%', '33957.50'],
  ['12,5', '34956.25'],
  ['12.5', '34956.25'],
  ['0', null],
])(
  'a discount of "%s" gives the offer %s',
  (discountPercentage, expectedAmount) => {
    expect(parseValues({ discountPercentage }).data.offeredAmount).toBe(
      expectedAmount,
    );
  },
);

test.each(['100', '150', '5.000', '10-15', 'on'])(
  'a discount of "%s" is rejected',
  discountPercentage => {
    expect(
      collectFieldErrors(parseValues({ discountPercentage }).error),
    ).toEqual({
      discountPercentage: 'invalid_discount',
    });
  },
);

test.each([
  ['34.000,-', '34000.00'],
  ['39.950 TL', null],
  [' ', null],
])('an amount of "%s" gives the offer %s', (offeredAmount, expectedAmount) => {
  expect(parseValues({ offeredAmount }).data.offeredAmount).toBe(
    expectedAmount,
  );
});

test('a deposit of 0 removes the deposit and its date', () => {
  expect(
    parseValues({ depositAmount: '0', depositReturnedDate: '2027-02-05' }).data,
  ).toMatchObject({
    depositAmount: null,
    depositReturnedDate: null,
  });
});

test.each([
  ['39950.00', { discountPercentage: null, offeredAmount: '34.000,00' }],
  ['30000.00', { discountPercentage: '14,89', offeredAmount: '' }],
])(
  'at a total of %s an offer made for 39950.00 fills in %j',
  (quoteTotal, expectedValues) => {
    const lastOffer = { offeredAmount: '34000.00', quoteTotal: '39950.00' };

    expect(getPricingValues({ quoteTotal, lastOffer }, 'tr')).toMatchObject(
      expectedValues,
    );
  },
);
