import fc from 'fast-check';

import { foldSearchText, matchesSearch, splitSearchTerms } from './search';

test.each(['ışık', 'isik', 'Işık', 'film ISI', 'ﬁlm', '"ışık",', '', ' '])(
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

test.each([
  ['Kule A.Ş.', 'kule aş'],
  ['Kule A. Ş.', 'Kule A.Ş'],
  ['Kule San.Tic.A.Ş.', 'kule san tic aş'],
  ['Gün – Gece', 'Gün - Gece'],
  ['Gün—Gece', 'gün gece'],
  ['T-shirt', 'tshirt'],
  ['Ege’nin Yazı', 'egenin yazi'],
  ['H&M', 'h & m'],
  ['%100 Pamuk', '100% pamuk'],
])('%j and %j find each other', (left, right) => {
  expect(matchesSearch(left, right)).toBe(true);
  expect(matchesSearch(right, left)).toBe(true);
});

test('a symbol in a search must be in the text', () => {
  expect(matchesSearch('1001 Gece', '100%')).toBe(false);
});

test('every term of a text is a whole token of its search text', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[aŞİ1 .'’&%–-]{1,12}$/), text => {
      expect(foldSearchText(text).split(' ')).toEqual(
        expect.arrayContaining(splitSearchTerms(text)),
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
