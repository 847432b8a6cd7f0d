import fc from 'fast-check';

import { foldName, foldSearchText } from '@kulis/domain';

import { getFoldedName, getSearchText } from './foldCache';

const CHARACTERS = fc.constantFrom(..."aAŞİı1  ..-’'&™🎭\u0301");

function listTokens(searchText) {
  return [...new Set(searchText.split(' ').filter(Boolean))].sort();
}

test('initials that are separated by a space keep their joined spelling', () => {
  expect(getSearchText('Işık A. Ş.')).toBe('isik a . s as');
});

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

test('the folded name equals that of foldName', () => {
  fc.assert(
    fc.property(fc.string({ unit: CHARACTERS }), name => {
      expect(getFoldedName(name)).toBe(foldName(name));
    }),
    { seed: 1, numRuns: 5000 },
  );
});
