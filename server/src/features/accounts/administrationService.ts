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
  updateActiveFlag,
  updateManagerFlag,
  updatePassword,
} from './userRepository';

const userInputSchema = z.object({
  username: nameSchema,
  displayName: nameSchema,
  isManager: z.boolean(),
});

/** Returns the temporary password. */
export async function createUser(
  pool: Pool,
  input: z.input<typeof userInputSchema>,
): Promise<string> {
  const user = parseInput(userInputSchema, input);
  if (await findCredentials(pool, user.username)) {
    throw new Error(`Account ${user.username} already exists`);
  }
  const password = generateTemporaryPassword();
  await insertUser(pool, {
    ...user,
    passwordHash: await hashPassword(password),
    mustChangePassword: true,
  });
  return password;
}

/** Ends every session of the account and returns its new temporary password. */
export async function resetPassword(
  pool: Pool,
  username: string,
): Promise<string> {
  const userId = await getUserId(pool, username);
  const password = generateTemporaryPassword();
  const passwordHash = await hashPassword(password);
  await runTransaction(pool, async client => {
    await updatePassword(client, userId, {
      passwordHash,
      mustChangePassword: true,
    });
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

async function getUserId(pool: Pool, username: string): Promise<string> {
  const credentials = await findCredentials(pool, username);
  if (!credentials) {
    throw new Error(`Account ${username} does not exist`);
  }
  return credentials.userId;
}
