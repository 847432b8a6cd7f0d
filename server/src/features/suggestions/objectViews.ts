import type { PhotoEmbedding } from './embeddings/repository';
import { getCosineSimilarity } from './embeddings/vectors';
import { CLOSE_SIMILARITY, compareSimilarities } from './viewScores';

const PAIRING_MARGIN = 0.05;
const MAX_RENTAL_COUNT = 3;

/** A line of another sale. Its photo and its return photo show one object. */
export interface EarlierRental {
  saleId: string;
  photoKey: string;
  views: PhotoEmbedding[];
}

/**
 * Returns the views of the rentals that had the object in linePhoto. One name can cover several objects, so a
 * rental counts only if it and linePhoto are mutual nearest neighbours. rentals and otherLinePhotos, the other
 * photos of the sales being returned, all belong to the item of linePhoto.
 */
export function findObjectViews(
  linePhoto: PhotoEmbedding,
  otherLinePhotos: PhotoEmbedding[],
  rentals: EarlierRental[],
): PhotoEmbedding[] {
  const scoredRentals = rentals
    .map(rental => ({
      ...rental,
      similarity: getRentalSimilarity(linePhoto, rental),
    }))
    .sort(compareSimilarities);
  return scoredRentals
    .filter((rental, index) => {
      const siblings = scoredRentals.filter(
        other =>
          other.saleId === rental.saleId && other.photoKey !== rental.photoKey,
      );
      // The name alone identifies the object. A view that is unlike linePhoto is then the most useful kind.
      if (
        index === 0 &&
        siblings.length === 0 &&
        otherLinePhotos.length === 0
      ) {
        return true;
      }
      const maxOtherSimilarity = rental.similarity - PAIRING_MARGIN;
      return (
        rental.similarity >= CLOSE_SIMILARITY &&
        siblings.every(sibling => sibling.similarity <= maxOtherSimilarity) &&
        otherLinePhotos.every(
          photo => getRentalSimilarity(photo, rental) <= maxOtherSimilarity,
        )
      );
    })
    .map(rental =>
      rental.views.filter(view => view.photoKey !== linePhoto.photoKey),
    )
    .filter(views => views.length > 0)
    .slice(0, MAX_RENTAL_COUNT)
    .flat();
}

function getRentalSimilarity(
  photo: PhotoEmbedding,
  { views }: EarlierRental,
): number {
  return Math.max(
    0,
    ...views.map(view => getCosineSimilarity(photo.vector, view.vector)),
  );
}
