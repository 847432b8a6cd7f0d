import { optionalIbanSchema } from './iban';

test.each([
  'IBAN TR33 0006 1005 1978 6457 8413 26',
  'İban No: tr33 0006 1005 1978 6457 8413 26.',
  'İş Bankası IBAN (TL): TR 33 0006 1005 1978 6457 8413 26',
  'TR33–0006–1005–1978–6457–8413–26',
  'TR33.0006.1005.1978.6457.8413.26',
  '\u061cTR33\u00a00006\u200c1005 1978 6457 8413 26\ufe0d\u001f',
])('%j is read as an IBAN', text => {
  expect(optionalIbanSchema.parse(text)).toBe('TR330006100519786457841326');
});

test.each([
  ['a wrong check digit', 'IBAN TR34 0006 1005 1978 6457 8413 26'],
  ['a label alone', 'IBAN:'],
  ['no country code', 'IBAN 33 0006 1005 1978 6457 8413 26'],
  [
    'trailing characters that satisfy the check digits',
    'TR33 0006 1005 1978 6457 8413 26 SY',
  ],
])('text with %s is rejected', (_description, text) => {
  expect(optionalIbanSchema.safeParse(text).error.issues).toMatchObject([
    { message: 'invalid_iban' },
  ]);
});

test('invisible text clears the IBAN', () => {
  expect(optionalIbanSchema.parse(' \u200c')).toBeNull();
});
