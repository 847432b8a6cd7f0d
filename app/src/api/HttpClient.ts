import {
  API_MARKER_HEADER,
  APP_VERSION_HEADER,
  ERROR_STATUSES,
  parseRestoreHeader,
  type Restore,
  RESTORE_HEADER,
  ROLE_HEADER,
} from '@kulis/domain';

import type { DeviceServices, Unsubscribe } from '../device/deviceServices';
import type {
  StoredFile,
  TransferRequest,
  TransferResponse,
} from '../device/fileServices';
import { APP_VERSION } from '../utils/appVersion';
import {
  ApiError,
  LocalError,
  NetworkError,
  throwStorageError,
} from './errors';

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Entries that are null, undefined or empty are left out. */
  query?: Record<string, string | number | null | undefined>;
  body?: object;
  idempotencyKey?: string;
  accessToken?: string;
  /** Overrides the timeoutMs of HttpClientOptions. */
  timeoutMs?: number;
}

export interface FileRequest extends Omit<ApiRequest, 'method' | 'body'> {
  method: 'GET' | 'POST';
  file: StoredFile;
  onProgress?(fraction: number): void;
}

interface HttpClientOptions {
  device: Pick<DeviceServices, 'fetch' | 'fileTransfer' | 'fileStore'>;
  apiBaseUrl: string;
  /** For a file transfer, the time without progress. */
  timeoutMs: number;
  /** Called after every request with whether the API answered it. */
  onReachability(isReachable: boolean): void;
  /** Called when the server requires a newer version of the app. */
  onAppOutdated(): void;
  /** Called after every authenticated request with the present role of the token's user. */
  onRole(accessToken: string, isManager: boolean): void;
}

type Transport = (
  signal: AbortSignal,
  restartTimeout: () => void,
) => Promise<TransferResponse>;

/** Sends requests to the API. Every method rejects with an ApiError or a NetworkError; a download also with a LocalError. */
export class HttpClient {
  private readonly restoreListeners = new Set<(restore: Restore) => void>();

  constructor(private readonly options: HttpClientOptions) {}

  /** Calls listener for every response of a server that was restored from a backup, before its body is used. */
  subscribeToRestore(listener: (restore: Restore) => void): Unsubscribe {
    this.restoreListeners.add(listener);
    return () => this.restoreListeners.delete(listener);
  }

  async sendJson<Body>(request: ApiRequest): Promise<Body> {
    const { status, bodyText } = await this.executeRequest(
      request,
      async signal => {
        const response = await this.options.device.fetch(
          this.buildUrl(request),
          {
            method: request.method,
            headers: buildHeaders(request),
            body: request.body && JSON.stringify(request.body),
            signal,
          },
        );
        return {
          status: response.status,
          headers: {
            [API_MARKER_HEADER]: response.headers.get(API_MARKER_HEADER) ?? '',
            [RESTORE_HEADER]: response.headers.get(RESTORE_HEADER) ?? '',
            [ROLE_HEADER]: response.headers.get(ROLE_HEADER) ?? '',
          },
          bodyText: await response.text(),
        };
      },
    );
    return status === 204 ? (null as Body) : parseBody(request, bodyText);
  }

  async uploadFile(
    request: FileRequest & { contentType: string },
  ): Promise<void> {
    const { bodyText } = await this.executeRequest(
      request,
      (signal, restartTimeout) =>
        this.options.device.fileTransfer.uploadFile({
          ...this.buildTransfer(request, signal, restartTimeout),
          contentType: request.contentType,
        }),
    );
    parseBody(request, bodyText);
  }

  async downloadFile(request: FileRequest): Promise<void> {
    const { fileTransfer, fileStore } = this.options.device;
    // A Wi-Fi sign-in page also answers 200, so the file gets its name only after the response is verified.
    const file = {
      ...request.file,
      fileName: `${request.file.fileName}.unverified`,
    };
    await this.executeRequest(request, (signal, restartTimeout) =>
      fileTransfer.downloadFile(
        this.buildTransfer({ ...request, file }, signal, restartTimeout),
      ),
    );
    await fileStore.moveFile(file, request.file).catch(throwStorageError);
  }

  private async executeRequest(
    request: ApiRequest,
    transport: Transport,
  ): Promise<TransferResponse> {
    const description = `${request.method} ${request.path}`;
    const response = await this.runWithTimeout(
      transport,
      request.timeoutMs,
    ).catch(cause => {
      if (cause instanceof LocalError) {
        throw cause;
      }
      this.options.onReachability(false);
      throw new NetworkError(
        `${description} got no response: ${String(cause)}`,
        { cause },
      );
    });

    const isFromApi = Boolean(response.headers[API_MARKER_HEADER]);
    this.options.onReachability(isFromApi);
    if (!isFromApi) {
      throw new NetworkError(
        `${description} got status ${response.status} without the ${API_MARKER_HEADER} header`,
      );
    }
    const role = response.headers[ROLE_HEADER];
    if (role && request.accessToken) {
      this.options.onRole(request.accessToken, role === 'manager');
    }
    const restoreHeader = response.headers[RESTORE_HEADER];
    if (restoreHeader) {
      const restore = parseRestoreHeader(restoreHeader);
      this.restoreListeners.forEach(listener => listener(restore));
    }
    if (response.status === ERROR_STATUSES.app_outdated) {
      this.options.onAppOutdated();
    }
    if (response.status >= 400) {
      throw new ApiError(
        response.status,
        parseBody(request, response.bodyText),
      );
    }
    return response;
  }

  private async runWithTimeout(
    transport: Transport,
    timeoutMs = this.options.timeoutMs,
  ): Promise<TransferResponse> {
    const controller = new AbortController();
    const startTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => controller.abort(), timeoutMs);
    let timer = startTimer();
    try {
      return await transport(controller.signal, () => {
        clearTimeout(timer);
        timer = startTimer();
      });
    } finally {
      clearTimeout(timer);
    }
  }

  private buildTransfer(
    request: FileRequest,
    signal: AbortSignal,
    restartTimeout: () => void,
  ): TransferRequest {
    return {
      method: request.method,
      url: this.buildUrl(request),
      headers: buildHeaders(request),
      file: request.file,
      signal,
      onProgress(fraction) {
        restartTimeout();
        request.onProgress?.(fraction);
      },
    };
  }

  private buildUrl({ path, query = {} }: ApiRequest): string {
    const queryString = Object.entries(query)
      .filter(([, value]) => (value ?? '') !== '')
      .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
      .join('&');
    return this.options.apiBaseUrl + path + (queryString && `?${queryString}`);
  }
}

function parseBody<Body>(request: ApiRequest, bodyText: string): Body {
  try {
    return JSON.parse(bodyText);
  } catch (cause) {
    throw new NetworkError(
      `${request.method} ${request.path} got a truncated body`,
      { cause },
    );
  }
}

function buildHeaders({
  accessToken,
  idempotencyKey,
  body,
}: ApiRequest): Record<string, string> {
  return {
    [APP_VERSION_HEADER]: APP_VERSION,
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    ...(body && { 'Content-Type': 'application/json' }),
  };
}
