import { MAX_SUGGESTION_COUNT, type ReturnMatch } from '@kulis/domain';

import type { PhotoEmbedding } from './embeddings/repository';
import type { LineViews } from './lineViews';
import {
  hasCloseView,
  isLikelyMatch,
  scoreViews,
  sumWeights,
  type ViewScore,
} from './viewScores';

/** Identical objects divide their regression weight, so the similarity has to keep them ahead of unrelated lines. */
const SIMILARITY_FACTOR = 0.5;
/** Of two similar items, the outstanding one is the likelier. */
const CHECKED_IN_PENALTY = 0.3;

interface ScoredLine {
  id: string;
  isCheckedIn: boolean;
  views: ViewScore[];
}

export function rankReturnLines(
  photo: PhotoEmbedding,
  lines: LineViews[],
): ReturnMatch {
  const viewsByLine = scoreViews(
    photo,
    lines.map(line => line.views),
  );
  const rankedLines = sortLines(
    lines.map((line, index) => ({ ...line, views: viewsByLine[index] })),
  );
  const bestLine = rankedLines.at(0);
  return {
    saleLineId: bestLine?.id ?? null,
    candidateSaleLineIds: rankedLines
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(line => line.id),
    isConfidentMatch: isLikelyMatch(bestLine?.views ?? [], viewsByLine),
    isUnmatched: !viewsByLine.some(hasCloseView),
  };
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
  return getLineScore(right) - getLineScore(left);
}

function getLineScore({ views, isCheckedIn }: ScoredLine): number {
  if (views.length === 0) {
    return -Number.MAX_VALUE;
  }
  const score = sumWeights(views) + SIMILARITY_FACTOR * views[0].similarity;
  return isCheckedIn ? score - CHECKED_IN_PENALTY : score;
}
