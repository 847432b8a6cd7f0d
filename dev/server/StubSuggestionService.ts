import type { Pool } from 'pg';

import {
  type ItemNameRequest,
  type ItemSuggestion,
  type Language,
  MAX_SUGGESTION_COUNT,
  type PhotoSearchResult,
  RequestError,
  type ReturnMatch,
  type ReturnMatchRequest,
} from '@kulis/domain';
import { selectCandidateLines } from '@kulis/server/src/features/suggestions/rentalRepository';
import type { SuggestionService } from '@kulis/server/src/features/suggestions/suggestionService';

const FIXED_NAMES: Record<Language, string[]> = {
  en: ['Top hat', 'Brass candlestick', 'Leather suitcase'],
  tr: ['Silindir şapka', 'Pirinç şamdan', 'Deri bavul'],
};

/** Returns fixed names and a sale's first lines without looking at the photo. */
export class StubSuggestionService implements SuggestionService {
  isFailing = false;

  constructor(private readonly pool: Pool) {}

  notifyPhotoStored(): void {}

  async suggestItems({ language }: ItemNameRequest): Promise<ItemSuggestion[]> {
    this.assertAvailable();
    return FIXED_NAMES[language].map(itemName => ({
      itemName,
      examplePhotoKey: null,
      lastPrice: null,
    }));
  }

  async matchReturnPhoto(request: ReturnMatchRequest): Promise<ReturnMatch> {
    this.assertAvailable();
    const lines = await selectCandidateLines(this.pool, request);
    const candidateSaleLineIds = lines
      .filter(line => line.photoKey)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(line => line.id);
    return {
      saleLineId: candidateSaleLineIds[0] ?? null,
      candidateSaleLineIds,
      isConfidentMatch: false,
    };
  }

  async findSalesByPhoto(): Promise<PhotoSearchResult> {
    this.assertAvailable();
    return { matches: [] };
  }

  async close(): Promise<void> {}

  private assertAvailable(): void {
    if (this.isFailing) {
      throw new RequestError(
        'suggestions_unavailable',
        'StubSuggestionService.isFailing is true',
      );
    }
  }
}
