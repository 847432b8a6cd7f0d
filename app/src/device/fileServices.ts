/**
 * "documents" holds files that exist only on this phone; the system never removes them.
 * "downloads" holds copies of server media; the app bounds its size, and it is not backed up.
 * "exports" is in the system's cache directory, the only one that the share sheet can read on Android.
 */
export type FileDirectory = 'documents' | 'downloads' | 'exports';

/** iOS changes the container path on app update, so a file is never identified by its URI. */
export interface StoredFile {
  directory: FileDirectory;
  fileName: string;
}

export interface FileInfo {
  fileName: string;
  byteCount: number;
  modifiedAtMs: number;
}

export interface FileStore {
  /** Moves a temporary file of the camera, gallery, resizer or document picker. Replaces destination. */
  importFile(temporaryUri: string, destination: StoredFile): Promise<void>;
  /** Replaces destination. */
  moveFile(source: StoredFile, destination: StoredFile): Promise<void>;
  /** Replaces destination. */
  copyFile(source: StoredFile, destination: StoredFile): Promise<void>;
  /** Replaces file. The encoding is UTF-8. */
  writeTextFile(file: StoredFile, text: string): Promise<void>;
  /** Resolves to a URI for an Image source; to null when the file does not exist. */
  findFileUri(file: StoredFile): Promise<string | null>;
  getByteCount(file: StoredFile): Promise<number>;
  /** Reads at most byteCount bytes from the start of the file. */
  readFirstBytes(file: StoredFile, byteCount: number): Promise<Uint8Array>;
  listFiles(directory: FileDirectory): Promise<FileInfo[]>;
  /** Succeeds when the file does not exist. */
  deleteFile(file: StoredFile): Promise<void>;
}

export interface TransferRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  file: StoredFile;
  signal: AbortSignal;
  /** fraction runs from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface TransferResponse {
  status: number;
  /** Header names are in lower case. */
  headers: Record<string, string>;
  /** Empty for a download with a 2xx status. */
  bodyText: string;
}

/** Both methods resolve for every HTTP status, and reject on a network error or an abort. */
export interface FileTransfer {
  /** Sends request.file as the multipart field `file`. */
  uploadFile(
    request: TransferRequest & { contentType: string },
  ): Promise<TransferResponse>;
  /** Leaves request.file in place only when the status is 2xx and the body is complete. Rejects with a LocalError when it cannot be stored. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
}
