import { createBackupStore } from './mediaCopies';
import {
  getDumpPath,
  getManifestPath,
  matchesHash,
  readManifest,
  requireSnapshotNames,
} from './snapshots';

export interface VerificationResult {
  /** Newest first. */
  snapshotNames: string[];
  /** Dumps and media files. */
  fileCount: number;
  damagedPaths: string[];
}

/** Checks the hash of every file of every snapshot. Needs no database. */
export async function verifyBackup(
  backupDirectory: string,
): Promise<VerificationResult> {
  const snapshotNames = await requireSnapshotNames(backupDirectory);
  const damagedPaths: string[] = [];
  const hashesByPath = new Map<string, string>();

  // Oldest first: a repeated upload can have replaced a lost thumbnail with different bytes.
  for (const snapshotName of [...snapshotNames].reverse()) {
    const manifest = await readManifest(backupDirectory, snapshotName);
    if (!manifest) {
      damagedPaths.push(getManifestPath(backupDirectory, snapshotName));
      continue;
    }
    hashesByPath.set(
      getDumpPath(backupDirectory, snapshotName),
      manifest.dumpHash,
    );
    const backupStore = createBackupStore(
      backupDirectory,
      manifest.installationId,
    );
    for (const { key, size, hash } of manifest.files) {
      if (hash) {
        hashesByPath.set(backupStore.getFilePath(key, size), hash);
      }
    }
  }

  for (const [filePath, expectedHash] of hashesByPath) {
    if (!(await matchesHash(filePath, expectedHash))) {
      damagedPaths.push(filePath);
    }
  }
  return { snapshotNames, fileCount: hashesByPath.size, damagedPaths };
}
