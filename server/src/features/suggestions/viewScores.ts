import type { PhotoEmbedding } from './embeddings/repository';
import { getCosineSimilarity } from './embeddings/vectors';
import { calculateRegressionWeights } from './kernelRegression';

/** Keeps a much photographed candidate from filling the regression. */
const MAX_VIEW_COUNT = 5;
const MAX_REGRESSION_PHOTO_COUNT = 64;
/** With ResNet-50, two photos of one object have a similarity of about 0.78, and unrelated objects about 0.43. */
export const CLOSE_SIMILARITY = 0.65;
const LIKELY_MARGIN = 0.17;

/** A view is a known photo of a candidate, which is an item or a sale line. */
export interface ViewScore {
  photoKey: string;
  /** The cosine similarity of the vectors of the view and the query photo. */
  similarity: number;
  /** The view's regression weight; 0 if it was not among the nearest photos. */
  weight: number;
}

/** Returns the most similar views of each candidate, the most similar first. Candidates can share a view. */
export function scoreViews<View extends PhotoEmbedding>(
  photo: PhotoEmbedding,
  viewsByCandidate: View[][],
): (View & ViewScore)[][] {
  const nearestViews = viewsByCandidate.map(views =>
    views
      .map(view => ({
        ...view,
        similarity: getCosineSimilarity(photo.vector, view.vector),
      }))
      .sort(compareSimilarities)
      .slice(0, MAX_VIEW_COUNT),
  );
  const neighbors = removeDuplicatePhotos(nearestViews.flat())
    .sort(compareSimilarities)
    .slice(0, MAX_REGRESSION_PHOTO_COUNT);
  const weights = new Map(
    calculateRegressionWeights(photo, neighbors).map((weight, index) => [
      neighbors[index].photoKey,
      weight,
    ]),
  );
  return nearestViews.map(views =>
    views.map(view => ({ ...view, weight: weights.get(view.photoKey) ?? 0 })),
  );
}

export function sumWeights(views: ViewScore[]): number {
  return views.reduce((sum, view) => sum + view.weight, 0);
}

/** In a sum, the small weights of many objects with one name, such as "Dress", would rival one matching view. */
function getWeightNorm(views: ViewScore[]): number {
  return Math.hypot(...views.map(view => Math.max(0, view.weight)));
}

export function hasCloseView(views: ViewScore[]): boolean {
  return views.some(view => view.similarity >= CLOSE_SIMILARITY);
}

/**
 * An unknown object resembles several candidates about equally, so a likely match needs a margin over each.
 * A view that both have is no evidence against either.
 */
export function isLikelyMatch(
  views: ViewScore[],
  viewsByCandidate: ViewScore[][],
): boolean {
  const photoKeys = new Set(views.map(view => view.photoKey));
  const otherWeights = viewsByCandidate.map(otherViews =>
    getWeightNorm(otherViews.filter(view => !photoKeys.has(view.photoKey))),
  );
  return (
    hasCloseView(views) &&
    getWeightNorm(views) - Math.max(0, ...otherWeights) >= LIKELY_MARGIN
  );
}

/** Sorts the most similar first. */
export function compareSimilarities(
  left: { similarity: number },
  right: { similarity: number },
): number {
  return right.similarity - left.similarity;
}

export function removeDuplicatePhotos<Photo extends { photoKey: string }>(
  photos: Photo[],
): Photo[] {
  return [...new Map(photos.map(photo => [photo.photoKey, photo])).values()];
}
