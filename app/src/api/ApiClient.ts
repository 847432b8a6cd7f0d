import type { SessionManager } from '../features/session/SessionManager';
import type { ApiRequest, FileRequest, HttpClient } from './HttpClient';

/** Sends requests as one user. It rejects once another user, or nobody, is signed in. */
export class ApiClient {
  constructor(
    private readonly http: HttpClient,
    private readonly sessionManager: SessionManager,
    private readonly userId: string,
  ) {}

  getJson<Body>(path: string, query?: ApiRequest['query']): Promise<Body> {
    return this.sendJson({ method: 'GET', path, query });
  }

  sendJson<Body>(request: ApiRequest): Promise<Body> {
    return this.sessionManager.runAuthorized(this.userId, accessToken =>
      this.http.sendJson<Body>({ ...request, accessToken }),
    );
  }

  uploadFile(request: FileRequest & { contentType: string }): Promise<void> {
    return this.sessionManager.runAuthorized(this.userId, accessToken =>
      this.http.uploadFile({ ...request, accessToken }),
    );
  }

  downloadFile(request: FileRequest): Promise<void> {
    return this.sessionManager.runAuthorized(this.userId, accessToken =>
      this.http.downloadFile({ ...request, accessToken }),
    );
  }
}
