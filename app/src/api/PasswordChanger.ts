import type { PasswordChangeInput, Session } from '@kulis/domain';

import { ApiError } from './errors';

type PasswordChange = PasswordChangeInput & { username: string };
type PostAuth = (
  route: string,
  body: object,
  accessToken?: string,
) => Promise<Session>;
type SendChange = (accessToken: string) => Promise<Session>;

/**
 * Sends password changes and recovers from a lost response. A change that the server applied has invalidated
 * the old password and every token, so only a sign-in with the new password shows its outcome.
 */
export class PasswordChanger {
  /** The changes whose outcome is unknown. They hold passwords, so they are never persisted. */
  private unconfirmedChanges: PasswordChange[] = [];

  constructor(private readonly postAuth: PostAuth) {}

  /** runAuthorized supplies an access token. It is not called when an earlier attempt proves to have been applied. */
  async changePassword(
    change: PasswordChange,
    runAuthorized: (send: SendChange) => Promise<Session>,
  ): Promise<Session> {
    const session =
      (await this.resumeChange(change)) ??
      (await runAuthorized(accessToken =>
        this.sendChange(change, change.currentPassword, accessToken),
      ));
    this.clearChanges();
    return session;
  }

  /** Returns a new session if an unconfirmed change is what ended the previous one. */
  async recoverSession(username: string): Promise<Session | undefined> {
    const applied = await this.findAppliedChange(
      other => other.username === username,
    );
    return applied?.session;
  }

  clearChanges(): void {
    this.unconfirmedChanges = [];
  }

  private async resumeChange(
    change: PasswordChange,
  ): Promise<Session | undefined> {
    const applied = await this.findAppliedChange(
      other =>
        other.username === change.username &&
        other.currentPassword === change.currentPassword,
    );
    // The user may have typed another new password since.
    return applied && applied.password !== change.newPassword
      ? this.sendChange(change, applied.password, applied.session.accessToken)
      : applied?.session;
  }

  private async sendChange(
    change: PasswordChange,
    currentPassword: string,
    accessToken: string,
  ): Promise<Session> {
    const { newPassword } = change;
    try {
      return await this.postAuth(
        'change-password',
        { currentPassword, newPassword },
        accessToken,
      );
    } catch (error) {
      if (!(error instanceof ApiError) || error.status >= 500) {
        // Each password is kept once, because trying it counts against the server's rate limit.
        this.unconfirmedChanges = [
          change,
          ...this.unconfirmedChanges.filter(
            other => other.newPassword !== newPassword,
          ),
        ];
      }
      throw error;
    }
  }

  private async findAppliedChange(
    isCandidate: (change: PasswordChange) => boolean,
  ): Promise<{ session: Session; password: string } | undefined> {
    for (const {
      username,
      newPassword: password,
    } of this.unconfirmedChanges.filter(isCandidate)) {
      try {
        return {
          session: await this.postAuth('login', { username, password }),
          password,
        };
      } catch (error) {
        if (!(
          error instanceof ApiError && error.body.code === 'invalid_credentials'
        )) {
          throw error;
        }
      }
    }
    return undefined;
  }
}
