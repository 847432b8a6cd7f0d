import path from 'node:path';

const MODIFIED_AT_MS = 1_800_000_000_000;

/** An in-memory `fs` of react-native-blob-util that rejects whatever either platform rejects. */
export class FakeBlobFileSystem {
  readonly dirs = { DocumentDir: '/Documents', CacheDir: '/Caches' };
  readonly files = new Map<string, string>();
  private readonly directories = new Set<string>();

  clear(): void {
    this.files.clear();
    this.directories.clear();
  }

  async exists(entryPath: string): Promise<boolean> {
    return this.files.has(entryPath) || this.directories.has(entryPath);
  }

  async mkdir(directoryPath: string): Promise<void> {
    if (this.directories.has(directoryPath)) {
      throw new Error(`EEXIST: ${directoryPath}`);
    }
    this.directories.add(directoryPath);
  }

  async unlink(filePath: string): Promise<void> {
    if (!this.files.delete(filePath)) {
      throw new Error(`ENOENT: ${filePath}`);
    }
  }

  async cp(sourcePath: string, destinationPath: string): Promise<void> {
    if (this.files.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    if (!this.directories.has(path.dirname(destinationPath))) {
      throw new Error(`ENOENT: ${path.dirname(destinationPath)}`);
    }
    this.files.set(destinationPath, this.getContent(sourcePath));
  }

  async mv(sourcePath: string, destinationPath: string): Promise<void> {
    await this.cp(sourcePath, destinationPath);
    await this.unlink(sourcePath);
  }

  async slice(
    sourcePath: string,
    destinationPath: string,
    start: number,
    end: number,
  ): Promise<void> {
    this.files.set(
      destinationPath,
      this.getContent(sourcePath).slice(start, end),
    );
  }

  async writeFile(filePath: string, content: string): Promise<void> {
    if (!this.directories.has(path.dirname(filePath))) {
      throw new Error(`ENOENT: ${path.dirname(filePath)}`);
    }
    this.files.set(filePath, content);
  }

  async readFile(
    filePath: string,
    encoding: 'utf8' | 'base64',
  ): Promise<string> {
    return Buffer.from(this.getContent(filePath)).toString(encoding);
  }

  async stat(filePath: string): Promise<{ size: number }> {
    return { size: this.getContent(filePath).length };
  }

  async lstat(directoryPath: string): Promise<Record<string, string>[]> {
    if (!this.directories.has(directoryPath)) {
      throw new Error(`ENOENT: ${directoryPath}`);
    }
    return [...this.files]
      .filter(([filePath]) => path.dirname(filePath) === directoryPath)
      .map(([filePath, content]) => ({
        filename: path.basename(filePath),
        size: String(content.length),
        lastModified: String(MODIFIED_AT_MS),
      }));
  }

  private getContent(filePath: string): string {
    const content = this.files.get(filePath);
    if (content === undefined) {
      throw new Error(`ENOENT: ${filePath}`);
    }
    return content;
  }
}
