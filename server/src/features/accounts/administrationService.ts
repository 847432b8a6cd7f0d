import type { Pool } from 'pg';
import { z } from 'zod';

import { nameSchema } from '@kulis/domain';

import { runTransaction } from '../../db/transaction';
import { parseInput } from '../../http/input';
import { clearAccountRateLimits } from './passwordRateLimiter';
import { generateTemporaryPassword, hashPassword } from './passwords';
import { deleteUserSessions } from './sessionRepository';
import {
  findCredentials,
  insertUser,
  type StoredPassword,
  updateActiveFlag,
  updateManagerFlag,
  updatePassword,
} from './userRepository';

const TEMPORARY_PASSWORD_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const userInputSchema = z.object({
  username: nameSchema,
  displayName: nameSchema,
  isManager: z.boolean(),
});

/** Returns the temporary password. */
export async function createUser(
  pool: Pool,
  input: z.input<typeof userInputSchema>,
  now = new Date(),
): Promise<string> {
  const user = parseInput(userInputSchema, input);
  if (await findCredentials(pool, user.username)) {
    throw new Error(`Account ${user.username} already exists`);
  }
  const { password, storedPassword } = await createTemporaryPassword(now);
  await insertUser(pool, { ...user, ...storedPassword });
  return password;
}

/** Ends every session of the account and returns its new temporary password. */
export async function resetPassword(
  pool: Pool,
  username: string,
  now = new Date(),
): Promise<string> {
  const userId = await getUserId(pool, username);
  const { password, storedPassword } = await createTemporaryPassword(now);
  await runTransaction(pool, async client => {
    await updatePassword(client, userId, storedPassword);
    await deleteUserSessions(client, userId);
    await clearAccountRateLimits(client, username);
  });
  return password;
}

/** Keeps the sessions, so that the account's phones are told "disabled" rather than "unauthenticated". */
export async function disableUser(pool: Pool, username: string): Promise<void> {
  await updateActiveFlag(pool, await getUserId(pool, username), false);
}

/** Ends the sessions from before the account was disabled, so that a lost phone stays signed out. */
export async function enableUser(pool: Pool, username: string): Promise<void> {
  const userId = await getUserId(pool, username);
  await runTransaction(pool, async client => {
    const wasDisabled = await updateActiveFlag(client, userId, true);
    if (wasDisabled) {
      await deleteUserSessions(client, userId);
    }
  });
}

export async function setManagerFlag(
  pool: Pool,
  username: string,
  isManager: boolean,
): Promise<void> {
  await updateManagerFlag(pool, await getUserId(pool, username), isManager);
}

async function createTemporaryPassword(
  now: Date,
): Promise<{ password: string; storedPassword: StoredPassword }> {
  const password = generateTemporaryPassword();
  return {
    password,
    storedPassword: {
      passwordHash: await hashPassword(password),
      mustChangePassword: true,
      temporaryPasswordExpiresAt: new Date(
        now.getTime() + TEMPORARY_PASSWORD_LIFETIME_MS,
      ),
    },
  };
}

async function getUserId(pool: Pool, username: string): Promise<string> {
  const credentials = await findCredentials(pool, username);
  if (!credentials) {
    throw new Error(`Account ${username} does not exist`);
  }
  return credentials.userId;
}
