import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { pdf: 'application/pdf' },
}));

beforeEach(() => {
  pick.mockResolvedValue([
    { uri: 'content://files/1', name: 'Şubat Faturası.PDF' },
  ]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///Caches/1/document.pdf' },
  ]);
});

test('a picked PDF resolves to a local copy and its original name', async () => {
  expect(await documentPicker.pickPdf()).toEqual({
    uri: 'file:///Caches/1/document.pdf',
    name: 'Şubat Faturası.PDF',
  });
});

test('a document without a name gets a default one', async () => {
  pick.mockResolvedValue([{ uri: 'content://files/1', name: null }]);

  const document = await documentPicker.pickPdf();

  expect(document.name).toBe('document.pdf');
});

test('a cancellation resolves to null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickPdf()).toBeNull();
});

test('any other picker error rejects', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickPdf()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('a denied copy rejects with its cause', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'Permission denied' },
  ]);

  await expect(documentPicker.pickPdf()).rejects.toThrow(
    'keepLocalCopy failed: Permission denied',
  );
});
