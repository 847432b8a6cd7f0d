import { randomUUID } from 'node:crypto';

import type {
  FileDirectory,
  FileInfo,
  FileStore,
  StoredFile,
} from '@kulis/app/src/device/fileServices';

export class FakeFileStore implements FileStore {
  /** Changing it simulates the new container that iOS gives an updated app. */
  containerPath = '/container-1';
  isFull = false;
  private readonly files = new Map<
    string,
    { content: Buffer; modifiedAtMs: number }
  >();
  private readonly temporaryFiles = new Map<string, Buffer>();

  createTemporaryFile(content: Buffer): string {
    const uri = `file:///tmp/${randomUUID()}`;
    this.temporaryFiles.set(uri, content);
    return uri;
  }

  readFile(file: StoredFile): Buffer {
    return requireContent(
      this.files.get(getPath(file))?.content,
      getPath(file),
    );
  }

  writeFile(file: StoredFile, content: Buffer): void {
    if (this.isFull) {
      throw new Error(`ENOSPC: no space left for ${getPath(file)}`);
    }
    this.files.set(getPath(file), { content, modifiedAtMs: Date.now() });
  }

  async importFile(
    temporaryUri: string,
    destination: StoredFile,
  ): Promise<void> {
    this.writeFile(
      destination,
      requireContent(this.temporaryFiles.get(temporaryUri), temporaryUri),
    );
    this.temporaryFiles.delete(temporaryUri);
  }

  async moveFile(source: StoredFile, destination: StoredFile): Promise<void> {
    this.writeFile(destination, this.readFile(source));
    this.files.delete(getPath(source));
  }

  async copyFile(source: StoredFile, destination: StoredFile): Promise<void> {
    this.writeFile(destination, this.readFile(source));
  }

  async writeTextFile(file: StoredFile, text: string): Promise<void> {
    this.writeFile(file, Buffer.from(text));
  }

  async findFileUri(file: StoredFile): Promise<string | null> {
    return this.files.has(getPath(file))
      ? `file://${this.containerPath}/${getPath(file)}`
      : null;
  }

  async getByteCount(file: StoredFile): Promise<number> {
    return this.readFile(file).length;
  }

  async readFirstBytes(
    file: StoredFile,
    byteCount: number,
  ): Promise<Uint8Array> {
    return this.readFile(file).subarray(0, byteCount);
  }

  async listFiles(directory: FileDirectory): Promise<FileInfo[]> {
    return [...this.files]
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, { content, modifiedAtMs }]) => ({
        fileName: path.slice(directory.length + 1),
        byteCount: content.length,
        modifiedAtMs,
      }));
  }

  async deleteFile(file: StoredFile): Promise<void> {
    this.files.delete(getPath(file));
  }
}

function getPath({ directory, fileName }: StoredFile): string {
  return `${directory}/${fileName}`;
}

function requireContent(content: Buffer | undefined, path: string): Buffer {
  if (!content) {
    throw new Error(`ENOENT: no such file ${path}`);
  }
  return content;
}
