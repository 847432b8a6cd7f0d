import { parseSaleSearch } from './saleSearch';

test.each(['#3', ' # 3 ', '#003', '#3\u200c'])(
  'the search %j asks for sale 3 alone',
  search => {
    expect(parseSaleSearch(search)).toEqual({ saleNumber: 3 });
  },
);

test('a bare number is both a sale number and text', () => {
  expect(parseSaleSearch('3')).toEqual({ saleNumber: 3, substrings: [' 3'] });
});

test('a number beside a word is text', () => {
  expect(parseSaleSearch('Reklam #3')).toEqual({
    substrings: ['reklam', ' 3'],
  });
});

test('a number too large for a sale is text', () => {
  expect(parseSaleSearch('#5321234567')).toEqual({
    substrings: ['5321234567'],
  });
});

test('only a term under three letters must start a word', () => {
  expect(parseSaleSearch('son me').substrings).toEqual(['son', ' me']);
});
