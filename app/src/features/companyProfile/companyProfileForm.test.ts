import {
  companyProfileFormSchema,
  formatTypedIban,
  getCompanyProfileValues,
} from './companyProfileForm';

const { vatRate, quoteValidityDays } = companyProfileFormSchema.shape;

test.each([
  ['20', '20.00'],
  ['%20', '20.00'],
  ['20 %', '20.00'],
  [' % 20 ', '20.00'],
  ['18,5', '18.50'],
  ['18.5', '18.50'],
  ['0', '0.00'],
  [' ', null],
])('the typed VAT rate "%s" is %s', (text, expectedRate) => {
  expect(vatRate.parse(text)).toBe(expectedRate);
});

test.each(['101', '-1', '1.250', '2 0', 'KDV', '20 TL'])(
  'the typed VAT rate "%s" is rejected',
  text => {
    expect(vatRate.safeParse(text).error.issues[0].message).toBe(
      'invalid_vat_rate',
    );
  },
);

test.each(['0', '366', '1,5', 'week'])(
  'the typed validity "%s" is rejected',
  text => {
    expect(quoteValidityDays.safeParse(text).error.issues[0].message).toBe(
      'invalid_validity_days',
    );
  },
);

test('a valid IBAN is regrouped in fours', () => {
  expect(formatTypedIban('tr3300 061005197864578413 26')).toBe(
    'TR33 0006 1005 1978 6457 8413 26',
  );
});

test.each(['en', 'tr'])(
  'a profile is unchanged after opening and saving it in %s',
  language => {
    const profile = {
      legalName: 'Kulis Ltd.',
      logoKey: null,
      address: null,
      phone: null,
      taxOffice: null,
      taxNo: null,
      iban: 'TR330006100519786457841326',
      quoteValidityDays: 15,
      terms: null,
      vatRate: '18.50',
      paymentTermDays: 0,
    };

    const values = getCompanyProfileValues(profile, language);

    expect(companyProfileFormSchema.parse(values)).toEqual(profile);
  },
);
