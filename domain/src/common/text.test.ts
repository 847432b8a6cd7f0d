import { compareNames, foldName, matchesSearch, normalizeName } from './text';

test.each([
  [' Işık \t Film\n', 'Işık Film'],
  ['Işık\u00a0Film', 'Işık Film'],
  ['S\u0327amdan', 'Şamdan'],
  ['\ufeffŞam\u00addan\u200b', 'Şamdan'],
  ['\u2068Şamdan\u2069', 'Şamdan'],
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
])('the uniqueness key of %j is %j', (name, expectedKey) => {
  expect(foldName(name)).toBe(expectedKey);
});

test('names that differ in a diacritic have different uniqueness keys', () => {
  expect(foldName('Açı Film')).not.toBe(foldName('Acı Film'));
});

test.each(['ışık', 'isik', 'Işık', 'film ISI', '', ' '])(
  'the search %j matches IŞIK FİLM',
  search => {
    expect(matchesSearch('IŞIK FİLM', search)).toBe(true);
  },
);

test.each(['ışık yapım', '%', '_', '.'])(
  'the search %j does not match IŞIK FİLM',
  search => {
    expect(matchesSearch('IŞIK FİLM', search)).toBe(false);
  },
);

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
