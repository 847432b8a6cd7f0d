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
    });
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    return assets.map(({ uri }, index) => {
      if (!uri) {
        throw new Error(`launchImageLibrary returned no uri at index ${index}`);
      }
      return uri;
    });
  },
};
