import {
  access,
  constants,
  mkdir,
  open,
  readFile,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';

import type { MediaSize } from '@kulis/domain';

export interface MediaStore {
  /** For worker threads, which read files themselves. */
  getFilePath(key: string, size: MediaSize): string;
  readFile(key: string, size: MediaSize): Promise<Buffer>;
  /** Resolves once the file and its directory entry are flushed to disk. */
  writeFile(key: string, size: MediaSize, content: Buffer): Promise<void>;
}

export async function createMediaStore(
  mediaDirectory: string,
): Promise<MediaStore> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch (error) {
    throw new Error(`MEDIA_DIRECTORY is not writable: ${mediaDirectory}`, {
      cause: error,
    });
  }

  function getFilePath(key: string, size: MediaSize): string {
    return path.resolve(mediaDirectory, key.slice(0, 2), `${key}.${size}`);
  }

  return {
    getFilePath,
    readFile: (key, size) => readFile(getFilePath(key, size)),
    async writeFile(key, size, content) {
      const filePath = getFilePath(key, size);
      const createdDirectory = await mkdir(path.dirname(filePath), {
        recursive: true,
      });
      if (createdDirectory) {
        await syncDirectory(mediaDirectory);
      }
      // A partial file has no row, so it is never served and the retry replaces it.
      await writeFile(filePath, content, { flush: true });
      await syncDirectory(path.dirname(filePath));
    },
  };
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
