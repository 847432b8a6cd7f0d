import {
  foldName,
  type ItemNameRequest,
  type ItemSuggestion,
  MAX_SUGGESTION_COUNT,
  type PhotoSearchResult,
  type ReturnMatch,
  type ReturnMatchRequest,
} from '@kulis/domain';

import { readSnapshot } from '../../db/transaction';
import { ApiError } from '../../http/apiError';
import { EmbeddingStore } from './embeddings/EmbeddingStore';
import type { PhotoEmbedder } from './embeddings/photoEmbedder';
import type { PhotoEmbedding } from './embeddings/repository';
import { getCosineSimilarity } from './embeddings/vectors';
import { selectExamples } from './exampleRepository';
import { rankExampleNames, type SimilarExample } from './nameRanking';
import { PhotoIndex } from './photoIndex/PhotoIndex';
import { findLastPrice } from './priceRepository';
import {
  selectPhotographedLines,
  selectRentalsByPhoto,
} from './rentalRepository';
import {
  getMatchScore,
  rankReturnLines,
  type ScoredLine,
} from './returnRanking';
import type { SuggestionContext, SuggestionService } from './suggestionService';
import { getLabelNames } from './vocabulary/labelNames';

const NEIGHBOR_COUNT = 100;
const MIN_SIMILARITY = 0.5;

/** Suggests by comparing a photo with the company's earlier photos. */
export class PhotoSuggestionService implements SuggestionService {
  readonly embeddings: EmbeddingStore;
  readonly index: PhotoIndex;

  constructor(
    private readonly context: SuggestionContext,
    embedder: PhotoEmbedder,
  ) {
    this.embeddings = new EmbeddingStore(context, embedder);
    this.index = new PhotoIndex(context, embedder.modelVersion);
    void this.embeddings.processBacklog();
    void this.index.loadAllEntries();
  }

  notifyPhotoStored(photoKey: string): void {
    void this.embeddings.tryEmbedPhoto(photoKey, 'upload');
  }

  suggestItems({
    photoKey,
    language,
    firmId,
  }: ItemNameRequest): Promise<ItemSuggestion[]> {
    return this.runLookup(photoKey, async photo => {
      await this.index.refreshEntries();
      const examples = rankExampleNames(await this.findSimilarExamples(photo));
      const exampleNames = examples.map(example => foldName(example.itemName));
      const labels = getLabelNames(photo.labelProbabilities, language)
        .filter(itemName => !exampleNames.includes(foldName(itemName)))
        .map(itemName => ({ itemName, photoKey: null }));
      return Promise.all(
        [...examples, ...labels]
          .slice(0, MAX_SUGGESTION_COUNT)
          .map(async item => ({
            itemName: item.itemName,
            examplePhotoKey: item.photoKey,
            lastPrice: await findLastPrice(
              this.context.pool,
              item.itemName,
              firmId,
            ),
          })),
      );
    });
  }

  matchReturnPhoto({
    photoKey,
    saleId,
    checkedSaleLineIds = [],
  }: ReturnMatchRequest): Promise<ReturnMatch> {
    return this.runLookup(photoKey, async photo => {
      const lines = await selectPhotographedLines(
        this.context.pool,
        saleId,
        checkedSaleLineIds,
      );
      const scoredLines: ScoredLine[] = [];
      for (const line of lines) {
        scoredLines.push({
          ...line,
          score: getMatchScore(
            photo,
            await this.embeddings.getEmbedding(line.photoKey),
          ),
        });
      }
      return rankReturnLines(scoredLines);
    });
  }

  findSalesByPhoto(photoKey: string): Promise<PhotoSearchResult> {
    return this.runLookup(photoKey, async photo => {
      await this.index.refreshEntries();
      const photoKeys = (await this.findSimilarExamples(photo)).map(
        example => example.photoKey,
      );
      return {
        matches: await readSnapshot(this.context.pool, client =>
          selectRentalsByPhoto(client, photoKeys),
        ),
      };
    });
  }

  async close(): Promise<void> {
    await Promise.all([this.embeddings.close(), this.index.close()]);
  }

  private async findSimilarExamples({
    vector,
  }: PhotoEmbedding): Promise<SimilarExample[]> {
    const ids = await this.index.findNearestIds({
      vector,
      count: NEIGHBOR_COUNT,
    });
    return (await selectExamples(this.context.pool, ids))
      .map(example => ({
        ...example,
        similarity: getCosineSimilarity(vector, example.vector),
      }))
      .filter(example => example.similarity >= MIN_SIMILARITY)
      .sort((left, right) => right.similarity - left.similarity);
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
      throw new ApiError(
        'suggestions_unavailable',
        `Suggestions for photo ${photoKey} are unavailable`,
      );
    }
  }
}
