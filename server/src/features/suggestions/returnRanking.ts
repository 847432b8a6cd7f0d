import { MAX_SUGGESTION_COUNT, type ReturnMatch } from '@kulis/domain';

import type { PhotoEmbedding } from './embeddings/repository';
import { getCosineSimilarity } from './embeddings/vectors';

const COLOR_WEIGHT = 0.2;
const CONFIDENT_SCORE = 0.65;
const CONFIDENT_MARGIN = 0.08;

export interface ScoredLine {
  id: string;
  isCheckedIn: boolean;
  score: number;
}

/** Scores whether two photos show the same object. Colour separates objects of one kind. */
export function getMatchScore(
  left: PhotoEmbedding,
  right: PhotoEmbedding,
): number {
  return (
    (1 - COLOR_WEIGHT) * getCosineSimilarity(left.vector, right.vector) +
    COLOR_WEIGHT *
      getCosineSimilarity(left.colorHistogram, right.colorHistogram)
  );
}

export function rankReturnLines(lines: ScoredLine[]): ReturnMatch {
  const rankedLines = [...lines].sort(
    (left, right) =>
      Number(left.isCheckedIn) - Number(right.isCheckedIn) ||
      right.score - left.score,
  );
  const [bestLine, ...otherLines] = rankedLines;
  return {
    saleLineId: bestLine?.id ?? null,
    candidateSaleLineIds: rankedLines
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(line => line.id),
    isConfidentMatch:
      bestLine !== undefined &&
      bestLine.score >= CONFIDENT_SCORE &&
      otherLines.every(line => bestLine.score - line.score >= CONFIDENT_MARGIN),
  };
}
