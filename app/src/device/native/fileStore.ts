import { Platform } from 'react-native';
import { Mutex } from 'async-mutex';
import BlobUtil from 'react-native-blob-util';

import type {
  FileDirectory,
  FileInfo,
  FileStore,
  StoredFile,
} from '../fileServices';
import {
  convertUriToPath,
  createTemporaryPath,
  getDirectoryPath,
  getFilePath,
  getFileUri,
} from './filePaths';

const { fs } = BlobUtil;

// Creating a directory, replacing a file and listing files each take several native steps, which must not interleave.
const directoryMutex = new Mutex();

async function ensureDirectory(directory: FileDirectory): Promise<void> {
  const directoryPath = getDirectoryPath(directory);
  if (await fs.exists(directoryPath)) {
    return;
  }
  await fs.mkdir(directoryPath);
  // AndroidManifest.xml disables backup for the whole app.
  if (directory === 'downloads' && Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(directoryPath);
  }
}

export async function deletePath(path: string): Promise<void> {
  // unlink rejects a missing file on Android.
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export function replaceFile(
  operation: 'mv' | 'cp',
  sourcePath: string,
  destination: StoredFile,
): Promise<void> {
  const destinationPath = getFilePath(destination);
  return directoryMutex.runExclusive(async () => {
    // Without these two guards, a repeated move would delete the only copy.
    if (!(await fs.exists(sourcePath))) {
      throw new Error(`sourcePath does not exist: ${sourcePath}`);
    }
    if (sourcePath === destinationPath) {
      return;
    }
    await ensureDirectory(destination.directory);
    // mv and cp reject an existing destination on iOS.
    await deletePath(destinationPath);
    await fs[operation](sourcePath, destinationPath);
  });
}

function writeTextFile(file: StoredFile, text: string): Promise<void> {
  return directoryMutex.runExclusive(async () => {
    await ensureDirectory(file.directory);
    await fs.writeFile(getFilePath(file), text, 'utf8');
  });
}

async function findFileUri(file: StoredFile): Promise<string | null> {
  return (await fs.exists(getFilePath(file))) ? getFileUri(file) : null;
}

async function getByteCount(file: StoredFile): Promise<number> {
  const { size } = await fs.stat(getFilePath(file));
  return size;
}

async function readFirstBytes(
  file: StoredFile,
  byteCount: number,
): Promise<Uint8Array> {
  // readFile has no range parameter, and file can be too large for memory.
  const slicePath = createTemporaryPath();
  try {
    await fs.slice(getFilePath(file), slicePath, 0, byteCount);
    const binaryText = BlobUtil.base64.decode(
      await fs.readFile(slicePath, 'base64'),
    );
    return Uint8Array.from(binaryText, character => character.charCodeAt(0));
  } finally {
    await deletePath(slicePath);
  }
}

function listFiles(directory: FileDirectory): Promise<FileInfo[]> {
  return directoryMutex.runExclusive(async () => {
    await ensureDirectory(directory);
    const entries = await fs.lstat(getDirectoryPath(directory));
    // lstat returns strings for the fields that its typings declare as numbers.
    return entries.map(entry => ({
      fileName: entry.filename,
      byteCount: Number(entry.size),
      modifiedAtMs: Number(entry.lastModified),
    }));
  });
}

export const fileStore: FileStore = {
  importFile: async (temporaryUri, destination) =>
    replaceFile('mv', convertUriToPath(temporaryUri), destination),
  moveFile: (source, destination) =>
    replaceFile('mv', getFilePath(source), destination),
  copyFile: (source, destination) =>
    replaceFile('cp', getFilePath(source), destination),
  writeTextFile,
  findFileUri,
  getByteCount,
  readFirstBytes,
  listFiles,
  deleteFile: file =>
    directoryMutex.runExclusive(() => deletePath(getFilePath(file))),
};
