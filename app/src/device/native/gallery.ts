import { launchImageLibrary } from 'react-native-image-picker';

import type { Gallery } from '../deviceServices';

const NO_SELECTION_LIMIT = 0;

export const gallery: Gallery = {
  // The system picker runs outside the app, so it needs no permission.
  async pickPhotos({ allowsMultiple }) {
    const {
      assets = [],
      errorCode,
      errorMessage = '',
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: allowsMultiple ? NO_SELECTION_LIMIT : 1,
      // Otherwise each HEIC is encoded as a full-size JPEG first. The resizer reads HEIC itself.
      assetRepresentationMode: 'current',
    });
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    // A photo that failed to load still has a uri: without a file on iOS, with an empty one on Android.
    return assets.map(({ uri, fileSize }) => (uri && fileSize ? uri : null));
  },
};
