import { randomInt } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

// No look-alikes, and no i, which a Turkish keyboard offers in two forms.
const TEMPORARY_PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const TEMPORARY_PASSWORD_LENGTH = 12;

export function generateTemporaryPassword(): string {
  return Array.from(
    { length: TEMPORARY_PASSWORD_LENGTH },
    () =>
      TEMPORARY_PASSWORD_ALPHABET[
        randomInt(TEMPORARY_PASSWORD_ALPHABET.length)
      ],
  ).join('');
}

/** The library's defaults are argon2id with 19 MiB, 2 iterations and 1 lane. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes equally long without a passwordHash, so that timing does not reveal which usernames exist. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password);
}
