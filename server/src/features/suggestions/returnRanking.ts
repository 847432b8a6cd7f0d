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

/** The best checked-in line competes with the outstanding ones, because an item can be photographed again. */
function sortLines(lines: ScoredLine[]): ScoredLine[] {
  const [bestCheckedLine, ...otherCheckedLines] = lines
    .filter(line => line.isCheckedIn)
    .sort(compareLines);
  const leadingLines = lines
    .filter(line => !line.isCheckedIn || line === bestCheckedLine)
    .sort(compareLines);
  return [...leadingLines, ...otherCheckedLines];
}

function compareLines(left: ScoredLine, right: ScoredLine): number {
  return getRankingScore(right) - getRankingScore(left);
}

/** Of two similar items, the outstanding one is the likelier. */
function getRankingScore({ score, isCheckedIn }: ScoredLine): number {
  return isCheckedIn ? score - CONFIDENT_MARGIN : score;
}

export function rankReturnLines(lines: ScoredLine[]): ReturnMatch {
  const rankedLines = sortLines(lines);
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
