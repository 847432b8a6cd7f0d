import type { FileStore } from '../device/fileServices';
import {
  getDownloadedPhotoFile,
  getDownloadedPhotoKey,
  parseLocalFileName,
} from './mediaFiles';

const MAX_DOWNLOAD_BYTES = 300_000_000;
/** Another app may still be reading a shared file. */
const EXPORT_LIFETIME_MS = 24 * 60 * 60_000;

/**
 * Turns the user's unused photos into downloads, which are bounded, and deletes the other unused files.
 * Resolves to their media keys.
 */
export async function releaseLocalFiles(
  fileStore: FileStore,
  ownerId: string,
  isUsed: (mediaKey: string) => boolean,
): Promise<string[]> {
  const releasedKeys: string[] = [];
  for (const { fileName } of await fileStore.listFiles('documents')) {
    const { userId, mediaKey, fileType } = parseLocalFileName(fileName);
    if (userId !== ownerId || isUsed(mediaKey)) {
      continue;
    }
    const file = { directory: 'documents', fileName } as const;
    await (fileType === 'jpg'
      ? fileStore.moveFile(file, getDownloadedPhotoFile(mediaKey, 'original'))
      : fileStore.deleteFile(file));
    releasedKeys.push(mediaKey);
  }
  return releasedKeys;
}

/** Deletes the oldest downloads until the directory is within its limit. Resolves to their photo keys. */
export async function evictDownloads(
  fileStore: FileStore,
  isRetained: (fileName: string) => boolean,
): Promise<string[]> {
  const files = (await fileStore.listFiles('downloads')).sort(
    (left, right) => left.modifiedAtMs - right.modifiedAtMs,
  );
  let totalByteCount = files.reduce((sum, file) => sum + file.byteCount, 0);
  const evictedKeys: string[] = [];
  for (const { fileName, byteCount } of files) {
    if (totalByteCount > MAX_DOWNLOAD_BYTES && !isRetained(fileName)) {
      await fileStore.deleteFile({ directory: 'downloads', fileName });
      totalByteCount -= byteCount;
      evictedKeys.push(getDownloadedPhotoKey(fileName));
    }
  }
  return evictedKeys;
}

export async function deleteOldExports(fileStore: FileStore): Promise<void> {
  for (const { fileName, modifiedAtMs } of await fileStore.listFiles(
    'exports',
  )) {
    if (Date.now() - modifiedAtMs > EXPORT_LIFETIME_MS) {
      await fileStore.deleteFile({ directory: 'exports', fileName });
    }
  }
}
