import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import type { FileDirectory, StoredFile } from '../fileServices';

const FILE_URI_PREFIX = 'file://';

export function getDirectoryPath(directory: FileDirectory): string {
  const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;
  return `${directory === 'exports' ? CacheDir : DocumentDir}/${directory}`;
}

export function getFilePath(file: StoredFile): string {
  return `${getDirectoryPath(file.directory)}/${file.fileName}`;
}

export function createTemporaryPath(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/${createUuid()}.tmp`;
}

/** react-native-blob-util takes plain paths. The other libraries parse URIs, in which "#" would end the path. */
export function convertPathToUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_URI_PREFIX)) {
    throw new Error(`uri must start with ${FILE_URI_PREFIX}: ${uri}`);
  }
  return decodeURIComponent(uri.slice(FILE_URI_PREFIX.length));
}

export function getFileUri(file: StoredFile): string {
  return convertPathToUri(getFilePath(file));
}
