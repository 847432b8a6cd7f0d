import { findSearchCandidates } from './searchRanking';

function createExample(photoKey, itemName, similarity, weight) {
  return { photoKey, linePhotoKey: photoKey, itemName, similarity, weight };
}

test('the nearest photo of an item that is well ahead of every other is recognised', () => {
  const candidates = findSearchCandidates([
    [
      createExample('a', 'Teapot', 0.78, 0.3),
      createExample('b', 'Teapot', 0.72, 0.2),
    ],
    [createExample('c', 'Vase', 0.61, 0.15)],
  ]);

  expect(candidates).toEqual({
    bestPhotoKeys: ['a'],
    recognizedNames: ['teapot'],
    lookAlikePhotoKeys: [],
  });
});

test('photos of several items that are about equally similar are look-alikes', () => {
  const candidates = findSearchCandidates([
    [createExample('a', 'Wool coat', 0.78, 0.4)],
    [createExample('b', 'Parka', 0.74, 0.3)],
  ]);

  expect(candidates).toEqual({
    bestPhotoKeys: [],
    recognizedNames: [],
    lookAlikePhotoKeys: ['a', 'b'],
  });
});

test('the small weights of five photos with one name do not add up to a recognition', () => {
  const candidates = findSearchCandidates([
    [...'abcde'].map(key => createExample(key, 'Dress', 0.7, 0.12)),
    [createExample('f', 'Skirt', 0.66, 0.1)],
  ]);

  expect(candidates.bestPhotoKeys).toEqual([]);
});

test('the small weights of five photos with one name do not prevent the recognition of another', () => {
  const candidates = findSearchCandidates([
    [createExample('f', 'Teapot', 0.78, 0.34)],
    [...'abcde'].map(key => createExample(key, 'Dress', 0.5, 0.075)),
  ]);

  expect(candidates.recognizedNames).toEqual(['teapot']);
});

test('a close photo of another item is a look-alike beside the recognised one', () => {
  const candidates = findSearchCandidates([
    [createExample('a', 'Blouse', 0.96, 0.6)],
    [createExample('b', 'Polo', 0.87, 0.1)],
  ]);

  expect(candidates).toMatchObject({
    bestPhotoKeys: ['a'],
    lookAlikePhotoKeys: ['b'],
  });
});

test('both names of a recognised photo are followed', () => {
  const candidates = findSearchCandidates([
    [createExample('a', 'Teapot', 0.78, 0.4)],
    [createExample('a', 'Kettle', 0.78, 0.4)],
  ]);

  expect(candidates.recognizedNames).toEqual(['teapot', 'kettle']);
});

test('only the five most similar look-alikes are kept', () => {
  const candidates = findSearchCandidates(
    [...'abcdefg'].map(key => [createExample(key, `Coat ${key}`, 0.7, 0.1)]),
  );

  expect(candidates.lookAlikePhotoKeys).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('an object of the same kind is no candidate', () => {
  expect(
    findSearchCandidates([[createExample('a', 'Dress', 0.62, 0.3)]]),
  ).toEqual({
    bestPhotoKeys: [],
    recognizedNames: [],
    lookAlikePhotoKeys: [],
  });
});
