import type { Language } from '@kulis/domain';

import type { LabelProbabilities } from '../embeddings/photoEmbedder';
import { COSTUMES } from './costumes';
import { FURNISHINGS } from './furnishings';
import { HAND_PROPS } from './handProps';
import type { VocabularyEntry } from './vocabularyEntry';

// An uncertain prop label is usually absurd, while one garment is usually confused with another garment.
const MIN_PROP_PROBABILITY = 0.4;
const MIN_COSTUME_PROBABILITY = 0.03;
const MIN_TOTAL_COSTUME_PROBABILITY = 0.3;

const PROPS = [...FURNISHINGS, ...HAND_PROPS];
const COSTUME_LABELS = COSTUMES.flatMap(entry => entry.labels);

/** Returns the vocabulary's names that the classifier supports, most probable first. */
export function getLabelNames(
  labelProbabilities: LabelProbabilities,
  language: Language,
): string[] {
  function sumProbabilities(labels: string[]): number {
    return labels.reduce(
      (sum, label) => sum + (labelProbabilities[label] ?? 0),
      0,
    );
  }

  function filterEntries(
    entries: VocabularyEntry[],
    minProbability: number,
  ): VocabularyEntry[] {
    return entries.filter(
      entry => sumProbabilities(entry.labels) >= minProbability,
    );
  }

  const isCostume =
    sumProbabilities(COSTUME_LABELS) >= MIN_TOTAL_COSTUME_PROBABILITY;
  const costumes = isCostume
    ? filterEntries(COSTUMES, MIN_COSTUME_PROBABILITY)
    : [];
  return [...costumes, ...filterEntries(PROPS, MIN_PROP_PROBABILITY)]
    .sort(
      (left, right) =>
        sumProbabilities(right.labels) - sumProbabilities(left.labels),
    )
    .map(entry => entry[language]);
}
