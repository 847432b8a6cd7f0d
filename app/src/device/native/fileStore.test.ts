import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { fileStore } from './fileStore';

jest.mock('react-native-blob-util', () => {
  const {
    FakeBlobFileSystem,
  } = require('@kulis/dev/testing/device/FakeBlobFileSystem');
  return {
    fs: new FakeBlobFileSystem(),
    base64: { decode: atob },
    ios: { excludeFromBackupKey: jest.fn() },
  };
});

const { files } = BlobUtil.fs;
const PHOTO = { directory: 'documents', fileName: 'a.jpg' };
const DOWNLOAD = { directory: 'downloads', fileName: 'a.jpg' };
const PHOTO_PATH = '/Documents/documents/a.jpg';
const DOWNLOAD_PATH = '/Documents/downloads/a.jpg';

afterEach(() => {
  BlobUtil.fs.clear();
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test('importFile moves the file that a percent-encoded URI names', async () => {
  files.set('/tmp/Şubat #2.jpg', 'photo');

  await fileStore.importFile('file:///tmp/%C5%9Eubat%20%232.jpg', PHOTO);

  expect([...files]).toEqual([[PHOTO_PATH, 'photo']]);
});

test('writeTextFile creates the directory of its file', async () => {
  await fileStore.writeTextFile(
    { directory: 'exports', fileName: 'a.txt' },
    'log',
  );

  expect([...files]).toEqual([['/Caches/exports/a.txt', 'log']]);
});

test('importFile rejects a URI of another scheme', async () => {
  await expect(
    fileStore.importFile('content://media/1', PHOTO),
  ).rejects.toThrow('uri must start with file://');
});

test('concurrent imports into a new directory all succeed', async () => {
  files.set('/tmp/1.jpg', 'first').set('/tmp/2.jpg', 'second');

  await Promise.all([
    fileStore.importFile('file:///tmp/1.jpg', PHOTO),
    fileStore.importFile('file:///tmp/2.jpg', { ...PHOTO, fileName: 'b.jpg' }),
  ]);

  expect([...files.keys()]).toEqual([PHOTO_PATH, '/Documents/documents/b.jpg']);
});

test('moveFile replaces the destination', async () => {
  files.set(PHOTO_PATH, 'new').set(DOWNLOAD_PATH, 'old');

  await fileStore.moveFile(PHOTO, DOWNLOAD);

  expect([...files]).toEqual([[DOWNLOAD_PATH, 'new']]);
});

test('moveFile keeps the destination when the source is missing', async () => {
  files.set(DOWNLOAD_PATH, 'photo');

  await expect(fileStore.moveFile(PHOTO, DOWNLOAD)).rejects.toThrow(
    'sourcePath does not exist',
  );

  expect(files.get(DOWNLOAD_PATH)).toBe('photo');
});

test('moving a file onto itself keeps it', async () => {
  files.set(PHOTO_PATH, 'photo');

  await fileStore.moveFile(PHOTO, PHOTO);

  expect(files.get(PHOTO_PATH)).toBe('photo');
});

test('copyFile puts an export in the cache directory', async () => {
  files.set(PHOTO_PATH, 'photo');

  await fileStore.copyFile(PHOTO, { directory: 'exports', fileName: 'b.jpg' });

  expect([...files.keys()]).toEqual([PHOTO_PATH, '/Caches/exports/b.jpg']);
});

test.each([
  ['ios', 'downloads', [['/Documents/downloads']]],
  ['ios', 'documents', []],
  ['android', 'downloads', []],
])(
  'on %s, creating %s excludes %j from backup',
  async (platform, directory, expectedCalls) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await fileStore.listFiles(directory);

    expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
  },
);

test('findFileUri returns the URI of an existing file', async () => {
  files.set(PHOTO_PATH, 'photo');

  expect(await fileStore.findFileUri(PHOTO)).toBe(
    'file:///Documents/documents/a.jpg',
  );
});

test('findFileUri returns null for a missing file', async () => {
  expect(await fileStore.findFileUri(PHOTO)).toBeNull();
});

test('getByteCount returns the size', async () => {
  files.set(PHOTO_PATH, 'photo');

  expect(await fileStore.getByteCount(PHOTO)).toBe(5);
});

test('readFirstBytes returns the start of the file', async () => {
  files.set(PHOTO_PATH, '%PDF-1.7');

  const bytes = await fileStore.readFirstBytes(PHOTO, 4);

  expect([...bytes]).toEqual([0x25, 0x50, 0x44, 0x46]);
});

test('readFirstBytes leaves no temporary file', async () => {
  files.set(PHOTO_PATH, '%PDF-1.7');

  await fileStore.readFirstBytes(PHOTO, 4);

  expect([...files.keys()]).toEqual([PHOTO_PATH]);
});

test('listFiles returns sizes and times as numbers', async () => {
  files.set(PHOTO_PATH, 'photo');

  expect(await fileStore.listFiles('documents')).toEqual([
    { fileName: 'a.jpg', byteCount: 5, modifiedAtMs: 1_800_000_000_000 },
  ]);
});

test('deleteFile removes the file', async () => {
  files.set(PHOTO_PATH, 'photo');

  await fileStore.deleteFile(PHOTO);

  expect(files.size).toBe(0);
});

test('deleteFile accepts a missing file', async () => {
  await expect(fileStore.deleteFile(PHOTO)).resolves.toBeUndefined();
});
