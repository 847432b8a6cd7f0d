import { setImmediate } from 'node:timers/promises';

import { throwStorageError } from '@kulis/app/src/api/errors';
import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
} from '@kulis/app/src/device/fileServices';

import { waitUntil } from '../waitUntil';
import type { FakeFileStore } from './FakeFileStore';
import type { FakeScreen } from './FakeScreen';
import type { FakeStateSource } from './FakeStateSource';

export interface RecordedRequest {
  method: string;
  /** Without the query string. */
  path: string;
  url: string;
  headers: Headers;
  signal: AbortSignal | null | undefined;
}

/** Answers a request itself, throws, or calls forwardRequest to reach the server. It may first change headers and signal. */
export type RequestInterceptor = (
  request: RecordedRequest,
  forwardRequest: () => Promise<Response>,
) => Promise<Response>;

/** Sends real HTTP requests with Node's fetch unless connectivity is off or a locked screen has suspended the app. */
export class FakeNetwork implements FileTransfer {
  readonly requests: RecordedRequest[] = [];
  interceptRequest: RequestInterceptor = (_request, forwardRequest) =>
    forwardRequest();
  private activeRequestCount = 0;

  constructor(
    private readonly connectivity: FakeStateSource,
    private readonly screen: FakeScreen,
    private readonly fileStore: FakeFileStore,
  ) {}

  async fetch(url: string, options: RequestInit): Promise<Response> {
    if (!this.connectivity.value || this.screen.isLocked) {
      throw new TypeError('Network request failed');
    }
    const request = {
      method: options.method ?? 'GET',
      path: new URL(url).pathname,
      url,
      headers: new Headers(options.headers),
      signal: options.signal,
    };
    this.requests.push(request);
    return this.interceptRequest(request, () =>
      this.forwardRequest(url, {
        ...options,
        headers: request.headers,
        signal: request.signal,
      }),
    );
  }

  async uploadFile(
    request: TransferRequest & { contentType: string },
  ): Promise<TransferResponse> {
    const { url, method, headers, signal, file, contentType } = request;
    const body = new FormData();
    body.append(
      'file',
      new File([new Uint8Array(this.fileStore.readFile(file))], file.fileName, {
        type: contentType,
      }),
    );
    request.onProgress(0);
    const response = await this.fetch(url, { method, headers, signal, body });
    request.onProgress(1);
    return toTransferResponse(response, await response.text());
  }

  async downloadFile({
    url,
    method,
    headers,
    signal,
    file,
    onProgress,
  }: TransferRequest): Promise<TransferResponse> {
    const response = await this.fetch(url, { method, headers, signal });
    if (!response.ok) {
      return toTransferResponse(response, await response.text());
    }
    const content = Buffer.from(await response.arrayBuffer());
    await this.fileStore
      .importFile(this.fileStore.createTemporaryFile(content), file)
      .catch(throwStorageError);
    onProgress(1);
    return toTransferResponse(response, '');
  }

  /** Waits for the server's responses and for the requests that they lead to, but not for one that an interceptor holds. */
  async waitUntilIdle(): Promise<void> {
    // The app sends a follow-up request within microtasks, so the count is only read between tasks.
    await setImmediate();
    await waitUntil(() => this.activeRequestCount === 0);
  }

  /** Like React Native's fetch, it resolves only once the body has arrived. */
  private async forwardRequest(
    url: string,
    options: RequestInit,
  ): Promise<Response> {
    this.activeRequestCount++;
    try {
      const response = await fetch(url, options);
      return new Response(
        response.body && (await response.arrayBuffer()),
        response,
      );
    } finally {
      this.activeRequestCount--;
    }
  }
}

function toTransferResponse(
  { status, headers }: Response,
  bodyText: string,
): TransferResponse {
  return { status, headers: Object.fromEntries(headers), bodyText };
}
