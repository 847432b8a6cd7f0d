import { rankItems, scoreExamples } from './exampleRanking';

/** rows must be ordered by descending similarity. */
function rankNames(rows) {
  const examples = rows.map(
    ([itemName, similarity, labelOverlap = 0, weight = 0], index) => ({
      photoKey: `photo-${index}`,
      itemName,
      similarity,
      labelOverlap,
      weight,
    }),
  );
  const groups = [...new Set(rows.map(([itemName]) => itemName))].map(
    itemName => examples.filter(example => example.itemName === itemName),
  );
  return rankItems(groups).map(example => example.itemName);
}

function createExample(itemId, vector, labelProbabilities) {
  return {
    itemId,
    photoKey: itemId,
    vector,
    textureVector: vector,
    colorHistogram: vector,
    labelProbabilities,
  };
}

test('examples are scored by cosine similarity and label overlap, most similar first', () => {
  const photo = createExample('query', [10, 0], { vase: 0.75 });

  const groups = scoreExamples(photo, [
    createExample('jug', [3, 4], { pitcher: 1 }),
    createExample('vase', [4, 3], { vase: 0.25 }),
  ]);

  expect(groups).toMatchObject([
    [{ similarity: 0.8, labelOverlap: 0.25 }],
    [{ similarity: 0.6, labelOverlap: 0 }],
  ]);
});

test('a higher regression weight outranks a slightly closer example', () => {
  const names = rankNames([
    ['Skirt', 0.7, 0, 0.1],
    ['Dress', 0.68, 0, 0.4],
  ]);

  expect(names).toEqual(['Dress', 'Skirt']);
});

test('several similar examples outrank one slightly closer example', () => {
  const names = rankNames([
    ['Skirt', 0.7],
    ['Dress', 0.69],
    ['Dress', 0.68],
    ['Skirt', 0.6],
  ]);

  expect(names).toEqual(['Dress', 'Skirt']);
});

test('unlike objects with the same name do not outweigh a close match', () => {
  const names = rankNames([
    ['Vase', 0.8],
    ['Jug', 0.68],
    ['Vase', 0.45],
    ['Vase', 0.45],
  ]);

  expect(names).toEqual(['Vase', 'Jug']);
});

test('a weak similarity counts only when the classifier labels overlap', () => {
  expect(
    rankNames([
      ['Dress', 0.56, 0],
      ['Teapot', 0.55, 0.3],
    ]),
  ).toEqual(['Teapot']);
});

test('a name far behind a close match is not suggested', () => {
  expect(
    rankNames([
      ['Teapot', 0.88],
      ['Crown', 0.7],
    ]),
  ).toEqual(['Teapot']);
});

test('a copy of the query photo does not hide the names of other close photos', () => {
  expect(
    rankNames([
      ['Teapot', 1],
      ['Kettle', 0.78],
      ['Crown', 0.7],
    ]),
  ).toEqual(['Teapot', 'Kettle']);
});
