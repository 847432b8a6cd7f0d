import {
  createValidationError,
  type FieldErrors,
  RequestError,
  type UploadQuery,
} from '@kulis/domain';

import type { Database } from '../../db/pool';
import type { WriteContext } from '../../http/write';
import { hashContent, readIntactFile } from './integrity';
import type { MediaStore } from './mediaStore';
import {
  findMedia,
  insertMedia,
  type MediaKind,
  selectKeysOfKind,
} from './repository';

export interface MediaFile {
  kind: MediaKind;
  contentType: string;
  content: Buffer;
  thumbnail?: Buffer;
}

/** Flushes the files before the row commits, so no row lacks its file. An existing key is never overwritten. */
export async function storeMedia(
  write: WriteContext,
  mediaStore: MediaStore,
  key: string,
  file: MediaFile & UploadQuery,
  knownContentHash?: Buffer,
): Promise<void> {
  const { kind, contentType, content, thumbnail, takenAt, source } = file;
  const contentHash = knownContentHash ?? (await hashContent(content));
  const isInserted = await insertMedia(write, {
    key,
    kind,
    contentType,
    byteCount: content.length,
    contentHash,
    takenAt,
    source,
  });
  if (!isInserted) {
    const existingMedia = await findMedia(write.client, key);
    if (!existingMedia?.contentHash.equals(contentHash)) {
      throw new RequestError(
        'duplicate_id',
        `Media key ${key} already holds another file`,
      );
    }
    return;
  }
  await mediaStore.writeFiles(key, { original: content, thumbnail });
}

/** Writes the files of an existing key again when one is missing or damaged and content is the recorded one. */
export async function repairMedia(
  database: Database,
  mediaStore: MediaStore,
  key: string,
  { content, thumbnail }: MediaFile,
): Promise<void> {
  const media = await findMedia(database, key);
  if (!media || !media.contentHash.equals(await hashContent(content))) {
    return;
  }
  const isIntact =
    (await readIntactFile(mediaStore, media, 'original')) &&
    (!thumbnail || (await readIntactFile(mediaStore, media, 'thumbnail')));
  if (!isIntact) {
    await mediaStore.writeFiles(key, { original: content, thumbnail });
  }
}

/** keysByField maps a request field to its media key. Absent keys are skipped. */
export async function assertMediaKind(
  database: Database,
  kind: MediaKind,
  keysByField: Record<string, string | null | undefined>,
): Promise<void> {
  const keys = Object.values(keysByField).filter(
    key => typeof key === 'string',
  );
  if (keys.length === 0) {
    return;
  }
  const validKeys = await selectKeysOfKind(database, keys, kind);
  const fieldErrors: FieldErrors = {};
  for (const [field, key] of Object.entries(keysByField)) {
    if (key && !validKeys.has(key)) {
      fieldErrors[field] = 'unknown_reference';
    }
  }
  if (Object.keys(fieldErrors).length > 0) {
    throw createValidationError(fieldErrors);
  }
}

/** Checks the photoKey of every entry of a request's `lines` array. */
export function assertLinePhotos(
  database: Database,
  lines: { photoKey?: string | null }[],
): Promise<void> {
  const entries = lines.map((line, index) => [
    `lines.${index}.photoKey`,
    line.photoKey,
  ]);
  return assertMediaKind(database, 'photo', Object.fromEntries(entries));
}
