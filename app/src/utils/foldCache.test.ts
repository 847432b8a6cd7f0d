import fc from 'fast-check';

import { foldName, foldSearchText } from '@kulis/domain';

import {
  getCombinedSearchText,
  getFoldedName,
  getSearchText,
} from './foldCache';

const CHARACTERS = fc.constantFrom(..."aAŞİı1  ..-’'&™🎭\u0301");

function listTokens(searchText) {
  return [...new Set(searchText.split(' ').filter(Boolean))].sort();
}

test.each(['Işık A. Ş.', 'Işık A.\u200b Ş.'])(
  'the spaced initials of %j keep their joined spelling',
  text => {
    expect(getSearchText(text)).toBe('isik a . s as');
  },
);

test('the search text has the tokens of foldSearchText', () => {
  fc.assert(
    fc.property(fc.string({ unit: CHARACTERS }), text => {
      expect(listTokens(getSearchText(text))).toEqual(
        listTokens(foldSearchText(text)),
      );
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('the combined search text folds every Turkish letter', () => {
  expect(getCombinedSearchText(['ÇĞIİÖŞÜ', 'çğıiöşü 2'])).toBe(
    'cgiiosu cgiiosu 2',
  );
});

test('the combined search text has the tokens of foldSearchText for each text', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: CHARACTERS })), texts => {
      expect(listTokens(getCombinedSearchText(texts))).toEqual(
        listTokens(texts.map(foldSearchText).join(' ')),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('the folded name equals that of foldName', () => {
  fc.assert(
    fc.property(fc.string({ unit: CHARACTERS }), name => {
      expect(getFoldedName(name)).toBe(foldName(name));
    }),
    { seed: 1, numRuns: 5000 },
  );
});
