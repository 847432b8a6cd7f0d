import {
  type ItemNameRequest,
  type ItemSuggestion,
  MAX_SUGGESTION_COUNT,
  type PhotoSearchResult,
  RequestError,
  type ReturnMatch,
  type ReturnMatchRequest,
} from '@kulis/domain';

import { readSnapshot } from '../../db/transaction';
import { EmbeddingStore } from './embeddings/EmbeddingStore';
import type { PhotoEmbedder } from './embeddings/photoEmbedder';
import type { PhotoEmbedding } from './embeddings/repository';
import {
  rankExampleNames,
  type ScoredExample,
  scoreExamples,
} from './exampleRanking';
import { selectExamples } from './exampleRepository';
import { removeDuplicateNames } from './knownItems';
import { PhotoIndex } from './photoIndex/PhotoIndex';
import { listRentalMatches } from './photoSearch';
import { findItemDetails } from './priceRepository';
import { selectPhotographedLines } from './rentalRepository';
import { getMatchScore, rankReturnLines } from './returnRanking';
import { findSearchCandidates } from './searchRanking';
import type { SuggestionContext, SuggestionService } from './suggestionService';
import { getLabelNames } from './vocabulary/labelNames';

const INITIAL_NEIGHBOR_COUNT = 500;
const NEIGHBOR_COUNT_FACTOR = 4;
const NAMING_EXAMPLE_COUNT = 100;
const SEARCH_EXAMPLE_COUNT = 250;

/** Suggests by comparing a photo with the company's earlier photos. */
export class PhotoSuggestionService implements SuggestionService {
  private readonly embeddings: EmbeddingStore;
  readonly index: PhotoIndex;

  constructor(
    private readonly context: SuggestionContext,
    embedder: PhotoEmbedder,
  ) {
    this.embeddings = new EmbeddingStore(context, embedder);
    this.index = new PhotoIndex(context, embedder.modelVersion);
  }

  notifyPhotoStored(photoKey: string): void {
    void this.embeddings.tryEmbedPhoto(photoKey, 'upload');
  }

  suggestItems({
    photoKey,
    language,
    firmId,
  }: ItemNameRequest): Promise<ItemSuggestion[]> {
    const { pool } = this.context;
    return this.runLookup(photoKey, async photo => {
      // During a rebuild, names come from the part of the index that is loaded.
      await this.index.loadNewEntries();
      const examples = rankExampleNames(
        await this.findNearestExamples(photo, NAMING_EXAMPLE_COUNT),
      );
      const labels = getLabelNames(photo.labelProbabilities, language).map(
        itemName => ({ itemName, photoKey: null }),
      );
      const items = removeDuplicateNames([...examples, ...labels]);
      return Promise.all(
        items.slice(0, MAX_SUGGESTION_COUNT).map(async item => ({
          itemName: item.itemName,
          examplePhotoKey: item.photoKey,
          ...(await findItemDetails(pool, item.itemName, firmId)),
        })),
      );
    });
  }

  matchReturnPhoto(
    request: ReturnMatchRequest,
    signal?: AbortSignal,
  ): Promise<ReturnMatch> {
    return this.runLookup(request.photoKey, async photo => {
      const lines = await selectPhotographedLines(this.context.pool, request);
      const linePhotos = await this.embeddings.getEmbeddings(
        lines.map(line => line.photoKey),
        signal,
      );
      return rankReturnLines(
        lines.map(line => {
          const linePhoto = linePhotos.get(line.photoKey);
          return {
            ...line,
            score: linePhoto ? getMatchScore(photo, linePhoto) : 0,
          };
        }),
      );
    });
  }

  findSalesByPhoto(photoKey: string): Promise<PhotoSearchResult> {
    return this.runLookup(photoKey, async photo => {
      // A partial index lacks the newest rentals, so it would report that nobody has the item.
      if (!(await this.index.loadNewEntries())) {
        throw new Error('The photo index is being rebuilt');
      }
      const candidates = findSearchCandidates(
        await this.findNearestExamples(photo, SEARCH_EXAMPLE_COUNT),
      );
      return {
        matches: await readSnapshot(this.context.pool, client =>
          listRentalMatches(client, candidates),
        ),
      };
    });
  }

  async close(): Promise<void> {
    await Promise.all([this.embeddings.close(), this.index.close()]);
  }

  /** The index also holds photos without a name, so the search widens until it has exampleCount named ones. */
  private async findNearestExamples(
    photo: PhotoEmbedding,
    exampleCount: number,
    neighborCount = INITIAL_NEIGHBOR_COUNT,
  ): Promise<ScoredExample[]> {
    const ids = await this.index.findNearestIds({
      vector: photo.vector,
      count: neighborCount,
    });
    const examples = await selectExamples(this.context.pool, ids, exampleCount);
    if (examples.length < exampleCount && ids.length === neighborCount) {
      return this.findNearestExamples(
        photo,
        exampleCount,
        neighborCount * NEIGHBOR_COUNT_FACTOR,
      );
    }
    // The index's 8-bit vectors are coarse, so the examples are scored again from their stored vectors.
    return scoreExamples(photo, examples);
  }

  /** Reports every failure as suggestions_unavailable, on which the app falls back to manual entry. */
  private async runLookup<Result>(
    photoKey: string,
    lookup: (photo: PhotoEmbedding) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await lookup(await this.embeddings.getEmbedding(photoKey));
    } catch (error) {
      this.context.logger.warn(
        { photoKey, stack: (error as Error).stack },
        'Suggestion failed',
      );
      throw new RequestError(
        'suggestions_unavailable',
        `Suggestions for photo ${photoKey} are unavailable`,
      );
    }
  }
}
