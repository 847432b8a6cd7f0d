import BlobUtil from 'react-native-blob-util';

import { fileTransfer } from './fileTransfer';

jest.mock('react-native-blob-util', () => {
  const {
    FakeBlobFileSystem,
  } = require('@kulis/dev/testing/device/FakeBlobFileSystem');
  return {
    fs: new FakeBlobFileSystem(),
    config: jest.fn(),
    wrap: path => `ReactNativeBlobUtil-file://${path}`,
  };
});

const { files } = BlobUtil.fs;

/** Starts a transfer, and returns its result with the controls of its native side. */
function startTransfer(methodName, abortController = new AbortController()) {
  const native = {};
  const task = new Promise((resolve, reject) =>
    Object.assign(native, { resolve, reject }),
  );
  task.cancel = () => native.reject(new Error('canceled'));
  task[methodName === 'uploadFile' ? 'uploadProgress' : 'progress'] =
    listener => {
      native.reportProgress = listener;
      return task;
    };
  native.fetch = jest.fn(() => task);
  native.respond = (status, body, headers = {}) => {
    if (native.config.path) {
      files.set(native.config.path, body);
    }
    native.resolve({ info: () => ({ status, headers }), text: () => body });
  };
  BlobUtil.config.mockImplementation(config =>
    Object.assign(native, { config }),
  );

  const onProgress = jest.fn();
  const result = fileTransfer[methodName]({
    method: 'POST',
    url: 'https://kulis.example.com/media',
    headers: { Authorization: 'Bearer token' },
    file: { directory: 'documents', fileName: 'Aşk #2.pdf' },
    contentType: 'application/pdf',
    signal: abortController.signal,
    onProgress,
  });
  return { native, onProgress, result };
}

afterEach(() => BlobUtil.fs.clear());

describe.each(['uploadFile', 'downloadFile'])('%s', methodName => {
  test('resolves to the response for an HTTP error', async () => {
    const { native, result } = startTransfer(methodName);

    native.respond(429, '{"code":"rate_limited"}', { 'Retry-After': '5' });

    expect(await result).toEqual({
      status: 429,
      headers: { 'retry-after': '5' },
      bodyText: '{"code":"rate_limited"}',
    });
  });

  test('rejects on a network error', async () => {
    const { native, result } = startTransfer(methodName);

    native.reject(new Error('The request timed out.'));

    await expect(result).rejects.toThrow('The request timed out.');
  });

  test('cancels the native task on abort', async () => {
    const abortController = new AbortController();
    const { result } = startTransfer(methodName, abortController);

    abortController.abort();

    await expect(result).rejects.toThrow('canceled');
  });

  test('sends nothing when the signal is already aborted', async () => {
    const abortController = new AbortController();
    abortController.abort();

    const { native, result } = startTransfer(methodName, abortController);

    await expect(result).rejects.toThrow('Transfer was aborted');
    expect(native.fetch).not.toHaveBeenCalled();
  });

  test('does not follow redirects', () => {
    const { native } = startTransfer(methodName);

    expect(native.config.followRedirect).toBe(false);
  });

  test.each([
    [25, 100, 0.25],
    [120, 100, 1],
    [25, -1, 0],
  ])(
    'reports %d of %d bytes as %d',
    (byteCount, totalByteCount, expectedFraction) => {
      const { native, onProgress } = startTransfer(methodName);

      native.reportProgress(byteCount, totalByteCount);

      expect(onProgress).toHaveBeenCalledWith(expectedFraction);
    },
  );
});

test('an upload sends the file as the multipart field "file"', () => {
  const { native } = startTransfer('uploadFile');

  expect(native.fetch).toHaveBeenCalledWith(
    'POST',
    'https://kulis.example.com/media',
    { Authorization: 'Bearer token' },
    [
      {
        name: 'file',
        filename: 'A%C5%9Fk%20%232.pdf',
        type: 'application/pdf',
        data: 'ReactNativeBlobUtil-file:///Documents/documents/Aşk #2.pdf',
      },
    ],
  );
});

test.each([
  [{ 'Content-Length': '5' }],
  [{ 'Content-Length': '3', 'Content-Encoding': 'gzip' }],
  [{}],
])('a download with the headers %j is stored', async headers => {
  const { native, result } = startTransfer('downloadFile');

  native.respond(200, 'quote', headers);
  await result;

  expect([...files]).toEqual([['/Documents/documents/Aşk #2.pdf', 'quote']]);
});

test.each([302, 404])(
  'a download with status %d leaves no file',
  async status => {
    const { native, result } = startTransfer('downloadFile');

    native.respond(status, '<html>');
    await result;

    expect(files.size).toBe(0);
  },
);

test('an interrupted download leaves no file', async () => {
  const { native, result } = startTransfer('downloadFile');
  files.set(native.config.path, 'quo');

  native.reject(new Error('Download interrupted.'));

  await expect(result).rejects.toThrow('Download interrupted.');
  expect(files.size).toBe(0);
});

test('a download shorter than its Content-Length leaves no file', async () => {
  const { native, result } = startTransfer('downloadFile');

  native.respond(200, 'quo', { 'Content-Length': '5' });

  await expect(result).rejects.toThrow(
    'Download has 3 bytes, but Content-Length is 5',
  );
  expect(files.size).toBe(0);
});
