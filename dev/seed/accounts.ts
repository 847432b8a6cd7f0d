import type { Pool } from 'pg';

import type { User } from '@kulis/domain';
import { hashPassword } from '@kulis/server/src/features/accounts/passwords';
import { insertUser } from '@kulis/server/src/features/accounts/userRepository';

import { TEST_PASSWORD } from '../testing/accounts/testUsers';

export const SEED_LOGINS = {
  manager: 'approves, invoices and sees the summary',
  staff: 'creates sales and checks returns',
  newcomer: 'must change the temporary password',
  disabled: 'cannot sign in',
};

/** The API has no route that creates an account. */
export async function seedAccounts(
  pool: Pool,
): Promise<{ manager: User; staff: User }> {
  const defaults = {
    passwordHash: await hashPassword(TEST_PASSWORD),
    isManager: false,
    mustChangePassword: false,
  };
  const manager = await insertUser(pool, {
    ...defaults,
    username: 'manager',
    displayName: 'Depo Müdürü',
    isManager: true,
  });
  const staff = await insertUser(pool, {
    ...defaults,
    username: 'staff',
    displayName: 'Depo Görevlisi',
  });
  await insertUser(pool, {
    ...defaults,
    username: 'newcomer',
    displayName: 'Yeni Çalışan',
    mustChangePassword: true,
  });
  const disabled = await insertUser(pool, {
    ...defaults,
    username: 'disabled',
    displayName: 'Eski Çalışan',
  });
  await pool.query('UPDATE users SET active = false WHERE id = $1', [
    disabled.id,
  ]);
  return { manager, staff };
}
