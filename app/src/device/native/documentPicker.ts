import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../deviceServices';

// A provider's display name can be null or contain "/". Each local copy gets its own directory.
const LOCAL_FILE_NAME = 'document.pdf';

async function pickSourceDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: [types.pdf] });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickPdf() {
    const document = await pickSourceDocument();
    if (!document) {
      return null;
    }
    // On Android document.uri is a content:// URI whose grant expires.
    const [localCopy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: LOCAL_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (localCopy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${localCopy.copyError}`);
    }
    return { uri: localCopy.localUri, name: document.name ?? LOCAL_FILE_NAME };
  },
};
