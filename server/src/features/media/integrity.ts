import { subtle } from 'node:crypto';

import type { MediaSize } from '@kulis/domain';

import type { MediaStore } from './mediaStore';
import type { MediaRecord } from './repository';

const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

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

/** Runs in the thread pool, because an exported document can have tens of megabytes. */
export async function hashContent(content: Buffer): Promise<Buffer> {
  return Buffer.from(
    await subtle.digest('SHA-256', content as Buffer<ArrayBuffer>),
  );
}
