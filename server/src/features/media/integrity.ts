import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type { MediaSize } from '@kulis/domain';

import type { MediaStore } from './mediaStore';
import type { MediaRecord } from './repository';

const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

const HASH_CHUNK_BYTES = 256 * 1024;

/** Resolves to undefined when the file is missing or damaged. */
export async function readIntactFile(
  mediaStore: MediaStore,
  { key, contentHash }: Pick<MediaRecord, 'key' | 'contentHash'>,
  size: MediaSize,
): Promise<Buffer | undefined> {
  const content = await mediaStore.readFile(key, size);
  if (!content) {
    await mediaStore.assertAvailable();
    return undefined;
  }
  // The database has no hash of a thumbnail, so only its truncation is detected.
  const isIntact =
    size === 'thumbnail'
      ? isCompleteJpeg(content)
      : contentHash.equals(await hashContent(content));
  return isIntact ? content : undefined;
}

export function isCompleteJpeg(content: Buffer): boolean {
  return content.subarray(-JPEG_END_MARKER.length).equals(JPEG_END_MARKER);
}

/** Yields between chunks. One call on a 25 MB export stalls other requests, as does the copy that WebCrypto makes. */
export async function hashContent(content: Buffer): Promise<Buffer> {
  const hash = createHash('sha256');
  for (let offset = 0; offset < content.length; offset += HASH_CHUNK_BYTES) {
    hash.update(content.subarray(offset, offset + HASH_CHUNK_BYTES));
    await setImmediate();
  }
  return hash.digest();
}
