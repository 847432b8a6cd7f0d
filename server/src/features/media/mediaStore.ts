import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { type MediaSize, RequestError } from '@kulis/domain';

import {
  ignoreLostFile,
  ignoreMissingPath,
  writeFilesDurably,
} from './durableFiles';

/** Holds the installation id of the database that the directory belongs to. */
export const MARKER_FILE_NAME = 'installation-id';
const SHARD_NAME_PATTERN = /^[0-9a-f]{2}$/;
/** Far longer than any write, because another server may be writing to the same directory. */
const TEMPORARY_FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;
/** About the size of a photo from the app. */
const PROBE_CONTENT = Buffer.alloc(256 * 1024);

/** The media files of one installation, in MEDIA_DIRECTORY or in a backup. */
export class MediaStore {
  readonly directory: string;
  private readonly temporaryDirectory: string;

  constructor(
    directory: string,
    readonly installationId: string,
  ) {
    this.directory = path.resolve(directory);
    this.temporaryDirectory = path.join(this.directory, 'tmp');
  }

  /** For worker threads, which read files themselves. */
  getFilePath(key: string, size: MediaSize): string {
    return path.join(this.getShardDirectory(key), `${key}.${size}`);
  }

  /** Resolves to undefined when the file is missing or has a bad sector. */
  readFile(key: string, size: MediaSize): Promise<Buffer | undefined> {
    return fs.readFile(this.getFilePath(key, size)).catch(ignoreLostFile);
  }

  /** Resolves once the files are flushed to disk. A failed write leaves no partial file. */
  async writeFiles(
    key: string,
    contentsBySize: Partial<Record<MediaSize, Buffer>>,
  ): Promise<void> {
    const entries = Object.entries(contentsBySize)
      .filter(([, content]) => content)
      .map(([size, content]) => [`${key}.${size}`, content]);
    await this.assertAvailable();
    await writeFilesDurably(
      this.getShardDirectory(key),
      Object.fromEntries(entries),
      this.temporaryDirectory,
    );
    // After an unmount during the write, the files are in the mount point, where the next mount hides them.
    await this.assertAvailable();
  }

  /** Rejects while the volume is unmounted, or another one is mounted in its place. */
  async assertAvailable(): Promise<void> {
    if ((await this.readMarker()) !== this.installationId) {
      throw new RequestError(
        'media_unavailable',
        'MEDIA_DIRECTORY is unmounted or belongs to another database',
      );
    }
  }

  /** Writes and deletes a file, because the free space alone reveals neither a quota nor a read-only mount. */
  async assertWritable(): Promise<void> {
    await this.assertAvailable();
    const probePath = path.join(this.temporaryDirectory, randomUUID());
    try {
      await fs.writeFile(probePath, PROBE_CONTENT);
    } finally {
      await fs.rm(probePath, { force: true });
    }
  }

  /** Resolves to the id of the installation that the directory belongs to, if any. */
  async readMarker(): Promise<string | undefined> {
    const markerText = await fs
      .readFile(path.join(this.directory, MARKER_FILE_NAME), 'utf8')
      .catch(ignoreMissingPath);
    return markerText?.trim();
  }

  /** Creates the directory if it is missing, and marks it as this installation's. */
  async initializeDirectory(): Promise<void> {
    await fs.mkdir(this.temporaryDirectory, { recursive: true });
    await fs.access(this.directory, fs.constants.W_OK);
    // Rewriting the marker would keep the server from starting on a full disk.
    if ((await this.readMarker()) !== this.installationId) {
      await writeFilesDurably(
        this.directory,
        { [MARKER_FILE_NAME]: `${this.installationId}\n` },
        this.temporaryDirectory,
      );
    }
  }

  async hasMediaFiles(): Promise<boolean> {
    const names = await fs.readdir(this.directory).catch(ignoreMissingPath);
    return (names ?? []).some(name => SHARD_NAME_PATTERN.test(name));
  }

  /** Deletes what a killed process was writing. */
  async deleteStaleTemporaryFiles(now: Date): Promise<void> {
    for (const fileName of await fs.readdir(this.temporaryDirectory)) {
      const filePath = path.join(this.temporaryDirectory, fileName);
      // A write in progress can rename its file after readdir.
      const stats = await fs.stat(filePath).catch(ignoreMissingPath);
      if (stats && now.getTime() - stats.mtimeMs > TEMPORARY_FILE_LIFETIME_MS) {
        await fs.rm(filePath, { force: true });
      }
    }
  }

  private getShardDirectory(key: string): string {
    return path.join(this.directory, key.slice(0, 2));
  }
}
