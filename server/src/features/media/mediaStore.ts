import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import type { MediaSize } from '@kulis/domain';

/** Far longer than any write, because another server may be writing to the same directory. */
const TEMPORARY_FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;

export interface MediaContent {
  content: Buffer;
  thumbnail?: Buffer;
}

export interface MediaStore {
  /** For worker threads, which read files themselves. */
  getFilePath(key: string, size: MediaSize): string;
  readFile(key: string, size: MediaSize): Promise<Buffer>;
  /** Resolves once the files and their directory entries are flushed to disk. A failed write leaves no partial file. */
  writeFiles(key: string, media: MediaContent): Promise<void>;
  /** Deletes what a killed process was writing. */
  deleteStaleTemporaryFiles(now: Date): Promise<void>;
}

export async function createMediaStore(
  mediaDirectory: string,
): Promise<MediaStore> {
  const temporaryDirectory = path.resolve(mediaDirectory, 'tmp');
  try {
    await fs.mkdir(temporaryDirectory, { recursive: true });
    await fs.access(mediaDirectory, fs.constants.W_OK);
  } catch (error) {
    throw new Error(`MEDIA_DIRECTORY is not writable: ${mediaDirectory}`, {
      cause: error,
    });
  }

  function getShardDirectory(key: string): string {
    return path.resolve(mediaDirectory, key.slice(0, 2));
  }

  function getFilePath(key: string, size: MediaSize): string {
    return path.join(getShardDirectory(key), `${key}.${size}`);
  }

  async function writeFiles(
    key: string,
    { content, thumbnail }: MediaContent,
  ): Promise<void> {
    const originalPath = path.join(temporaryDirectory, randomUUID());
    const thumbnailPath = path.join(temporaryDirectory, randomUUID());
    try {
      await fs.writeFile(originalPath, content, { flush: true });
      await createDirectory(getShardDirectory(key));
      if (thumbnail) {
        await fs.writeFile(thumbnailPath, thumbnail, { flush: true });
        await fs.rename(thumbnailPath, getFilePath(key, 'thumbnail'));
      }
      await fs.rename(originalPath, getFilePath(key, 'original'));
    } catch (error) {
      await fs.rm(originalPath, { force: true });
      await fs.rm(thumbnailPath, { force: true });
      throw error;
    }
    await syncDirectory(getShardDirectory(key));
  }

  return {
    getFilePath,
    readFile: (key, size) => fs.readFile(getFilePath(key, size)),
    writeFiles,
    deleteStaleTemporaryFiles: now =>
      deleteFilesModifiedBefore(
        temporaryDirectory,
        now.getTime() - TEMPORARY_FILE_LIFETIME_MS,
      ),
  };
}

async function createDirectory(directory: string): Promise<void> {
  const createdDirectory = await fs.mkdir(directory, { recursive: true });
  if (createdDirectory) {
    await syncDirectory(path.dirname(directory));
  }
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await fs.open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function deleteFilesModifiedBefore(
  directory: string,
  timeMs: number,
): Promise<void> {
  for (const fileName of await fs.readdir(directory)) {
    const filePath = path.join(directory, fileName);
    // A write in progress can rename its file after readdir.
    const stats = await fs.stat(filePath).catch(() => undefined);
    if (stats && stats.mtimeMs < timeMs) {
      await fs.rm(filePath, { force: true });
    }
  }
}
