import {
  buildReturnCheck,
  buildSale,
  buildSaleLine,
  TIMESTAMP,
} from '@kulis/dev/testing/sales/saleFixtures';

import { proposeExtensionAmount } from './extensionPrice';

const CHAIRS = buildSaleLine({ quantity: 10, unitPrice: '100.00' });

/** Ten chairs for ten days at ₺1,000. */
function buildRental(fields = {}) {
  return buildSale({
    status: 'OnRent',
    dispatchedAt: TIMESTAMP,
    deliveryDate: '2027-02-01',
    returnDueDate: '2027-02-11',
    lines: [CHAIRS],
    quoteTotal: '1000.00',
    approvedAmount: '1000.00',
    ...fields,
  });
}

test.each([
  ['at the list price', {}, '500.00'],
  ['at a discount', { approvedAmount: '850.00' }, '425.00'],
  [
    'with transport',
    {
      lines: [
        CHAIRS,
        buildSaleLine({
          id: 'line-2',
          quantity: 1,
          unitPrice: '600.00',
          isService: true,
        }),
      ],
      quoteTotal: '1600.00',
      approvedAmount: '1200.00',
    },
    '375.00',
  ],
  [
    'with four chairs back',
    { returnCheck: buildReturnCheck({ returnedQty: 4, condition: null }) },
    '300.00',
  ],
  [
    'with two chairs left behind',
    { lines: [{ ...CHAIRS, dispatchedQuantity: 8 }] },
    '400.00',
  ],
  [
    'agreed for four days and extended before',
    { originalDueDate: '2027-02-05' },
    '1250.00',
  ],
  ['agreed for three days', { deliveryDate: '2027-02-08' }, '1666.67'],
  ['agreed for a single day', { deliveryDate: '2027-02-11' }, '5000.00'],
  [
    'agreed as a lump sum',
    { lines: [{ ...CHAIRS, unitPrice: '0.00' }], quoteTotal: '0.00' },
    '500.00',
  ],
  ['that is cancelled', { status: 'Cancelled' }, '0.00'],
  ['that has not left', { status: 'Approved', dispatchedAt: null }, '0.00'],
  ['without a due date', { returnDueDate: null }, '0.00'],
  ['that is due later anyway', { returnDueDate: '2027-02-20' }, '0.00'],
])(
  'an extension to 16 February is priced for a rental %s',
  (_title, fields, expectedAmount) => {
    expect(proposeExtensionAmount([buildRental(fields)], '2027-02-16')).toBe(
      expectedAmount,
    );
  },
);

test('added items are priced by their own period', () => {
  const addedSale = buildRental({
    deliveryDate: '2027-02-06',
    approvedAmount: '200.00',
  });

  expect(proposeExtensionAmount([buildRental(), addedSale], '2027-02-16')).toBe(
    '700.00',
  );
});

test('added items without a line cost nothing', () => {
  const emptyDraft = buildRental({
    status: 'Draft',
    dispatchedAt: null,
    lines: [],
    quoteTotal: '0.00',
    approvedAmount: null,
  });

  expect(
    proposeExtensionAmount([buildRental(), emptyDraft], '2027-02-16'),
  ).toBe('500.00');
});

test('the share of the units is not rounded before it is multiplied by the days', () => {
  const rental = buildRental({
    deliveryDate: '2027-02-10',
    lines: [{ ...CHAIRS, quantity: 3, dispatchedQuantity: 1 }],
    quoteTotal: '300.00',
    approvedAmount: '100.00',
  });

  expect(proposeExtensionAmount([rental], '2027-02-17')).toBe('200.00');
});
