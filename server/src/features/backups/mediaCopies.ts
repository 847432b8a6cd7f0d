import { hash as computeHash } from 'node:crypto';
import path from 'node:path';

import type { MediaSize } from '@kulis/domain';

import { readIntactFile } from '../media/integrity';
import { MediaStore } from '../media/mediaStore';
import type { StoredMedia } from './repository';
import { type ManifestFile, matchesHash } from './snapshots';

export interface MediaStores {
  serverStore: MediaStore;
  backupStore: MediaStore;
}

export interface MediaBackup {
  files: ManifestFile[];
  copiedFileCount: number;
  /** The files that are intact neither on the server nor in the backup, unless an earlier backup reported them. */
  lostPaths: string[];
}

export function createBackupStore(
  backupDirectory: string,
  installationId: string,
): MediaStore {
  return new MediaStore(path.join(backupDirectory, 'media'), installationId);
}

/** Copies the files that the backup lacks or holds damaged. A damaged file of the server is never copied. */
export async function backUpMedia(
  { serverStore, backupStore }: MediaStores,
  mediaRecords: StoredMedia[],
  previousFiles: ManifestFile[],
): Promise<MediaBackup> {
  const previousHashes = new Map(
    previousFiles.map(({ key, size, hash }) => [
      backupStore.getFilePath(key, size),
      hash,
    ]),
  );
  const result: MediaBackup = { files: [], copiedFileCount: 0, lostPaths: [] };

  async function backUpFile(
    media: StoredMedia,
    size: MediaSize,
  ): Promise<string | null> {
    const copyPath = backupStore.getFilePath(media.key, size);
    const previousHash = previousHashes.get(copyPath);
    const expectedHash =
      size === 'original' ? media.contentHash.toString('hex') : previousHash;
    if (expectedHash && (await matchesHash(copyPath, expectedHash))) {
      return expectedHash;
    }
    const content = await readIntactFile(serverStore, media, size);
    if (content) {
      await backupStore.writeFiles(media.key, { [size]: content });
      result.copiedFileCount += 1;
      return computeHash('sha256', content);
    }
    if (previousHash !== null) {
      result.lostPaths.push(serverStore.getFilePath(media.key, size));
    }
    return null;
  }

  for (const media of mediaRecords) {
    for (const size of listSizes(media)) {
      result.files.push({
        key: media.key,
        size,
        hash: await backUpFile(media, size),
      });
    }
  }
  return result;
}

/** Copies the files that the server lacks or holds damaged. Resolves to those that are damaged in the backup too. */
export async function restoreMedia(
  { serverStore, backupStore }: MediaStores,
  files: ManifestFile[],
): Promise<string[]> {
  const damagedPaths: string[] = [];
  for (const { key, size, hash } of files) {
    if (
      !hash ||
      (await matchesHash(serverStore.getFilePath(key, size), hash))
    ) {
      continue;
    }
    const content = await backupStore.readFile(key, size);
    if (content && computeHash('sha256', content) === hash) {
      await serverStore.writeFiles(key, { [size]: content });
    } else {
      damagedPaths.push(backupStore.getFilePath(key, size));
    }
  }
  return damagedPaths;
}

function listSizes({ kind }: StoredMedia): MediaSize[] {
  return kind === 'photo' ? ['original', 'thumbnail'] : ['original'];
}
