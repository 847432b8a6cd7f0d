import type { ErrorCode } from '@kulis/domain';

import { ApiError } from './errors';
import type { ApiRequest, FileRequest, HttpClient } from './HttpClient';
import type { SessionManager } from './SessionManager';

/** Sends requests as one user. It rejects once another user, or nobody, is signed in. */
export class ApiClient {
  private readonly activeRequests = new Set<Promise<unknown>>();

  constructor(
    private readonly http: HttpClient,
    private readonly sessionManager: SessionManager,
    private readonly userId: string,
  ) {}

  getJson<Body>(path: string, query?: ApiRequest['query']): Promise<Body> {
    return this.sendJson({ method: 'GET', path, query });
  }

  /** Resolves to null when the server answers with notFoundCode. */
  async findJson<Body>(
    path: string,
    notFoundCode: ErrorCode = 'not_found',
  ): Promise<Body | null> {
    try {
      return await this.getJson<Body>(path);
    } catch (error) {
      if (error instanceof ApiError && error.body.code === notFoundCode) {
        return null;
      }
      throw error;
    }
  }

  sendJson<Body>(request: ApiRequest): Promise<Body> {
    return this.runRequest(accessToken =>
      this.http.sendJson<Body>({ ...request, accessToken }),
    );
  }

  uploadFile(request: FileRequest & { contentType: string }): Promise<void> {
    return this.runRequest(accessToken =>
      this.http.uploadFile({ ...request, accessToken }),
    );
  }

  downloadFile(request: FileRequest): Promise<void> {
    return this.runRequest(accessToken =>
      this.http.downloadFile({ ...request, accessToken }),
    );
  }

  async waitUntilIdle(): Promise<void> {
    while (this.activeRequests.size > 0) {
      await Promise.allSettled([...this.activeRequests]);
    }
  }

  private async runRequest<Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const request = this.sessionManager.runAuthorized(this.userId, send);
    this.activeRequests.add(request);
    try {
      return await request;
    } finally {
      this.activeRequests.delete(request);
    }
  }
}
