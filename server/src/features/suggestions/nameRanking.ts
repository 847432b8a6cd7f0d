import { foldName } from '@kulis/domain';

const SCORED_EXAMPLE_COUNT = 3;

export interface SimilarExample {
  photoKey: string;
  itemName: string;
  similarity: number;
}

/** Returns the most similar example of each name. A name scores the mean of its three highest similarities. */
export function rankExampleNames(examples: SimilarExample[]): SimilarExample[] {
  const examplesByName = new Map<string, SimilarExample[]>();
  for (const example of examples) {
    const name = foldName(example.itemName);
    examplesByName.set(name, [...(examplesByName.get(name) ?? []), example]);
  }
  return [...examplesByName.values()]
    .sort((left, right) => getNameScore(right) - getNameScore(left))
    .map(([bestExample]) => bestExample);
}

function getNameScore(examples: SimilarExample[]): number {
  const scoredExamples = examples.slice(0, SCORED_EXAMPLE_COUNT);
  return (
    scoredExamples.reduce((sum, example) => sum + example.similarity, 0) /
    scoredExamples.length
  );
}
