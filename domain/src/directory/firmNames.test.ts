import { findSimilarFirms, parseFirmName } from './firmNames';

function findSimilarNames(typedName, knownNames) {
  const candidates = knownNames.map(name => ({
    name,
    parsedName: parseFirmName(name),
  }));
  return findSimilarFirms(typedName, candidates).map(({ name }) => name);
}

test.each([
  'Isik Yapim A.S.',
  'IŞIK YAPIM AŞ',
  'ışık  yapım a. ş.',
  'Işık Yapım A Ş',
  'Işık Yapım Anonim Şirketi',
  'Işık Yapım Ltd. Şti.',
  'IŞIK YAPIM LTD.ŞTİ',
  'Işık Yapım San. ve Tic. A.Ş.',
  'Işık Yapım San.Tic.A.Ş.',
  'Işık Yapım Sanayi & Ticaret Limited Şirketi',
  'Işık-Yapım, Inc.',
  'IşıkYapım',
])('"%s" has the key of "Işık Yapım"', name => {
  expect(parseFirmName(name).key).toBe('isikyapim');
});

test.each([
  ['As Yapım', 'asyapim'],
  ['San Film A.Ş.', 'sanfilm'],
  ['As Ticaret', 'as'],
])('"%s" keeps a first word that looks like a legal form', (name, key) => {
  expect(parseFirmName(name).key).toBe(key);
});

test.each([
  'Isik Yapim A.S.',
  'Işık Yapım A',
  'Işık Film Yapım Prodüksiyon Ltd. Şti.',
  'Işık A.Ş.',
  'Isik Yapm',
  'Isik Yappim',
  'Isik Yapum',
  'Isik Ypaim',
])('typing "%s" proposes "Işık Yapım"', typedName => {
  expect(findSimilarNames(typedName, ['Ada Yapım', 'Işık Yapım'])).toEqual([
    'Işık Yapım',
  ]);
});

test.each(['Ak Yapım', 'Işık Reklam A.Ş.', 'Yapım', 'A.Ş.', ' '])(
  'typing "%s" proposes no firm',
  typedName => {
    expect(
      findSimilarNames(typedName, ['Ay Yapım', 'Işık Yapım A.Ş.']),
    ).toEqual([]);
  },
);

test('another spelling is proposed before a longer name', () => {
  expect(
    findSimilarNames('Isik Yapim', ['Işık Film Yapım', 'Işık Yapım Ltd.']),
  ).toEqual(['Işık Yapım Ltd.', 'Işık Film Yapım']);
});
