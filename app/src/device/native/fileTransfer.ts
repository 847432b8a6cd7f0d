import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';

import { throwStorageError } from '../../api/errors';
import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '../fileServices';
import { createTemporaryPath, getFilePath } from './filePaths';
import { deletePath, replaceFile } from './fileStore';

// The API never redirects. Following a captive portal's redirect would store its page as the file.
const TRANSFER_CONFIG = { followRedirect: false };

function assertNotAborted(request: TransferRequest): void {
  if (request.signal.aborted) {
    throw new Error(`Transfer was aborted: ${request.url}`);
  }
}

function createProgressListener(
  request: TransferRequest,
): (byteCount: number, totalByteCount: number) => void {
  // totalByteCount is -1 without a Content-Length. The caller still needs the event to restart its timeout.
  return (byteCount, totalByteCount) =>
    request.onProgress(
      totalByteCount > 0 ? Math.min(byteCount / totalByteCount, 1) : 0,
    );
}

async function waitForResponse(
  task: StatefulPromise<FetchBlobResponse>,
  signal: AbortSignal,
): Promise<FetchBlobResponse> {
  function cancelTask(): void {
    task.cancel();
  }
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

function getStatusAndHeaders(
  response: FetchBlobResponse,
): Omit<TransferResponse, 'bodyText'> {
  // On iOS the headers travel in a separate native event, which can arrive after the body.
  const { status, headers = {} } = response.info();
  return {
    status,
    headers: Object.fromEntries(
      Object.entries<string>(headers).map(([name, value]) => [
        name.toLowerCase(),
        value,
      ]),
    ),
  };
}

// On iOS the library ignores write errors, so a full disk truncates a download without a rejection.
async function assertCompleteBody(
  bodyPath: string,
  headers: Record<string, string>,
): Promise<void> {
  const contentLength = headers['content-length'];
  if (contentLength === undefined || 'content-encoding' in headers) {
    return;
  }
  const { size } = await BlobUtil.fs.stat(bodyPath);
  if (size !== Number(contentLength)) {
    throw new Error(
      `Download has ${size} bytes, but Content-Length is ${contentLength}`,
    );
  }
}

async function uploadFile(
  request: TransferRequest & { contentType: string },
): Promise<TransferResponse> {
  assertNotAborted(request);
  // The library sets the multipart Content-Type. A second one could replace it on iOS and lose the boundary.
  const task = BlobUtil.config(TRANSFER_CONFIG)
    .fetch(request.method, request.url, request.headers, [
      {
        name: 'file',
        // The library writes filename into the part's header without escaping it.
        filename: encodeURIComponent(request.file.fileName),
        type: request.contentType,
        data: BlobUtil.wrap(getFilePath(request.file)),
      },
    ])
    .uploadProgress(createProgressListener(request));
  const response = await waitForResponse(task, request.signal);
  return { ...getStatusAndHeaders(response), bodyText: await response.text() };
}

async function downloadFile(
  request: TransferRequest,
): Promise<TransferResponse> {
  assertNotAborted(request);
  // The library also writes error bodies and partial bodies to its path.
  const bodyPath = createTemporaryPath();
  try {
    const task = BlobUtil.config({ ...TRANSFER_CONFIG, path: bodyPath })
      .fetch(request.method, request.url, request.headers)
      .progress(createProgressListener(request));
    const response = await waitForResponse(task, request.signal);
    const { status, headers } = getStatusAndHeaders(response);
    if (status < 200 || status > 299) {
      const bodyText: string = await BlobUtil.fs.readFile(bodyPath, 'utf8');
      return { status, headers, bodyText };
    }
    await assertCompleteBody(bodyPath, headers).catch(throwStorageError);
    await replaceFile('mv', bodyPath, request.file).catch(throwStorageError);
    return { status, headers, bodyText: '' };
  } finally {
    await deletePath(bodyPath);
  }
}

export const fileTransfer: FileTransfer = { uploadFile, downloadFile };
