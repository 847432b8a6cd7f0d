import { hash, verify } from '@node-rs/argon2';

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
