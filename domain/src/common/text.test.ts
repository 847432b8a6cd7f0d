import { compareNames, foldName, normalizeName, normalizeNote } from './text';

test.each([
  [' Işık \t Film\n', 'Işık Film'],
  ['Işık\u00a0Film', 'Işık Film'],
  ['S\u0327amdan', 'Şamdan'],
  ['\ufeffŞam\u00addan\u200b', 'Şamdan'],
  ['\u2068Şamdan\u2069', 'Şamdan'],
  ['Vazo\u001f', 'Vazo'],
  ['Va\u0002zo\u0000\u007f', 'Vazo'],
  ['Vazo\u000bMavi\u0007Cam', 'Vazo Mavi Cam'],
  ['T\u001eshirt', 'T-shirt'],
])('the name %j is normalised to %j', (text, expectedName) => {
  expect(normalizeName(text)).toBe(expectedName);
});

test.each([
  ['IŞIK FİLM', 'işik film'],
  ['ışık  film ', 'işik film'],
  ['NETFLIX', 'netflix'],
  ['IREM ', 'irem'],
  ['İrem', 'irem'],
  ['I\u0307rem', 'irem'],
  ['i\u0307rem', 'irem'],
  ['Ege’nin', "ege'nin"],
  ['Ege´nin', "ege'nin"],
  ['INV–8', 'inv-8'],
])('the uniqueness key of %j is %j', (name, expectedKey) => {
  expect(foldName(name)).toBe(expectedKey);
});

test('names that differ in a diacritic have different uniqueness keys', () => {
  expect(foldName('Açı Film')).not.toBe(foldName('Acı Film'));
});

test.each(['\u000b', '\u000c', '\u0085', '\u2028', '\u2029', '\r', '\r\n'])(
  '%j in a note is a line break',
  lineBreak => {
    expect(normalizeNote(`Deneme Sok. 5${lineBreak}Beykoz`)).toBe(
      'Deneme Sok. 5\nBeykoz',
    );
  },
);

describe.each([
  'fe0d',
  '200c',
  '200d',
  '061c',
  '034f',
  '2063',
  '3164',
  'e0001',
  'e0067',
  'e0100',
])('the invisible character U+%s', codePoint => {
  const character = String.fromCodePoint(parseInt(codePoint, 16));

  test('is removed from a Latin name', () => {
    expect(
      normalizeName(`${character} Ma${character}vi Yapım${character}`),
    ).toBe('Mavi Yapım');
  });

  test('is not part of the uniqueness key of an Arabic name', () => {
    expect(foldName(`النور${character}`)).toBe('النور');
  });
});

test.each([
  ['a Persian word', 'می\u200cخواهم'],
  ['a Devanagari half form', 'क्\u200dष'],
  ['a joined emoji with a skin tone', '👩🏽\u200d🎨'],
  ['an emoji with a variation selector', '❤\ufe0f\u200d🔥'],
  ['a keycap', '1\ufe0f\u20e3'],
  [
    'a regional flag',
    '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
  ],
])('%s keeps its invisible characters', (_description, text) => {
  expect(normalizeName(text)).toBe(text);
});

test('names sort in Turkish order', () => {
  const names = ['Zil', 'İğne', 'Şal', 'Çanta', 'Işık', 'Süs', 'cüppe'];

  expect(names.sort(compareNames)).toEqual([
    'cüppe',
    'Çanta',
    'Işık',
    'İğne',
    'Süs',
    'Şal',
    'Zil',
  ]);
});
