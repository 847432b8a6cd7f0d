import { foldName } from '@kulis/domain';

import { isNearBestMatch, type ScoredExample } from './exampleRanking';

/** No two different objects of the measured sets reach it. */
const CERTAIN_SIMILARITY = 0.9;
const RECOGNITION_SIMILARITY = 0.7;
const RECOGNITION_MARGIN = 0.1;
/** A smaller difference between two photos is noise. */
const TIE_MARGIN = 0.03;
const LOOK_ALIKE_SIMILARITY = 0.65;
const MAX_LOOK_ALIKE_COUNT = 5;

export interface SearchCandidates {
  bestPhotoKeys: string[];
  /** The folded names of bestPhotoKeys. */
  recognizedNames: string[];
  /** Similar photos with other names, the most similar first. */
  lookAlikePhotoKeys: string[];
}

/** examples must be ordered by descending similarity. */
export function findSearchCandidates(
  examples: ScoredExample[],
): SearchCandidates {
  const bestExamples = findRecognizedExamples(examples);
  const recognizedNames = listFoldedNames(bestExamples);
  const lookAlikes = excludeNames(examples, recognizedNames).filter(
    example =>
      example.similarity >= LOOK_ALIKE_SIMILARITY &&
      isNearBestMatch(example, examples[0]),
  );
  return {
    bestPhotoKeys: listPhotoKeys(bestExamples),
    recognizedNames,
    lookAlikePhotoKeys: listPhotoKeys(lookAlikes).slice(
      0,
      MAX_LOOK_ALIKE_COUNT,
    ),
  };
}

/** An unknown item resembles several names about equally, so recognition also needs a margin over the next name. */
function findRecognizedExamples(examples: ScoredExample[]): ScoredExample[] {
  const bestExample = examples.at(0);
  if (!bestExample || bestExample.similarity < RECOGNITION_SIMILARITY) {
    return [];
  }
  const { photoKey, similarity } = bestExample;
  // Lines that share a photo can have different names.
  const photoNames = listFoldedNames(
    examples.filter(example => example.photoKey === photoKey),
  );
  const nextSimilarity =
    excludeNames(examples, photoNames).at(0)?.similarity ?? 0;
  const isRecognized =
    similarity >= CERTAIN_SIMILARITY ||
    similarity - nextSimilarity >= RECOGNITION_MARGIN;
  return isRecognized
    ? examples.filter(example => example.similarity >= similarity - TIE_MARGIN)
    : [];
}

function excludeNames(
  examples: ScoredExample[],
  foldedNames: string[],
): ScoredExample[] {
  return examples.filter(
    example => !foldedNames.includes(foldName(example.itemName)),
  );
}

function listFoldedNames(examples: ScoredExample[]): string[] {
  return [...new Set(examples.map(example => foldName(example.itemName)))];
}

function listPhotoKeys(examples: ScoredExample[]): string[] {
  return [...new Set(examples.map(example => example.photoKey))];
}
