import type { Language } from '@kulis/domain';

import type { LabelProbabilities } from '../embeddings/photoEmbedder';
import { COSTUMES } from './costumes';
import { FURNISHINGS } from './furnishings';
import { HAND_PROPS } from './handProps';

/** Model-labelled. A label that is absent here, such as "diaper", is never offered. */
export const VOCABULARY = [...COSTUMES, ...FURNISHINGS, ...HAND_PROPS];

const MIN_NAME_PROBABILITY = 0.05;

/** Returns the names that the classifier supports, most probable first. */
export function getLabelNames(
  labelProbabilities: LabelProbabilities,
  language: Language,
): string[] {
  return VOCABULARY.map(entry => ({
    name: entry[language],
    probability: entry.labels.reduce(
      (sum, label) => sum + (labelProbabilities[label] ?? 0),
      0,
    ),
  }))
    .filter(({ probability }) => probability >= MIN_NAME_PROBABILITY)
    .sort((left, right) => right.probability - left.probability)
    .map(({ name }) => name);
}
