import { Mutex } from 'async-mutex';
import { v4 as generateUuid } from 'uuid';

import {
  hasPdfSignature,
  MAX_UPLOAD_BYTES,
  PDF_HEADER_BYTE_COUNT,
  type PhotoSource,
} from '@kulis/domain';

import { LocalError, throwStorageError } from '../api/errors';
import type { DeviceServices, PickedDocument } from '../device/deviceServices';
import type { StoredFile } from '../device/fileServices';
import type { DraftChanges } from '../storage/draftsSlice';
import type { UploadOperation } from '../sync/pendingWrite';
import type { WriteQueue } from '../sync/WriteQueue';
import {
  getDownloadedPhotoFile,
  getLocalFile,
  type LocalFileType,
} from './mediaFiles';

const RECENT_IMPORT_MS = 60 * 60_000;

interface PhotoImportOptions {
  /** Defaults to "camera". */
  source?: PhotoSource;
  /** Names the upload on the screen of pending changes. */
  subject: string;
  /** Returns the drafts that are persisted atomically with the upload. */
  createDrafts?(photoKey: string): DraftChanges;
}

/** The photos and PDFs that one user added on this phone. */
export class LocalMedia {
  // Decoding several camera images at once can exhaust a phone's memory.
  private readonly compressionMutex = new Mutex();
  private readonly importTimes = new Map<string, number>();

  constructor(
    private readonly device: Pick<DeviceServices, 'fileStore' | 'imageResizer'>,
    private readonly writeQueue: WriteQueue,
    private readonly userId: string,
  ) {}

  /**
   * Keeps the photo, queues its upload and resolves to its key. A camera photo has no other copy, so it is queued at
   * once and compressed in the background. A gallery file may be undecodable, so it is compressed first.
   */
  async importPhoto(
    temporaryUri: string,
    { source = 'camera', subject, createDrafts }: PhotoImportOptions,
  ): Promise<string> {
    const mediaKey = generateUuid();
    await this.importFile(temporaryUri, mediaKey, 'raw', async () => {
      if (source === 'gallery') {
        await this.findPhoto(mediaKey);
      }
      await this.writeQueue.enqueueWrite(
        { operation: { type: 'uploadPhoto', mediaKey, source }, subject },
        { drafts: createDrafts?.(mediaKey) },
      );
    });
    // The upload compresses again if this fails, and reports the error.
    this.findPhoto(mediaKey).catch(() => undefined);
    return mediaKey;
  }

  /** Checks the document's size and content, queues its upload and resolves to its key. */
  async importPdf(document: PickedDocument): Promise<string> {
    const mediaKey = generateUuid();
    await this.importFile(document.uri, mediaKey, 'pdf', async file => {
      await this.assertValidPdf(file);
      await this.writeQueue.enqueueWrite({
        operation: { type: 'uploadPdf', mediaKey },
        subject: document.name,
      });
    });
    return mediaKey;
  }

  /** A screen can hold the key of a recent file before, or without, any write or draft that references it. */
  isRecentImport(mediaKey: string): boolean {
    return (
      Date.now() - (this.importTimes.get(mediaKey) ?? 0) < RECENT_IMPORT_MS
    );
  }

  async getUploadFile({
    type,
    mediaKey,
  }: UploadOperation): Promise<StoredFile> {
    const file = await (type === 'uploadPhoto'
      ? this.findOriginalPhoto(mediaKey)
      : this.findPdf(mediaKey));
    if (!file) {
      throw new LocalError(
        'file_missing',
        `The file of media ${mediaKey} is not on this phone`,
      );
    }
    return file;
  }

  /** Returns the operation that uploads the file again; null when this phone does not have it. */
  async findUploadOperation(mediaKey: string): Promise<UploadOperation | null> {
    if (await this.findOriginalPhoto(mediaKey)) {
      return { type: 'uploadPhoto', mediaKey };
    }
    return (await this.findPdf(mediaKey)) && { type: 'uploadPdf', mediaKey };
  }

  /** Also looks among the downloads, where an uploaded photo goes once no write or draft references it. */
  async findOriginalPhoto(mediaKey: string): Promise<StoredFile | null> {
    const file =
      (await this.findPhoto(mediaKey)) ??
      getDownloadedPhotoFile(mediaKey, 'original');
    return (await this.device.fileStore.findFileUri(file)) ? file : null;
  }

  findPdf(mediaKey: string): Promise<StoredFile | null> {
    return this.findFile(mediaKey, 'pdf');
  }

  /** Returns the compressed photo, first compressing it if that has not finished. */
  async findPhoto(mediaKey: string): Promise<StoredFile | null> {
    if (await this.findFile(mediaKey, 'raw')) {
      await this.compressionMutex.runExclusive(() =>
        this.compressPhoto(mediaKey),
      );
    }
    return this.findFile(mediaKey, 'jpg');
  }

  private async importFile(
    temporaryUri: string,
    mediaKey: string,
    fileType: LocalFileType,
    enqueueUpload: (file: StoredFile) => Promise<unknown>,
  ): Promise<void> {
    const { fileStore } = this.device;
    const file = this.getFile(mediaKey, fileType);
    this.importTimes.set(mediaKey, Date.now());
    await fileStore.importFile(temporaryUri, file).catch(throwStorageError);
    try {
      await enqueueUpload(file);
    } catch (error) {
      await fileStore.deleteFile(file);
      throw error;
    }
  }

  private async compressPhoto(mediaKey: string): Promise<void> {
    const { fileStore, imageResizer } = this.device;
    const rawFile = await this.findFile(mediaKey, 'raw');
    if (!rawFile) {
      return;
    }
    const compressedUri = await imageResizer
      .compressPhoto(rawFile)
      .catch(cause => {
        throw new LocalError(
          'photo_unreadable',
          `Compressing photo ${mediaKey} failed: ${String(cause)}`,
          { cause },
        );
      });
    await fileStore
      .importFile(compressedUri, this.getFile(mediaKey, 'jpg'))
      .catch(throwStorageError);
    await fileStore.deleteFile(rawFile);
  }

  private async assertValidPdf(file: StoredFile): Promise<void> {
    const byteCount = await this.device.fileStore.getByteCount(file);
    if (byteCount === 0) {
      throw new LocalError('empty_file', 'The picked document is empty');
    }
    if (byteCount > MAX_UPLOAD_BYTES) {
      throw new LocalError(
        'file_too_large',
        `The picked document has ${byteCount} bytes; the limit is ${MAX_UPLOAD_BYTES}`,
      );
    }
    if (
      !hasPdfSignature(
        await this.device.fileStore.readFirstBytes(file, PDF_HEADER_BYTE_COUNT),
      )
    ) {
      throw new LocalError(
        'not_a_pdf',
        'The picked document has no PDF signature',
      );
    }
  }

  private async findFile(
    mediaKey: string,
    fileType: LocalFileType,
  ): Promise<StoredFile | null> {
    const file = this.getFile(mediaKey, fileType);
    return (await this.device.fileStore.findFileUri(file)) ? file : null;
  }

  private getFile(mediaKey: string, fileType: LocalFileType): StoredFile {
    return getLocalFile(this.userId, mediaKey, fileType);
  }
}
