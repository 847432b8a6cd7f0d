import fc from 'fast-check';

import {
  calculateQuoteTotal,
  calculateVat,
  compareMoney,
  formatMoney,
  roundMoney,
  subtractMoney,
} from './money';

function convertKurusToMoney(kurus) {
  return `${kurus / 100n}.${String(kurus % 100n).padStart(2, '0')}`;
}

test.each([
  [[], '0.00'],
  [[{ quantity: 3, unitPrice: '19.99' }], '59.97'],
  [
    [
      { quantity: 2, unitPrice: '150.50' },
      { quantity: 1, unitPrice: '99.99' },
    ],
    '400.99',
  ],
])('the lines %j total %s', (lines, expectedTotal) => {
  expect(calculateQuoteTotal(lines)).toBe(expectedTotal);
});

test('the total of 2,000 lines near the limits is exact', () => {
  const lines = Array(2000).fill({ quantity: 999, unitPrice: '999999.99' });

  expect(calculateQuoteTotal(lines)).toBe('1997999980020.00');
});

test('any total equals the sum calculated in integer kuruş', () => {
  const lineArbitrary = fc.record({
    quantity: fc.integer({ min: 1, max: 999 }),
    kurus: fc.bigInt({ min: 0n, max: 100_000_000n }),
  });

  fc.assert(
    fc.property(fc.array(lineArbitrary, { size: 'medium' }), lines => {
      const totalKurus = lines.reduce(
        (sum, line) => sum + BigInt(line.quantity) * line.kurus,
        0n,
      );
      const pricedLines = lines.map(({ quantity, kurus }) => ({
        quantity,
        unitPrice: convertKurusToMoney(kurus),
      }));

      expect(calculateQuoteTotal(pricedLines)).toBe(
        convertKurusToMoney(totalKurus),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['1.005', '1.01'],
  ['2.665', '2.67'],
  ['1.00499999999999999999', '1.00'],
  ['350', '350.00'],
])('%s rounds half-up to %s', (value, expectedAmount) => {
  expect(roundMoney(value)).toBe(expectedAmount);
});

test.each([
  ['0.30', '0.10', '0.20'],
  ['350.00', '400.99', '-50.99'],
  ['5.00', '5.00', '0.00'],
])('%s minus %s is %s', (minuend, subtrahend, expectedAmount) => {
  expect(subtractMoney(minuend, subtrahend)).toBe(expectedAmount);
});

test('amounts are compared as numbers', () => {
  expect(compareMoney('9.00', '10.00')).toBe(-1);
});

test.each([
  ['400.99', '20.00', '80.20', '481.19'],
  ['0.05', '10.00', '0.01', '0.06'],
  ['100.00', '0.00', '0.00', '100.00'],
])(
  '%s at %s percent has VAT %s and totals %s',
  (netTotal, vatRate, vatAmount, grandTotal) => {
    expect(calculateVat(netTotal, vatRate)).toEqual({ vatAmount, grandTotal });
  },
);

test.each([
  ['400.99', 'en', '₺400.99'],
  ['1250.50', 'en', '₺1,250.50'],
  ['1250.50', 'tr', '₺1.250,50'],
  ['-125000.00', 'tr', '−₺125.000,00'],
  ['9999999999999999.99', 'en', '₺9,999,999,999,999,999.99'],
])('%s is formatted in %s as %s', (amount, language, expectedText) => {
  expect(formatMoney(amount, language)).toBe(expectedText);
});
