import fc from 'fast-check';

import { LANGUAGES } from './language';
import { formatAmount, formatMoney } from './money';
import { parseTypedAmount } from './typedAmount';

describe.each(LANGUAGES)('in language %s', language => {
  test.each([
    ['150,50', '150.50'],
    ['150.50', '150.50'],
    ['1.250,50', '1250.50'],
    ['1,250.50', '1250.50'],
    ['₺ 1 250,5', '1250.50'],
    ['350 TL', '350.00'],
    ['350tl.', '350.00'],
    ['TRY 350', '350.00'],
    ['1.000.000', '1000000.00'],
    ['1,000,000', '1000000.00'],
    [',5', '0.50'],
    ['150,', '150.00'],
    ['0150', '150.00'],
    ['0', '0.00'],
    ['1\u202f250,50\u00a0₺', '1250.50'],
    ['\u200e150,50\r\n', '150.50'],
    ['\u2066150,50\u2069', '150.50'],
    ['150,50\ufe0d', '150.50'],
    ['\u061c150\u200c,50 TL\u001f', '150.50'],
    ['350,-', '350.00'],
    ['1.250,50.-TL', '1250.50'],
    ['#1.250,50# TL', '1250.50'],
    ['350 T.L.', '350.00'],
    ['350 lira', '350.00'],
    ['350 TÜRK LİRASI', '350.00'],
  ])('%j is read as %s', (text, amount) => {
    expect(parseTypedAmount(text, language)).toEqual({ isValid: true, amount });
  });

  test.each([
    ['', 'required'],
    [' ₺ ', 'required'],
    ['-5', 'negative_amount'],
    ['−₺5,00', 'negative_amount'],
    ['0.125', 'ambiguous_amount'],
    ['1250,500', 'ambiguous_amount'],
    [',', 'invalid_amount'],
    ['1e3', 'invalid_amount'],
    ['$150', 'invalid_amount'],
    ['(150)', 'invalid_amount'],
    ['150 50', 'invalid_amount'],
    ['1.250.50', 'invalid_amount'],
    ['1.250,500', 'invalid_amount'],
    ['12.34,50', 'invalid_amount'],
    ['–5', 'negative_amount'],
    ['-5,-', 'negative_amount'],
    ['150-', 'invalid_amount'],
    ['150,-50', 'invalid_amount'],
    ['100-150 TL', 'invalid_amount'],
    ['150,- USD', 'invalid_amount'],
    ['5 bin', 'invalid_amount'],
  ])('%j is rejected with %s', (text, errorCode) => {
    expect(parseTypedAmount(text, language)).toEqual({
      isValid: false,
      errorCode,
    });
  });
});

test.each([
  ['1.250', 'tr'],
  ['1,250', 'en'],
])('%s is 1250 in language %s', (text, language) => {
  expect(parseTypedAmount(text, language).amount).toBe('1250.00');
});

test.each([
  ['1.250', 'en'],
  ['1.250.-TL', 'en'],
  ['1,250', 'tr'],
])('%s is ambiguous in language %s', (text, language) => {
  expect(parseTypedAmount(text, language).errorCode).toBe('ambiguous_amount');
});

test.each([
  '1.250,-',
  '1.250.-TL',
  '1.250,-- TL',
  '1.250,– ₺',
  '₺1.250.-',
  '1.250-TL',
  '1.250 TL.-',
])('%s is 1250 in Turkish', text => {
  expect(parseTypedAmount(text, 'tr').amount).toBe('1250.00');
});

describe('properties', () => {
  const parameters = { seed: 1, numRuns: 2000 };
  const languageArbitrary = fc.constantFrom(...LANGUAGES);

  test('an amount formatted in either language is read back unchanged', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^(0|[1-9]\d{0,12})\.\d\d$/),
        fc.constantFrom(formatAmount, formatMoney),
        languageArbitrary,
        languageArbitrary,
        (amount, formatText, textLanguage, appLanguage) => {
          const text = formatText(amount, textLanguage);

          expect(parseTypedAmount(text, appLanguage).amount).toBe(amount);
        },
      ),
      parameters,
    );
  });

  test('three digits after a separator are read as thousands or rejected, never as decimals', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^\d{1,6}[.,]\d{3}$/),
        languageArbitrary,
        (text, language) => {
          const { amount, errorCode } = parseTypedAmount(text, language);

          expect([
            `${Number(text.replace(/\D/, ''))}.00`,
            'ambiguous_amount',
          ]).toContain(amount ?? errorCode);
        },
      ),
      parameters,
    );
  });

  test('an accepted amount keeps every non-zero digit that was typed', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[\d., ₺-]{1,10}$/),
        languageArbitrary,
        (text, language) => {
          const { isValid, amount } = parseTypedAmount(text, language);
          fc.pre(isValid);

          expect(amount.match(/[1-9]/g)).toEqual(text.match(/[1-9]/g));
        },
      ),
      parameters,
    );
  });
});
