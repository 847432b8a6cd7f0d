import { firmFieldsSchema } from '@kulis/domain';

import { convertFirmCells } from './firmCells';

function convertCells(cells) {
  const warnings = [];
  const input = convertFirmCells({ name: 'Ada Film', ...cells }, warning =>
    warnings.push(warning),
  );
  return { ...firmFieldsSchema.parse(input), warnings };
}

test.each([
  [1234567890, '1234567890'],
  [123456789, '0123456789'],
  [12345678, '0012345678'],
  [12345678901, '12345678901'],
  ['123 456 7890', '1234567890'],
  ['1.234.567.000', '1234567000'],
  ['1234567890.0', '1234567890'],
  ['TR 1234567890', '1234567890'],
])('the tax number %j becomes %j', (taxNo, expectedTaxNo) => {
  expect(convertCells({ taxNo })).toMatchObject({
    taxNo: expectedTaxNo,
    warnings: [],
  });
});

test.each(['DE123456789', '12-3456789'])(
  'the foreign tax number %s is kept with a warning',
  taxNo => {
    expect(convertCells({ taxNo })).toMatchObject({
      taxNo,
      warnings: [`taxNo "${taxNo}" does not have 10 or 11 digits`],
    });
  },
);

test.each(['1,23457E+09', 1234.5, -343])(
  'the damaged number %j is rejected',
  taxNo => {
    expect(() => convertCells({ taxNo })).toThrow('format the cell as text');
  },
);

test.each([
  { taxOffice: 'Şişli / 0123456789' },
  { taxNo: '0123456789 - Şişli' },
  { taxOffice: 'Şişli No: 0123456789' },
  { taxOffice: 'Şişli 012 345 67 89' },
])('the combined cell %j is split', cells => {
  expect(convertCells(cells)).toMatchObject({
    taxOffice: 'Şişli',
    taxNo: '0123456789',
  });
});

test.each([
  [5321234567, '05321234567'],
  [905321234567, '+905321234567'],
  [4440123, '4440123'],
  ['(212) 555 00 00 / 12', '(212) 555 00 00 / 12'],
])('the phone number %j becomes %j', (phone, expectedPhone) => {
  expect(convertCells({ phone }).phone).toBe(expectedPhone);
});

test.each([
  'mailto:ada@example.com',
  'Ada Film <ada@example.com>',
  'ada@example.com;',
  'ada@example.com.',
])('the email %j gives its address', email => {
  expect(convertCells({ email }).email).toBe('ada@example.com');
});

test('an email typed in Turkish capitals gets a plain I', () => {
  expect(convertCells({ email: 'İNFO@EXAMPLE.COM' }).email).toBe(
    'INFO@EXAMPLE.COM',
  );
});

test('a second email is left out with a warning', () => {
  expect(convertCells({ email: 'a@example.com; b@example.com' })).toMatchObject(
    {
      email: 'a@example.com',
      warnings: ['a firm has one email; left out b@example.com'],
    },
  );
});

test.each([
  ['Moda Cd. 5', 'Moda Cd. 5\nKadıköy İstanbul'],
  ['Moda Cd. 5 KADIKÖY/İSTANBUL', 'Moda Cd. 5 KADIKÖY/İSTANBUL'],
])(
  'the address %j ends with its district and city once',
  (billingAddress, expectedAddress) => {
    const firm = convertCells({
      billingAddress,
      district: 'Kadıköy',
      city: 'İstanbul',
    });

    expect(firm.billingAddress).toBe(expectedAddress);
  },
);
