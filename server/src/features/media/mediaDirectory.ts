import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Client } from 'pg';

import type { Database } from '../../db/pool';
import {
  recordMediaDirectory,
  selectInstallation,
} from './installationRepository';
import { MARKER_FILE_NAME, MediaStore } from './mediaStore';
import { selectRandomKeys } from './repository';

const ADOPTION_SAMPLE_SIZE = 200;

/** Rejects unless mediaDirectory is this database's. A database without a media directory adopts it. */
export async function openMediaStore(
  database: Database | Client,
  mediaDirectory: string,
): Promise<MediaStore> {
  const { id, hasMediaDirectory } = await selectInstallation(database);
  const mediaStore = new MediaStore(mediaDirectory, id);
  if (existsSync(getRestoreFlagPath(mediaStore))) {
    throw new Error(
      `restore-backup has not finished: ${getRestoreFlagPath(mediaStore)} exists. If it was interrupted, repeat it with an empty database.`,
    );
  }
  const markedId = await mediaStore.readMarker();
  if (markedId === undefined && !hasMediaDirectory) {
    await assertAdoptable(database, mediaStore);
  } else if (markedId !== id) {
    throw createMismatchError(
      mediaStore,
      `its file ${MARKER_FILE_NAME} must hold ${id}, but ${markedId === undefined ? 'is missing' : `holds "${markedId}"`}`,
    );
  }
  await mediaStore.initializeDirectory().catch(cause => {
    throw new Error(`MEDIA_DIRECTORY is not writable: ${mediaDirectory}`, {
      cause,
    });
  });
  await recordMediaDirectory(database);
  return mediaStore;
}

/** The file exists from the start of a restore until its last step. */
export function getRestoreFlagPath({ directory }: MediaStore): string {
  return path.join(directory, 'restore-in-progress');
}

/**
 * Release 1.0.0 wrote no marker, so its directory is identified by its files. A majority decides, because that
 * release stored files in the mount point while the volume was unmounted.
 */
async function assertAdoptable(
  database: Database | Client,
  mediaStore: MediaStore,
): Promise<void> {
  const keys = await selectRandomKeys(database, ADOPTION_SAMPLE_SIZE);
  if (keys.length === 0 && (await mediaStore.hasMediaFiles())) {
    throw createMismatchError(
      mediaStore,
      'it has media files, but the database has none',
    );
  }
  const foundCount = keys.filter(key =>
    existsSync(mediaStore.getFilePath(key, 'original')),
  ).length;
  if (keys.length > 0 && foundCount <= keys.length / 2) {
    throw createMismatchError(
      mediaStore,
      `it has only ${foundCount} of ${keys.length} files sampled from the database`,
    );
  }
}

function createMismatchError({ directory }: MediaStore, reason: string): Error {
  return new Error(
    `MEDIA_DIRECTORY ${directory} does not belong to the database at DATABASE_URL: ${reason}. ` +
      'Mount the media volume or correct the variables.',
  );
}
