import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Returns a new directory, and registers a jest hook that removes it after the file's tests. */
export function setUpTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'kulis-import-'));
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}
