import type { MediaSize } from '@kulis/domain';

import type { StoredFile } from '../device/fileServices';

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

export function getDownloadedPhotoFile(
  photoKey: string,
  size: MediaSize,
): StoredFile {
  return { directory: 'downloads', fileName: `${photoKey}.${size}.jpg` };
}
