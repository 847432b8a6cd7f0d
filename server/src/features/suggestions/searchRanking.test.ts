import { findSearchCandidates } from './searchRanking';

function findCandidates(rows) {
  return findSearchCandidates(
    rows.map(([photoKey, itemName, similarity]) => ({
      photoKey,
      itemName,
      similarity,
    })),
  );
}

test('a photo that is well ahead of every other name is recognised', () => {
  const candidates = findCandidates([
    ['a', 'Teapot', 0.78],
    ['b', 'TEAPOT', 0.72],
    ['c', 'Vase', 0.61],
  ]);

  expect(candidates).toEqual({
    bestPhotoKeys: ['a'],
    recognizedNames: ['teapot'],
    lookAlikePhotoKeys: [],
  });
});

test('photos of several names that are about equally similar are look-alikes', () => {
  const candidates = findCandidates([
    ['a', 'Wool coat', 0.78],
    ['b', 'Parka', 0.74],
  ]);

  expect(candidates).toEqual({
    bestPhotoKeys: [],
    recognizedNames: [],
    lookAlikePhotoKeys: ['a', 'b'],
  });
});

test('a copy of the query photo is recognised without a margin', () => {
  const candidates = findCandidates([
    ['a', 'Blouse', 0.96],
    ['b', 'Polo', 0.87],
  ]);

  expect(candidates).toMatchObject({
    bestPhotoKeys: ['a'],
    lookAlikePhotoKeys: ['b'],
  });
});

test('both names of a recognised photo are followed', () => {
  const candidates = findCandidates([
    ['a', 'Teapot', 0.78],
    ['a', 'Kettle', 0.78],
  ]);

  expect(candidates.recognizedNames).toEqual(['teapot', 'kettle']);
});

test('only the five most similar look-alikes are kept', () => {
  const candidates = findCandidates(
    [...'abcdefg'].map(key => [key, `Coat ${key}`, 0.7]),
  );

  expect(candidates.lookAlikePhotoKeys).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('an object of the same kind is no candidate', () => {
  expect(findCandidates([['a', 'Dress', 0.62]])).toEqual({
    bestPhotoKeys: [],
    recognizedNames: [],
    lookAlikePhotoKeys: [],
  });
});
