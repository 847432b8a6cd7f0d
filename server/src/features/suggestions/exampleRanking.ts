import type { LabelProbabilities } from './embeddings/photoEmbedder';
import type { PhotoEmbedding } from './embeddings/repository';
import type { Example } from './exampleRepository';
import {
  compareSimilarities,
  isLikelyMatch,
  scoreViews,
  sumWeights,
  type ViewScore,
} from './viewScores';

const SAME_KIND_SIMILARITY = 0.6;
const WEAK_SIMILARITY = 0.5;
const MIN_LABEL_OVERLAP = 0.05;
/** Beside a close match, examples that are this much less similar are noise. */
const MAX_SIMILARITY_GAP = 0.15;
/** Higher values mean a copy of the same shot, which must not hide other shots of the object. */
const MAX_REFERENCE_SIMILARITY = 0.9;
const MAX_SCORE_PENALTY = 0.08;
const REGRESSION_FACTOR = 0.25;
/** Differences between smaller regression weights are noise. */
const MIN_SCORED_WEIGHT = 0.1;

export interface ScoredExample extends Example, ViewScore {
  /** The probability mass that the classifier gives to the same labels in both photos. */
  labelOverlap: number;
}

/** Returns the examples of each item. Both levels have the most similar first, which the rankings expect. */
export function scoreExamples(
  photo: PhotoEmbedding,
  examples: Example[],
): ScoredExample[][] {
  const examplesByItem = new Map<string, Example[]>();
  for (const example of examples) {
    const { itemId } = example;
    examplesByItem.set(itemId, [
      ...(examplesByItem.get(itemId) ?? []),
      example,
    ]);
  }
  return scoreViews(photo, [...examplesByItem.values()])
    .map(group =>
      group.map(example => ({
        ...example,
        labelOverlap: getLabelOverlap(
          photo.labelProbabilities,
          example.labelProbabilities,
        ),
      })),
    )
    .sort((left, right) => compareSimilarities(left[0], right[0]));
}

/** Returns the most similar example of each plausible item, best item first. */
export function rankItems(
  groups: ScoredExample[][],
): (ScoredExample & { isLikelyMatch: boolean })[] {
  return groups
    .filter(
      group =>
        group.some(isSameKind) && isNearBestMatch(group[0], groups[0][0]),
    )
    .sort((left, right) => getItemScore(right) - getItemScore(left))
    .map(group => ({
      ...group[0],
      isLikelyMatch: isLikelyMatch(group, groups),
    }));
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
 * The mean lowers the score of a single outlier. MAX_SCORE_PENALTY bounds that, because a name such as "Vase"
 * covers unlike objects, whose photos must not outweigh the photo of this one.
 */
function getItemScore(examples: ScoredExample[]): number {
  const similarities = examples.map(example => example.similarity);
  const mean =
    similarities.reduce((sum, value) => sum + value) / similarities.length;
  return (
    Math.max(mean, similarities[0] - MAX_SCORE_PENALTY) +
    REGRESSION_FACTOR * Math.max(sumWeights(examples), MIN_SCORED_WEIGHT)
  );
}
