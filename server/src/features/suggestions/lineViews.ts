import type { Pool } from 'pg';

import type { ReturnMatchRequest } from '@kulis/domain';

import { refreshItemsForLookup } from '../items/refresh';
import type { EmbeddingStore } from './embeddings/EmbeddingStore';
import type { PhotoEmbedding } from './embeddings/repository';
import { getCosineSimilarity } from './embeddings/vectors';
import type { Example } from './exampleRepository';
import { findObjectViews } from './objectViews';
import {
  type CandidateLine,
  selectCandidateLines,
  selectEarlierLines,
} from './rentalRepository';
import { compareSimilarities, removeDuplicatePhotos } from './viewScores';

/** The number of lines whose earlier rentals are read, whatever the size of the sales. */
const SHORTLIST_LINE_COUNT = 16;

export interface LineViews extends CandidateLine {
  /** The known photos of the line's object. */
  views: PhotoEmbedding[];
}

interface ViewSources {
  pool: Pool;
  store: EmbeddingStore;
}

/** Returns the lines of the request's sales with their own photos. */
export async function loadLineViews(
  { pool, store }: ViewSources,
  request: ReturnMatchRequest,
  signal?: AbortSignal,
): Promise<LineViews[]> {
  await refreshItemsForLookup(pool);
  const lines = await selectCandidateLines(pool, request);
  const embeddings = await store.getEmbeddings(
    lines.flatMap(line => line.viewKeys),
    signal,
  );
  return lines.map(line => ({
    ...line,
    views: listViews(line.viewKeys, embeddings),
  }));
}

/** Gives the lines most similar to photo the views of their objects' earlier rentals. */
export async function addEarlierViews(
  { pool, store }: ViewSources,
  lines: LineViews[],
  photo: PhotoEmbedding,
): Promise<LineViews[]> {
  const photographedLines = lines.flatMap(line => {
    const linePhoto = line.views.find(view => view.photoKey === line.photoKey);
    return linePhoto
      ? {
          ...line,
          linePhoto,
          similarity: getCosineSimilarity(photo.vector, linePhoto.vector),
        }
      : [];
  });
  const shortlist = photographedLines
    .toSorted(compareSimilarities)
    .slice(0, SHORTLIST_LINE_COUNT);

  const earlierLines = await selectEarlierLines(
    pool,
    shortlist.flatMap(line => line.itemId ?? []),
    [...new Set(lines.map(line => line.saleId))],
  );
  const embeddings = await store.getStoredEmbeddings(
    earlierLines.flatMap(line => line.viewKeys),
  );
  const rentals = earlierLines.map(line => ({
    ...line,
    views: listViews(line.viewKeys, embeddings),
  }));

  const earlierViews = new Map<string, PhotoEmbedding[]>();
  for (const { id, itemId, photoKey, linePhoto } of shortlist) {
    const otherLinePhotos = photographedLines
      .filter(line => line.itemId === itemId && line.photoKey !== photoKey)
      .map(line => line.linePhoto);
    const itemRentals = rentals.filter(rental => rental.itemId === itemId);
    earlierViews.set(
      id,
      findObjectViews(linePhoto, otherLinePhotos, itemRentals),
    );
  }
  return lines.map(line => ({
    ...line,
    views: removeDuplicatePhotos([
      ...line.views,
      ...(earlierViews.get(line.id) ?? []),
    ]),
  }));
}

/**
 * A line without a photo can be any object of its item, so it gets the examples that no other line has.
 * Without any view it is no candidate.
 */
export function addTypedLineViews(
  lines: LineViews[],
  examples: Example[],
): LineViews[] {
  const assignedKeys = new Set(
    lines.flatMap(line => line.views.map(view => view.photoKey)),
  );
  const unassignedExamples = examples.filter(
    example => !assignedKeys.has(example.photoKey),
  );
  return lines.flatMap(line => {
    if (line.photoKey) {
      return line;
    }
    const views = [
      ...line.views,
      ...unassignedExamples.filter(example => example.itemId === line.itemId),
    ];
    return views.length > 0 ? { ...line, views } : [];
  });
}

function listViews(
  photoKeys: string[],
  embeddings: Map<string, PhotoEmbedding>,
): PhotoEmbedding[] {
  return photoKeys.flatMap(photoKey => embeddings.get(photoKey) ?? []);
}
