import { foldName } from '@kulis/domain';

import { isNearBestMatch, type ScoredExample } from './exampleRanking';
import {
  CLOSE_SIMILARITY,
  compareSimilarities,
  isLikelyMatch,
} from './viewScores';

/** A smaller difference between two photos is noise. */
const TIE_MARGIN = 0.03;
const MAX_LOOK_ALIKE_COUNT = 5;

/** The photo keys are each an Example's linePhotoKey. */
export interface SearchCandidates {
  bestPhotoKeys: string[];
  /** The folded names of bestPhotoKeys. */
  recognizedNames: string[];
  /** Similar photos of other items, the most similar first. */
  lookAlikePhotoKeys: string[];
}

/** groups is the result of scoreExamples. */
export function findSearchCandidates(
  groups: ScoredExample[][],
): SearchCandidates {
  const likelyGroups = groups.filter(group => isLikelyMatch(group, groups));
  const bestExamples = likelyGroups.flatMap(group =>
    group.filter(
      example => example.similarity >= group[0].similarity - TIE_MARGIN,
    ),
  );
  const lookAlikes = groups
    .filter(group => !likelyGroups.includes(group))
    .flat()
    .filter(
      example =>
        example.similarity >= CLOSE_SIMILARITY &&
        isNearBestMatch(example, groups[0][0]),
    )
    .sort(compareSimilarities);
  return {
    bestPhotoKeys: listPhotoKeys(bestExamples),
    recognizedNames: likelyGroups.map(group => foldName(group[0].itemName)),
    lookAlikePhotoKeys: listPhotoKeys(lookAlikes).slice(
      0,
      MAX_LOOK_ALIKE_COUNT,
    ),
  };
}

function listPhotoKeys(examples: ScoredExample[]): string[] {
  return [...new Set(examples.map(example => example.linePhotoKey))];
}
