import {
  errorCodes,
  isErrorWithCode,
  viewDocument,
} from '@react-native-documents/viewer';
import Share from 'react-native-share';

import type { ShareSheet } from '../deviceServices';
import type { StoredFile } from '../fileServices';
import { getFileUri } from './filePaths';

async function shareText(text: string): Promise<void> {
  await Share.open({ message: text, failOnCancel: false });
}

async function shareFile(file: StoredFile, contentType: string): Promise<void> {
  await Share.open({
    url: getFileUri(file),
    type: contentType,
    failOnCancel: false,
  });
}

async function viewFile(file: StoredFile, contentType: string): Promise<void> {
  try {
    await viewDocument({ uri: getFileUri(file), mimeType: contentType });
  } catch (error) {
    // Android has no built-in viewer. The share sheet can still send or save the file.
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE
    ) {
      return shareFile(file, contentType);
    }
    throw error;
  }
}

export const shareSheet: ShareSheet = { shareText, shareFile, viewFile };
