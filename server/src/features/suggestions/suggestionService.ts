import type {
  ItemNameRequest,
  ItemSuggestion,
  PhotoSearchResult,
  ReturnMatch,
  ReturnMatchRequest,
} from '@kulis/domain';

import type { ServerContext } from '../../context';

export type SuggestionContext = Pick<
  ServerContext,
  'pool' | 'mediaStore' | 'logger'
>;

export interface SuggestionService {
  /** Starts background work on a new photo and returns at once. */
  notifyPhotoStored(photoKey: string): void;
  suggestItems(request: ItemNameRequest): Promise<ItemSuggestion[]>;
  /** Can embed photos of the sale first; signal stops that. */
  matchReturnPhoto(
    request: ReturnMatchRequest,
    signal?: AbortSignal,
  ): Promise<ReturnMatch>;
  findSalesByPhoto(photoKey: string): Promise<PhotoSearchResult>;
  close(): Promise<void>;
}
