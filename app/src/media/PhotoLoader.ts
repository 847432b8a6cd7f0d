import { Semaphore } from 'async-mutex';

import type { MediaSize } from '@kulis/domain';

import type { ApiClient } from '../api/ApiClient';
import { LocalError } from '../api/errors';
import type { FileStore } from '../device/fileServices';
import type { LocalMedia } from './LocalMedia';
import { getDownloadedPhotoFile } from './mediaFiles';

const MAX_CONCURRENT_DOWNLOADS = 4;

/** Media needs a bearer token and must show offline, so every photo is displayed from a file. */
export class PhotoLoader {
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  private readonly activeDownloads = new Map<string, Promise<void>>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly api: ApiClient,
    private readonly localMedia: LocalMedia,
  ) {}

  /** Downloads the photo unless this phone has it. */
  async loadPhotoUri(photoKey: string, size: MediaSize): Promise<string> {
    const downloadedFile = getDownloadedPhotoFile(photoKey, size);
    const existingUri =
      (await this.fileStore.findFileUri(downloadedFile)) ??
      (await this.findOriginalUri(photoKey));
    if (existingUri) {
      return existingUri;
    }
    await this.downloadPhoto(photoKey, size);
    const uri = await this.fileStore.findFileUri(downloadedFile);
    if (!uri) {
      throw new LocalError(
        'file_missing',
        `Photo ${photoKey} is missing after its download`,
      );
    }
    return uri;
  }

  async findMissingThumbnails(photoKeys: string[]): Promise<string[]> {
    const files = await this.fileStore.listFiles('downloads');
    const fileNames = new Set(files.map(file => file.fileName));
    return [...new Set(photoKeys)].filter(
      photoKey =>
        !fileNames.has(getDownloadedPhotoFile(photoKey, 'thumbnail').fileName),
    );
  }

  /** Never replaces a downloaded file, which an Image may be reading. */
  downloadPhoto(photoKey: string, size: MediaSize): Promise<void> {
    const file = getDownloadedPhotoFile(photoKey, size);
    const download =
      this.activeDownloads.get(file.fileName) ??
      this.semaphore
        .runExclusive(async () => {
          if (!(await this.fileStore.findFileUri(file))) {
            const path = `/media/${photoKey}`;
            await this.api.downloadFile({
              method: 'GET',
              path,
              query: { size },
              file,
            });
          }
        })
        .finally(() => this.activeDownloads.delete(file.fileName));
    this.activeDownloads.set(file.fileName, download);
    return download;
  }

  private async findOriginalUri(photoKey: string): Promise<string | null> {
    const file = await this.localMedia.findOriginalPhoto(photoKey);
    return file && this.fileStore.findFileUri(file);
  }
}
