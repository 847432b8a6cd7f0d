import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { z } from 'zod';

import { mediaQuerySchema } from '@kulis/domain';

import {
  ignoreLostFile,
  ignoreMissingPath,
  syncDirectory,
} from '../media/durableFiles';

// A backup directory holds media/, which all snapshots share, and snapshots/<name>/ with a dump and a manifest.

/** The UTC time without colons, which some file systems reject. Names sort by time. */
const SNAPSHOT_NAME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d-\d\d-\d\d\.\d{3}Z$/;
/** The name of the snapshot that is being written or deleted. */
export const INCOMPLETE_SNAPSHOT_NAME = 'incomplete';

const manifestFileSchema = z.object({
  key: z.guid(),
  size: mediaQuerySchema.shape.size,
  /** SHA-256. Null for a file that the server lost before any backup had copied it. */
  hash: z.string().nullable(),
});
export type ManifestFile = z.output<typeof manifestFileSchema>;

const manifestSchema = z.object({
  installationId: z.guid(),
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()),
  dumpHash: z.string(),
  files: z.array(manifestFileSchema),
});
export type Manifest = z.output<typeof manifestSchema>;

/** Returns the complete snapshots, newest first. */
export async function listSnapshotNames(
  backupDirectory: string,
): Promise<string[]> {
  const names = await fs
    .readdir(getSnapshotPath(backupDirectory))
    .catch(ignoreMissingPath);
  return (names ?? [])
    .filter(name => SNAPSHOT_NAME_PATTERN.test(name))
    .sort()
    .reverse();
}

/** Like listSnapshotNames, but rejects when there is none. */
export async function requireSnapshotNames(
  backupDirectory: string,
): Promise<string[]> {
  const snapshotNames = await listSnapshotNames(backupDirectory);
  if (snapshotNames.length === 0) {
    throw new Error(`backupDirectory ${backupDirectory} holds no backup`);
  }
  return snapshotNames;
}

export function getDumpPath(
  backupDirectory: string,
  snapshotName: string,
): string {
  return getSnapshotPath(backupDirectory, snapshotName, 'database.dump');
}

export function getManifestPath(
  backupDirectory: string,
  snapshotName: string,
): string {
  return getSnapshotPath(backupDirectory, snapshotName, 'manifest.json');
}

/** Resolves to undefined when the manifest is missing or damaged. */
export async function readManifest(
  backupDirectory: string,
  snapshotName: string,
): Promise<Manifest | undefined> {
  const manifestText = await fs
    .readFile(getManifestPath(backupDirectory, snapshotName), 'utf8')
    .catch(ignoreLostFile);
  try {
    return manifestSchema.parse(JSON.parse(manifestText ?? ''));
  } catch {
    return undefined;
  }
}

export async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

export async function matchesHash(
  filePath: string,
  expectedHash: string,
): Promise<boolean> {
  return (await hashFile(filePath).catch(ignoreLostFile)) === expectedHash;
}

/** Replaces what an interrupted backup has left. */
export async function createIncompleteSnapshot(
  backupDirectory: string,
): Promise<void> {
  await deleteIncompleteSnapshot(backupDirectory);
  await fs.mkdir(getSnapshotPath(backupDirectory, INCOMPLETE_SNAPSHOT_NAME), {
    recursive: true,
    // A dump holds password hashes.
    mode: 0o700,
  });
}

export function deleteIncompleteSnapshot(
  backupDirectory: string,
): Promise<void> {
  return fs.rm(getSnapshotPath(backupDirectory, INCOMPLETE_SNAPSHOT_NAME), {
    recursive: true,
    force: true,
  });
}

/** Gives the incomplete snapshot its manifest and then, atomically, its name. Resolves to that name. */
export async function completeSnapshot(
  backupDirectory: string,
  manifest: Manifest,
): Promise<string> {
  const snapshotName = manifest.createdAt.replaceAll(':', '-');
  const incompletePath = getSnapshotPath(
    backupDirectory,
    INCOMPLETE_SNAPSHOT_NAME,
  );
  await fs.writeFile(
    getManifestPath(backupDirectory, INCOMPLETE_SNAPSHOT_NAME),
    JSON.stringify(manifest),
    { flush: true },
  );
  await syncDirectory(incompletePath);
  await fs.rename(
    incompletePath,
    getSnapshotPath(backupDirectory, snapshotName),
  );
  await syncDirectory(getSnapshotPath(backupDirectory));
  return snapshotName;
}

/** Renames first, so that an interruption leaves no part of a snapshot under its name. */
export async function deleteSnapshot(
  backupDirectory: string,
  snapshotName: string,
): Promise<void> {
  await fs.rename(
    getSnapshotPath(backupDirectory, snapshotName),
    getSnapshotPath(backupDirectory, INCOMPLETE_SNAPSHOT_NAME),
  );
  await deleteIncompleteSnapshot(backupDirectory);
}

function getSnapshotPath(
  backupDirectory: string,
  ...segments: string[]
): string {
  return path.join(backupDirectory, 'snapshots', ...segments);
}
