import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import { PHOTO_LONG_EDGE_PIXELS, PHOTO_QUALITY_PERCENT } from '@kulis/domain';

import type { ImageResizer } from '../deviceServices';
import { getFileUri } from './filePaths';

// Both platforms apply the EXIF orientation to the pixels, and add this angle to it.
const ROTATION_DEGREES = 0;
// null selects the cache directory.
const OUTPUT_DIRECTORY = null;
// The metadata of a gallery photo can include its location.
const KEEPS_METADATA = false;

export const imageResizer: ImageResizer = {
  async compressPhoto(source) {
    const { uri } = await NativeImageResizer.createResizedImage(
      getFileUri(source),
      PHOTO_LONG_EDGE_PIXELS,
      PHOTO_LONG_EDGE_PIXELS,
      'JPEG',
      PHOTO_QUALITY_PERCENT,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return uri;
  },
};
