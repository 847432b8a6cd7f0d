import type { MediaSize } from '@kulis/domain';

import type { StoredFile } from '../device/fileServices';

export const PHOTO_URI_QUERY_ROOT = 'photoUri';

/** "raw" is a photo as the camera or gallery gave it; "jpg" replaces it after compression. */
export type LocalFileType = 'raw' | 'jpg' | 'pdf';

export function getLocalFile(
  userId: string,
  mediaKey: string,
  fileType: LocalFileType,
): StoredFile {
  return {
    directory: 'documents',
    fileName: `${userId}.${mediaKey}.${fileType}`,
  };
}

export function parseLocalFileName(fileName: string): {
  userId: string;
  mediaKey: string;
  fileType: string;
} {
  const [userId, mediaKey, fileType] = fileName.split('.');
  return { userId, mediaKey, fileType };
}

export function getDownloadedPhotoKey(fileName: string): string {
  return fileName.split('.')[0];
}

export function getDownloadedPhotoFile(
  photoKey: string,
  size: MediaSize,
): StoredFile {
  return { directory: 'downloads', fileName: `${photoKey}.${size}.jpg` };
}
