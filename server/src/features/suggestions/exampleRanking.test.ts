import { rankExampleNames, scoreExamples } from './exampleRanking';

function createExamples(rows) {
  return rows.map(([itemName, similarity, labelOverlap = 0], index) => ({
    photoKey: `photo-${index}`,
    itemName,
    similarity,
    labelOverlap,
  }));
}

function rankNames(rows) {
  return rankExampleNames(createExamples(rows)).map(
    example => example.itemName,
  );
}

test('examples are scored by cosine similarity and label overlap, most similar first', () => {
  const photo = {
    vector: Uint8Array.of(10, 0),
    labelProbabilities: { vase: 0.75 },
  };

  const examples = scoreExamples(photo, [
    { vector: Uint8Array.of(3, 4), labelProbabilities: { pitcher: 1 } },
    { vector: Uint8Array.of(4, 3), labelProbabilities: { vase: 0.25 } },
  ]);

  expect(examples).toEqual([
    { similarity: 0.8, labelOverlap: 0.25 },
    { similarity: 0.6, labelOverlap: 0 },
  ]);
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
