import { foldName } from '@kulis/domain';

import type {
  LabelProbabilities,
  ModelOutput,
} from './embeddings/photoEmbedder';
import { getCosineSimilarity } from './embeddings/vectors';
import type { Example } from './exampleRepository';

// With ResNet-50, two photos of one object have a similarity of about 0.78, and unrelated objects about 0.43.
const SAME_KIND_SIMILARITY = 0.6;
const WEAK_SIMILARITY = 0.5;
const MIN_LABEL_OVERLAP = 0.05;
/** Beside a close match, examples that are this much less similar are noise. */
const MAX_SIMILARITY_GAP = 0.15;
/** Higher values mean a copy of the same shot, which must not hide other shots of the object. */
const MAX_REFERENCE_SIMILARITY = 0.9;
const SCORED_EXAMPLE_COUNT = 5;
const MAX_SCORE_PENALTY = 0.08;

export interface ScoredExample {
  photoKey: string;
  itemName: string;
  similarity: number;
  /** The probability mass that the classifier gives to the same labels in both photos. */
  labelOverlap: number;
}

/** Returns the most similar example first. The other functions expect that order. */
export function scoreExamples(
  photo: ModelOutput,
  examples: Example[],
): ScoredExample[] {
  return examples
    .map(({ photoKey, itemName, vector, labelProbabilities }) => ({
      photoKey,
      itemName,
      similarity: getCosineSimilarity(photo.vector, vector),
      labelOverlap: getLabelOverlap(
        photo.labelProbabilities,
        labelProbabilities,
      ),
    }))
    .sort((left, right) => right.similarity - left.similarity);
}

/** Returns the most similar example of each plausible name, best name first. */
export function rankExampleNames(examples: ScoredExample[]): ScoredExample[] {
  const examplesByName = new Map<string, ScoredExample[]>();
  for (const example of examples) {
    const name = foldName(example.itemName);
    examplesByName.set(name, [...(examplesByName.get(name) ?? []), example]);
  }
  return [...examplesByName.values()]
    .filter(
      group => group.some(isSameKind) && isNearBestMatch(group[0], examples[0]),
    )
    .sort((left, right) => getNameScore(right) - getNameScore(left))
    .map(group => group[0]);
}

function getLabelOverlap(
  left: LabelProbabilities,
  right: LabelProbabilities,
): number {
  return Object.entries(left).reduce(
    (sum, [label, probability]) =>
      sum + Math.min(probability, right[label] ?? 0),
    0,
  );
}

export function isNearBestMatch(
  example: ScoredExample,
  bestMatch: ScoredExample,
): boolean {
  const reference = Math.min(bestMatch.similarity, MAX_REFERENCE_SIMILARITY);
  return example.similarity >= reference - MAX_SIMILARITY_GAP;
}

/** Unrelated photos reach a weak similarity by chance, so the classifier has to agree with it. */
function isSameKind({ similarity, labelOverlap }: ScoredExample): boolean {
  return (
    similarity >= SAME_KIND_SIMILARITY ||
    (similarity >= WEAK_SIMILARITY && labelOverlap >= MIN_LABEL_OVERLAP)
  );
}

/**
 * The mean outvotes one chance resemblance. Its effect is bounded because a name such as "Vase"
 * covers unlike objects, whose photos must not bury the photo of this one.
 */
function getNameScore(examples: ScoredExample[]): number {
  const similarities = examples
    .slice(0, SCORED_EXAMPLE_COUNT)
    .map(example => example.similarity);
  const mean =
    similarities.reduce((sum, value) => sum + value) / similarities.length;
  return Math.max(mean, similarities[0] - MAX_SCORE_PENALTY);
}
