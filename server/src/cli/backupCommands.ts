import path from 'node:path';

import type { Command } from 'commander';

import { readStorageConfig } from '../config';
import { createBackup } from '../features/backups/createBackup';
import { restoreBackup } from '../features/backups/restoreBackup';
import { verifyBackup } from '../features/backups/verifyBackup';

export function registerBackupCommands(program: Command): void {
  program
    .command('create-backup <backupDirectory>')
    .description('add a snapshot of the database and of MEDIA_DIRECTORY')
    .action(runCreateBackup);

  program
    .command('verify-backup <backupDirectory>')
    .description('list the snapshots and check the hash of every file')
    .action(runVerifyBackup);

  program
    .command('restore-backup <backupDirectory>')
    .description('fill an empty database and MEDIA_DIRECTORY from a snapshot')
    .option(
      '--snapshot <name>',
      'the snapshot to restore (default: the newest)',
    )
    .action(runRestoreBackup);
}

async function runCreateBackup(backupDirectory: string): Promise<void> {
  const { snapshotName, files, copiedFileCount, lostPaths } =
    await createBackup(
      readStorageConfig(process.env),
      resolveBackupDirectory(backupDirectory),
    );
  console.log(
    `Created snapshot ${snapshotName}. Copied ${copiedFileCount} of ${files.length} media files.`,
  );
  assertNoDamagedFiles(
    'The snapshot lacks these files, which are missing or damaged on the server:',
    lostPaths,
  );
}

async function runVerifyBackup(backupDirectory: string): Promise<void> {
  const { snapshotNames, fileCount, damagedPaths } = await verifyBackup(
    resolveBackupDirectory(backupDirectory),
  );
  console.log(snapshotNames.join('\n'));
  assertNoDamagedFiles('These files are missing or damaged:', damagedPaths);
  console.log(`All ${fileCount} files of these snapshots are intact.`);
}

async function runRestoreBackup(
  backupDirectory: string,
  options: { snapshot?: string },
): Promise<void> {
  const { backupCreatedAt, nextSaleNumber, damagedPaths } = await restoreBackup(
    readStorageConfig(process.env),
    resolveBackupDirectory(backupDirectory),
    options.snapshot,
  );
  console.log(
    `Restored the state of ${backupCreatedAt}. The next sale number is ${nextSaleNumber}.`,
  );
  assertNoDamagedFiles(
    'The server can start, but these files are missing or damaged and were not restored:',
    damagedPaths,
  );
}

function resolveBackupDirectory(backupDirectory: string): string {
  // An unset shell variable would otherwise select the working directory.
  if (!backupDirectory.trim()) {
    throw new Error('backupDirectory must not be empty');
  }
  return path.resolve(backupDirectory);
}

function assertNoDamagedFiles(heading: string, filePaths: string[]): void {
  if (filePaths.length > 0) {
    throw new Error([heading, ...filePaths].join('\n'));
  }
}
