import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { getBusinessDate, type IsoDate, type Restore } from '@kulis/domain';

import type { DocumentRenderer } from './features/documents/documentRenderer';
import type { MediaStore } from './features/media/mediaStore';
import type { SuggestionService } from './features/suggestions/suggestionService';
import type { RequestQueues } from './http/requestQueues';

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** The dependencies that an entry point hands to createApp. */
export interface ServerContext {
  pool: Pool;
  mediaStore: MediaStore;
  suggestionService: SuggestionService;
  documentRenderer: DocumentRenderer;
  queues: RequestQueues;
  clock: Clock;
  logger: Logger;
  businessTimeZone: string;
  trustedProxyCount: number;
  minimumAppVersion: string;
  /** As of the server's start. */
  lastRestore: Restore | undefined;
}

export function getToday(context: ServerContext): IsoDate {
  return getBusinessDate(context.clock.getNow(), context.businessTimeZone);
}
