import { hash } from 'node:crypto';

import type { Request } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { foldName, RequestError } from '@kulis/domain';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/pool';
import { findCredentials } from './userRepository';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS = 10;
const MAX_FAILURES_PER_ADDRESS = 100;
const ACCOUNT_KEY_PREFIX = 'account';

/** Limits failed password attempts. An account's limit is per address, so a stranger cannot lock it out. */
export class PasswordRateLimiter {
  private readonly accountLimiter: RateLimiterPostgres;
  private readonly addressLimiter: RateLimiterPostgres;

  constructor(private readonly context: ServerContext) {
    const options = {
      storeClient: context.pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      duration: WINDOW_SECONDS,
    };
    this.accountLimiter = new RateLimiterPostgres({
      ...options,
      keyPrefix: ACCOUNT_KEY_PREFIX,
      points: MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS,
    });
    this.addressLimiter = new RateLimiterPostgres({
      ...options,
      keyPrefix: 'address',
      points: MAX_FAILURES_PER_ADDRESS,
    });
  }

  /** Counts the attempt before it runs, so that concurrent guesses count, and refunds it on success. */
  async runAttempt<Result>(
    request: Request,
    username: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    // The store rejects keys over 255 characters.
    const addressKey = hash('sha256', request.ip ?? '');
    const accountKey = `${hashUsername(username)}:${addressKey}`;
    const isAddressLimited = !(await this.isRecentlyReset(username));
    try {
      await this.accountLimiter.consume(accountKey);
      // penalty counts like consume, but never rejects.
      await (isAddressLimited
        ? this.addressLimiter.consume(addressKey)
        : this.addressLimiter.penalty(addressKey));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      const retrySeconds = Math.ceil(rejection.msBeforeNext / 1000);
      request.res?.setHeader('Retry-After', retrySeconds);
      throw new RequestError(
        'rate_limited',
        `Too many failed password attempts; retry in ${retrySeconds} seconds`,
      );
    }

    const result = await attempt();
    await Promise.all([
      this.accountLimiter.delete(accountKey),
      this.addressLimiter.reward(addressKey),
    ]);
    return result;
  }

  /**
   * All staff share the warehouse's address, and a reset must let its user in whatever colleagues have typed.
   * Only the account's own limit applies for the lifetime of its temporary password.
   */
  private async isRecentlyReset(username: string): Promise<boolean> {
    const { pool, clock } = this.context;
    const expiresAt = (await findCredentials(pool, username))
      ?.temporaryPasswordExpiresAt;
    return expiresAt ? clock.getNow() < new Date(expiresAt) : false;
  }
}

function hashUsername(username: string): string {
  return hash('sha256', foldName(username));
}

/** Clears the account's failed attempts from every address. */
export async function clearAccountRateLimits(
  database: Database,
  username: string,
): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE starts_with(key, $1)', [
    `${ACCOUNT_KEY_PREFIX}:${hashUsername(username)}:`,
  ]);
}

export async function deleteExpiredRateLimits(
  database: Database,
  now: Date,
): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire <= $1', [
    now.getTime(),
  ]);
}
