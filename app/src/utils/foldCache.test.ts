import fc from 'fast-check';

import { foldSearchText } from '@kulis/domain';

import { getSearchText } from './foldCache';

function listTokens(searchText) {
  return [...new Set(searchText.split(' ').filter(Boolean))].sort();
}

test('initials that are separated by a space keep their joined spelling', () => {
  expect(getSearchText('Işık A. Ş.')).toBe('isik a . s as');
});

test('the search text has the tokens of foldSearchText', () => {
  const characters = fc.constantFrom(..."aAŞİı1  ..-’'&™🎭\u0301");

  fc.assert(
    fc.property(fc.string({ unit: characters }), text => {
      expect(listTokens(getSearchText(text))).toEqual(
        listTokens(foldSearchText(text)),
      );
    }),
    { seed: 1, numRuns: 5000 },
  );
});
