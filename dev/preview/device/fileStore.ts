import { createStore, del, entries, get, set } from 'idb-keyval';

import type { FileStore, StoredFile } from '@kulis/app/src/device/fileServices';

const store = createStore('fileStore', 'files');
const objectUrlsByPath = new Map<string, string>();
const temporaryFilesByUri = new Map<string, Blob>();

function getPath({ directory, fileName }: StoredFile): string {
  return `${directory}/${fileName}`;
}

/** As on a phone, the URI of a moved or deleted file stops working. */
function revokeFileUri(file: StoredFile): void {
  const objectUrl = objectUrlsByPath.get(getPath(file));
  if (objectUrl) {
    URL.revokeObjectURL(objectUrl);
    objectUrlsByPath.delete(getPath(file));
  }
}

/** Returns a URI that fileStore.importFile accepts once. */
export function createTemporaryFile(content: Blob): string {
  const uri = URL.createObjectURL(content);
  temporaryFilesByUri.set(uri, content);
  return uri;
}

export async function readFile(file: StoredFile): Promise<File> {
  const content = await get<File>(getPath(file), store);
  if (!content) {
    throw new Error(`File does not exist: ${getPath(file)}`);
  }
  return content;
}

export async function writeFile(
  file: StoredFile,
  content: Blob,
): Promise<void> {
  // Without a copy of the bytes, the new file would depend on the file behind content.
  const bytes = await content.arrayBuffer();
  await set(
    getPath(file),
    new File([bytes], file.fileName, { type: content.type }),
    store,
  );
  revokeFileUri(file);
}

async function copyFile(
  source: StoredFile,
  destination: StoredFile,
): Promise<void> {
  await writeFile(destination, await readFile(source));
}

async function deleteFile(file: StoredFile): Promise<void> {
  await del(getPath(file), store);
  revokeFileUri(file);
}

export const fileStore: FileStore = {
  copyFile,
  deleteFile,
  writeTextFile: (file, text) =>
    writeFile(file, new Blob([text], { type: 'text/plain' })),
  async importFile(temporaryUri, destination) {
    const content = temporaryFilesByUri.get(temporaryUri);
    if (!content) {
      throw new Error(`Temporary file does not exist: ${temporaryUri}`);
    }
    await writeFile(destination, content);
    temporaryFilesByUri.delete(temporaryUri);
    URL.revokeObjectURL(temporaryUri);
  },
  async moveFile(source, destination) {
    await copyFile(source, destination);
    await deleteFile(source);
  },
  async findFileUri(file) {
    const path = getPath(file);
    const content = await get<File>(path, store);
    if (!content) {
      return null;
    }
    const objectUrl =
      objectUrlsByPath.get(path) ?? URL.createObjectURL(content);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },
  async getByteCount(file) {
    return (await readFile(file)).size;
  },
  async readFirstBytes(file, byteCount) {
    const content = await readFile(file);
    return new Uint8Array(await content.slice(0, byteCount).arrayBuffer());
  },
  async listFiles(directory) {
    const files = await entries<string, File>(store);
    return files
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([, content]) => ({
        fileName: content.name,
        byteCount: content.size,
        modifiedAtMs: content.lastModified,
      }));
  },
};
