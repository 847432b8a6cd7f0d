import type { PhotoSource } from '@kulis/domain';

export interface PhotoOrigin {
  source: PhotoSource;
  /** When the shutter was pressed, or the gallery photo's import began. Captures can end in another order. */
  addedAtMs: number;
}

export type PhotoHandler = (
  temporaryUri: string,
  origin: PhotoOrigin,
) => Promise<unknown>;
