import {
  fetchSalesWithToken,
  logIn,
} from '@kulis/dev/testing/accounts/accountRequests';
import {
  createTestClient,
  createTestUser,
  TEST_PASSWORD,
} from '@kulis/dev/testing/accounts/testUsers';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { disableUser } from './administrationService';
import { hashPassword } from './passwords';

const server = setUpTestServer();

function changePassword(client, newPassword, currentPassword = TEST_PASSWORD) {
  return client
    .post('/auth/change-password')
    .send({ currentPassword, newPassword });
}

test('a correct password returns two tokens and the user', async () => {
  const response = await logIn(server, 'staff');

  expect(response.body).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    user: {
      id: server.staff.id,
      username: 'staff',
      displayName: 'Test Staff',
      isManager: false,
      active: true,
      mustChangePassword: false,
    },
  });
});

test.each(['IREM ', 'İrem', 'ırem'])(
  'username %j signs in as irem',
  async username => {
    await createTestUser(server, { username: 'irem' });

    const response = await logIn(server, username);

    expect(response.body.user.username).toBe('irem');
  },
);

test.each([
  ['a wrong password', 'staff'],
  ['an unknown username', 'nobody'],
])('%s gets the same 401', async (_title, username) => {
  await logIn(server, username, 'wrong-password').expect(401, {
    code: 'invalid_credentials',
    message: 'username or password is wrong',
  });
});

test.each([
  ['a correct', 'disabled', TEST_PASSWORD],
  ['a wrong', 'invalid_credentials', 'wrong-password'],
])(
  'a disabled account with %s password gets %s',
  async (_title, code, password) => {
    await disableUser(server.context.pool, 'staff');

    const response = await logIn(server, 'staff', password);

    expect(response.body.code).toBe(code);
  },
);

test.each(['/auth/register', '/auth/sign-up', '/users'])(
  'POST %s does not exist, even for a manager',
  async path => {
    await server.managerClient
      .post(path)
      .send({ username: 'driver', password: TEST_PASSWORD })
      .expect(404);
  },
);

test('passwords are stored as argon2id hashes', async () => {
  const { rows } = await server.context.pool.query(
    'SELECT password_hash FROM users',
  );

  expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('replacing a temporary password opens the data routes', async () => {
  const user = await createTestUser(server, {
    username: 'driver',
    mustChangePassword: true,
  });
  const client = await createTestClient(server, user);

  const response = await changePassword(client, 'new-password');

  await fetchSalesWithToken(server, response.body.accessToken).expect(200);
});

test('a password change ends the other sessions', async () => {
  const otherClient = await createTestClient(server, server.staff);

  await changePassword(server.staffClient, 'new-password');

  await otherClient.get('/sales').expect(401);
});

test('the old password stops working after a change', async () => {
  await changePassword(server.staffClient, 'new-password');

  await logIn(server, 'staff').expect(401);
});

test('a password matches in either Unicode normal form', async () => {
  await changePassword(server.staffClient, 'şifre-çöğü'.normalize('NFC'));

  await logIn(server, 'staff', 'şifre-çöğü'.normalize('NFD')).expect(200);
});

test.each([
  [{ newPassword: 'password_too_short' }, '1234567', TEST_PASSWORD],
  [{ newPassword: 'password_too_long' }, 'x'.repeat(129), TEST_PASSWORD],
  [{ newPassword: 'password_unchanged' }, TEST_PASSWORD, TEST_PASSWORD],
  [{ currentPassword: 'wrong_password' }, 'new-password', 'wrong-password'],
])(
  'a password change is rejected with %j',
  async (fieldErrors, newPassword, currentPassword) => {
    const response = await changePassword(
      server.staffClient,
      newPassword,
      currentPassword,
    );

    expect(response.body.fieldErrors).toEqual(fieldErrors);
  },
);

test.each([
  '12345678',
  'password',
  '        ',
  'Password1!',
  '87654321',
  'galatasaray',
  'Şifre123',
  'kulis2027',
  'staff123',
])('the common password %j is rejected', async newPassword => {
  const response = await changePassword(server.staffClient, newPassword);

  expect(response.body.fieldErrors).toEqual({
    newPassword: 'password_too_common',
  });
});

test('common passwords do not count as failed attempts', async () => {
  for (let index = 0; index < 10; index++) {
    await changePassword(server.staffClient, '12345678');
  }

  await changePassword(server.staffClient, 'new-password').expect(200);
});

test('a common password that is already stored still signs in', async () => {
  await createTestUser(server, {
    username: 'driver',
    passwordHash: await hashPassword('12345678'),
  });

  await logIn(server, 'driver', '12345678').expect(200);
});
