import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

/**
 * Resolves once the files and their directory entries are flushed to disk. A failed write leaves no partial
 * file. temporaryDirectory must be on the file system of directory.
 */
export async function writeFilesDurably(
  directory: string,
  contentsByName: Record<string, Buffer | string>,
  temporaryDirectory: string,
): Promise<void> {
  const files = Object.entries(contentsByName).map(([fileName, content]) => ({
    content,
    temporaryPath: path.join(temporaryDirectory, randomUUID()),
    finalPath: path.join(directory, fileName),
  }));
  try {
    for (const { temporaryPath, content } of files) {
      await fs.writeFile(temporaryPath, content, { flush: true });
    }
    await createDirectory(directory);
    for (const { temporaryPath, finalPath } of files) {
      await fs.rename(temporaryPath, finalPath);
    }
  } catch (error) {
    for (const { temporaryPath } of files) {
      await fs.rm(temporaryPath, { force: true });
    }
    throw error;
  }
  await syncDirectory(directory);
}

export async function syncDirectory(directory: string): Promise<void> {
  const handle = await fs.open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** For the catch of a read whose file or directory may not exist. */
export function ignoreMissingPath(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT' && error.code !== 'ENOTDIR') {
    throw error;
  }
}

/** Also ignores a bad sector, which loses one file. A permission error would apply to every file. */
export function ignoreLostFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'EIO') {
    ignoreMissingPath(error);
  }
}

async function createDirectory(directory: string): Promise<void> {
  const createdDirectory = await fs.mkdir(directory, { recursive: true });
  if (createdDirectory) {
    await syncDirectory(path.dirname(directory));
  }
}
