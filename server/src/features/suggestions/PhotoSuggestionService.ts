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
import { refreshItemsForLookup } from '../items/refresh';
import { EmbeddingStore } from './embeddings/EmbeddingStore';
import type { PhotoEmbedder } from './embeddings/photoEmbedder';
import type { PhotoEmbedding } from './embeddings/repository';
import { rankItems, scoreExamples } from './exampleRanking';
import {
  type Example,
  selectExamples,
  selectLabelNames,
} from './exampleRepository';
import { removeDuplicateNames } from './knownItems';
import { addEarlierViews, addTypedLineViews, loadLineViews } from './lineViews';
import { PhotoIndex } from './photoIndex/PhotoIndex';
import { listRentalMatches } from './photoSearch';
import { findItemDetails } from './priceRepository';
import { rankReturnLines } from './returnRanking';
import { findSearchCandidates } from './searchRanking';
import type { SuggestionContext, SuggestionService } from './suggestionService';
import { getLabelNames } from './vocabulary/labelNames';

const INITIAL_NEIGHBOR_COUNT = 500;
const NEIGHBOR_COUNT_FACTOR = 4;
const EXAMPLE_COUNT = 100;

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
    return this.runLookup(photoKey, async () => {
      const photo = await this.prepareLookup(photoKey);
      // During a rebuild, names come from the part of the index that is loaded.
      await this.index.loadNewEntries();
      const examples = await this.findNearestExamples(photo);
      const matches = rankItems(
        scoreExamples(
          photo,
          examples.filter(example => !example.isRetired),
        ),
      );
      const labels = await selectLabelNames(
        pool,
        getLabelNames(photo.labelProbabilities, language),
      );
      const items = removeDuplicateNames([
        ...matches.map(match => ({
          itemName: match.itemName,
          examplePhotoKey: match.photoKey,
          isLikelyMatch: match.isLikelyMatch,
        })),
        ...labels.map(label => ({
          itemName: label.itemName,
          examplePhotoKey: null,
          ...(label.isKnownItem && { isLikelyMatch: false }),
        })),
      ]);
      return Promise.all(
        items.slice(0, MAX_SUGGESTION_COUNT).map(async item => ({
          ...item,
          ...(await findItemDetails(pool, item.itemName, firmId)),
        })),
      );
    });
  }

  matchReturnPhoto(
    request: ReturnMatchRequest,
    signal?: AbortSignal,
  ): Promise<ReturnMatch> {
    const sources = { pool: this.context.pool, store: this.embeddings };
    return this.runLookup(request.photoKey, async () => {
      // The lines are read while the worker thread embeds the photo.
      const [photo, ownViews] = await Promise.all([
        this.embeddings.getEmbedding(request.photoKey),
        loadLineViews(sources, request, signal),
      ]);
      const lines = await addEarlierViews(sources, ownViews, photo);
      if (lines.every(line => line.photoKey)) {
        return rankReturnLines(photo, lines);
      }
      await this.index.loadNewEntries();
      const examples = await this.findNearestExamples(photo);
      return rankReturnLines(photo, addTypedLineViews(lines, examples));
    });
  }

  findSalesByPhoto(photoKey: string): Promise<PhotoSearchResult> {
    return this.runLookup(photoKey, async () => {
      const photo = await this.prepareLookup(photoKey);
      // A partial index lacks the newest rentals, so it would report that nobody has the item.
      if (!(await this.index.loadNewEntries())) {
        throw new Error('The photo index is being rebuilt');
      }
      const examples = await this.findNearestExamples(photo);
      const candidates = findSearchCandidates(scoreExamples(photo, examples));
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

  /** Returns the photo's embedding. The items are refreshed while the worker thread computes it. */
  private async prepareLookup(photoKey: string): Promise<PhotoEmbedding> {
    const [photo] = await Promise.all([
      this.embeddings.getEmbedding(photoKey),
      refreshItemsForLookup(this.context.pool),
    ]);
    return photo;
  }

  /** The index also holds photos without a name, so the search widens until it has EXAMPLE_COUNT named ones. */
  private async findNearestExamples(
    photo: PhotoEmbedding,
    neighborCount = INITIAL_NEIGHBOR_COUNT,
  ): Promise<Example[]> {
    const ids = await this.index.findNearestIds({
      vector: photo.vector,
      count: neighborCount,
    });
    const examples = await selectExamples(
      this.context.pool,
      ids,
      EXAMPLE_COUNT,
    );
    if (examples.length < EXAMPLE_COUNT && ids.length === neighborCount) {
      return this.findNearestExamples(
        photo,
        neighborCount * NEIGHBOR_COUNT_FACTOR,
      );
    }
    return examples;
  }

  /** Reports every failure as suggestions_unavailable, on which the app falls back to manual entry. */
  private async runLookup<Result>(
    photoKey: string,
    lookup: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await lookup();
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
