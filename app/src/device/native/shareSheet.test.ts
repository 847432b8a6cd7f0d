import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: error => 'code' in error,
  viewDocument: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/Caches' } },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const QUOTE = { directory: 'exports', fileName: 'Aşk #2.pdf' };
const QUOTE_URI = 'file:///Caches/exports/A%C5%9Fk%20%232.pdf';
const PDF_TYPE = 'application/pdf';

afterEach(() => {
  Share.open.mockReset();
  viewDocument.mockReset();
});

test('shareText passes the text as the message', async () => {
  await shareSheet.shareText('Merhaba');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Merhaba',
    failOnCancel: false,
  });
});

test('shareFile passes an encoded URI and the content type', async () => {
  await shareSheet.shareFile(QUOTE, PDF_TYPE);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: QUOTE_URI,
    type: PDF_TYPE,
  });
});

test('shareFile resolves on cancel', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });

  await expect(shareSheet.shareFile(QUOTE, PDF_TYPE)).resolves.toBeUndefined();
});

test('shareFile rejects when the sheet fails', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(shareSheet.shareFile(QUOTE, PDF_TYPE)).rejects.toThrow(
    'not_available',
  );
});

test('viewFile passes an encoded URI and the content type', async () => {
  await shareSheet.viewFile(QUOTE, PDF_TYPE);

  expect(viewDocument).toHaveBeenCalledWith({
    uri: QUOTE_URI,
    mimeType: PDF_TYPE,
  });
});

test('viewFile opens the share sheet when no viewer is installed', async () => {
  viewDocument.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await shareSheet.viewFile(QUOTE, PDF_TYPE);

  expect(Share.open.mock.lastCall[0].url).toBe(QUOTE_URI);
});

test('viewFile rejects on any other viewer error', async () => {
  viewDocument.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(shareSheet.viewFile(QUOTE, PDF_TYPE)).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
