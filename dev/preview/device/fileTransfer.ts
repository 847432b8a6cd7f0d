import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '@kulis/app/src/device/fileServices';

import { readFile, writeFile } from './fileStore';
import { sendUnlessOffline } from './network';

type BlobResponse = Omit<TransferResponse, 'bodyText'> & { body: Blob };

function getResponseHeaders(xhr: XMLHttpRequest): Record<string, string> {
  const headerLines = xhr.getAllResponseHeaders().matchAll(/^(.+?): (.*)$/gm);
  return Object.fromEntries(
    [...headerLines].map(([, name, value]) => [name, value]),
  );
}

/** Uses XMLHttpRequest because fetch does not report upload progress. */
function sendRequest(
  request: TransferRequest,
  form?: FormData,
): Promise<BlobResponse> {
  return new Promise((resolve, reject) => {
    request.signal.throwIfAborted();
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    xhr.responseType = 'blob';
    for (const [name, value] of Object.entries(request.headers)) {
      xhr.setRequestHeader(name, value);
    }
    const progressSource = form ? xhr.upload : xhr;
    progressSource.onprogress = ({ loaded, total }) =>
      request.onProgress(total > 0 ? loaded / total : 0);
    xhr.onload = () =>
      resolve({
        status: xhr.status,
        headers: getResponseHeaders(xhr),
        body: xhr.response,
      });
    xhr.onerror = () => reject(new TypeError('Network request failed'));
    xhr.onabort = () => reject(request.signal.reason);
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
}

export const fileTransfer: FileTransfer = {
  async uploadFile(request) {
    const content = await readFile(request.file);
    const form = new FormData();
    form.append(
      'file',
      new File([content], content.name, { type: request.contentType }),
    );
    const { body, ...response } = await sendUnlessOffline(() =>
      sendRequest(request, form),
    );
    return { ...response, bodyText: await body.text() };
  },
  async downloadFile(request) {
    const { body, ...response } = await sendUnlessOffline(() =>
      sendRequest(request),
    );
    if (response.status >= 300) {
      return { ...response, bodyText: await body.text() };
    }
    await writeFile(request.file, body);
    return { ...response, bodyText: '' };
  },
};
