import type {
  ErrorCode,
  LoginInput,
  PasswordChangeInput,
  Session,
  User,
} from '@kulis/domain';

import type { DeviceServices } from '../device/deviceServices';
import {
  sessionEnded,
  sessionStarted,
  sessionStorageSettled,
} from '../store/sessionSlice';
import type { AppStore } from '../store/store';
import { ApiError, isSessionError } from './errors';
import type { HttpClient } from './HttpClient';
import { PasswordChanger } from './PasswordChanger';

const SESSION_KEY = 'session.v1';

/** Owns the tokens. They stay out of the Redux store, which holds only the user. */
export class SessionManager {
  private session: Session | null = null;
  private readonly refreshes = new Map<Session, Promise<void>>();
  private readonly passwordChanger = new PasswordChanger(
    this.postAuth.bind(this),
  );

  constructor(
    private readonly http: HttpClient,
    private readonly device: Pick<DeviceServices, 'secureStorage' | 'logger'>,
    private readonly store: AppStore,
  ) {}

  async restoreSession(): Promise<void> {
    // The system can invalidate the key of the secure storage; the user then signs in again.
    const storedSession = await this.device.secureStorage
      .getItem(SESSION_KEY)
      .catch(error =>
        this.device.logger.error('Reading the session failed', error),
      );
    if (storedSession) {
      this.activateSession(JSON.parse(storedSession));
    }
  }

  /** Starts no session for a user who must first call replaceTemporaryPassword. */
  async signIn(credentials: LoginInput): Promise<User> {
    const session = await this.postAuth('login', credentials);
    if (!session.user.mustChangePassword) {
      await this.saveSession(session);
    }
    return session.user;
  }

  async replaceTemporaryPassword(
    credentials: LoginInput,
    newPassword: string,
  ): Promise<void> {
    const { username, password: currentPassword } = credentials;
    const session = await this.passwordChanger.changePassword(
      { username, currentPassword, newPassword },
      async send =>
        send((await this.postAuth('login', credentials)).accessToken),
    );
    await this.saveSession(session);
  }

  async changePassword(
    userId: string,
    input: PasswordChangeInput,
  ): Promise<void> {
    const { username } = this.getSession(userId).user;
    const session = await this.passwordChanger.changePassword(
      { ...input, username },
      send => this.runAuthorized(userId, send),
    );
    if (this.session?.user.id === userId) {
      await this.saveSession(session);
    }
  }

  async signOut(): Promise<void> {
    if (this.session) {
      // Offline, only the phone's tokens are deleted and the server's session expires by itself.
      this.revokeSession(this.session).catch(error =>
        this.device.logger.warn('Revoking the session failed', error),
      );
    }
    await this.endSession(null);
  }

  /** Applies a role that an operator has changed since accessToken was issued. */
  applyRole(accessToken: string, isManager: boolean): void {
    const { session } = this;
    if (
      session?.accessToken === accessToken &&
      session.user.isManager !== isManager
    ) {
      // The session object keeps its identity, by which a refresh in progress recognises it.
      session.user = { ...session.user, isManager };
      void this.saveSession(session);
    }
  }

  /** Never rejects: after a failure the session lasts until the app closes, which lets the user send the queue. */
  async storeSession(): Promise<void> {
    if (!this.session) {
      return;
    }
    const { secureStorage, logger } = this.device;
    try {
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(this.session));
      this.store.dispatch(sessionStorageSettled({ hasFailed: false }));
    } catch (error) {
      logger.error('Storing the session failed', error);
      this.store.dispatch(sessionStorageSettled({ hasFailed: true }));
    }
  }

  /** Calls send with userId's access token, and once more after a refresh if the token has expired. */
  async runAuthorized<Result>(
    userId: string,
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const session = this.getSession(userId);
    try {
      return await send(session.accessToken);
    } catch (error) {
      if (!isSessionError(error)) {
        throw error;
      }
      if (error.status !== 401) {
        return this.endSessionIfRejected(session, error);
      }
    }
    await this.refreshSession(session).catch(error =>
      this.endSessionIfRejected(session, error),
    );
    // A second 401 ends nothing: the new access token may have expired too, while the app was suspended.
    return send(this.getSession(userId).accessToken);
  }

  /** Rethrows error. */
  private async endSessionIfRejected(
    session: Session,
    error: unknown,
  ): Promise<never> {
    if (isSessionError(error) && this.session === session) {
      await this.endSession(error.body.code);
    }
    throw error;
  }

  private getSession(userId: string): Session {
    if (this.session?.user.id !== userId) {
      throw new ApiError(401, {
        code: 'unauthenticated',
        message: `User ${userId} is not signed in`,
      });
    }
    return this.session;
  }

  /** Concurrent callers share one request. Does nothing when expiredSession has already been replaced. */
  private async refreshSession(expiredSession: Session): Promise<void> {
    if (
      this.session === expiredSession &&
      !this.refreshes.has(expiredSession)
    ) {
      const refresh = this.fetchNextSession(expiredSession)
        .then(session =>
          this.session === expiredSession
            ? this.saveSession(session)
            : undefined,
        )
        .finally(() => this.refreshes.delete(expiredSession));
      this.refreshes.set(expiredSession, refresh);
    }
    await this.refreshes.get(expiredSession);
  }

  private async fetchNextSession({
    refreshToken,
    user,
  }: Session): Promise<Session> {
    try {
      return await this.postAuth('refresh', { refreshToken });
    } catch (error) {
      const session =
        isSessionError(error) &&
        (await this.passwordChanger.recoverSession(user.username));
      if (!session) {
        throw error;
      }
      return session;
    }
  }

  private async revokeSession(session: Session): Promise<void> {
    const { accessToken, refreshToken } = await this.postAuth('refresh', {
      refreshToken: session.refreshToken,
    });
    await this.postAuth('logout', { refreshToken }, accessToken);
  }

  private activateSession(session: Session): void {
    this.session = session;
    this.store.dispatch(sessionStarted(session.user));
  }

  private async saveSession(session: Session): Promise<void> {
    this.activateSession(session);
    await this.storeSession();
  }

  private async endSession(reason: ErrorCode | null): Promise<void> {
    this.device.logger.info(`The session ended: ${reason ?? 'sign-out'}`);
    this.session = null;
    this.passwordChanger.clearChanges();
    this.store.dispatch(sessionEnded(reason));
    await this.device.secureStorage.removeItem(SESSION_KEY);
  }

  private postAuth(
    route: string,
    body: object,
    accessToken?: string,
  ): Promise<Session> {
    return this.http.sendJson({
      method: 'POST',
      path: `/auth/${route}`,
      body,
      accessToken,
    });
  }
}
