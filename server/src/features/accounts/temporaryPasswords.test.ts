import { logIn } from '@kulis/dev/testing/accounts/accountRequests';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  createUser,
  disableUser,
  resetPassword,
} from './administrationService';

const MINUTES_PER_WEEK = 7 * 24 * 60;

const server = setUpTestServer();

function resetStaffPassword() {
  return resetPassword(server.context.pool, 'staff', server.clock.getNow());
}

function replacePassword(session, currentPassword) {
  return server.anonymousClient
    .post('/auth/change-password')
    .auth(session.accessToken, { type: 'bearer' })
    .send({ currentPassword, newPassword: 'my own password' });
}

test.each([
  [MINUTES_PER_WEEK - 1, 200],
  [MINUTES_PER_WEEK, 403],
])(
  'a temporary password that is %i minutes old gets %i',
  async (minuteCount, status) => {
    const password = await resetStaffPassword();

    server.clock.advanceMinutes(minuteCount);

    await logIn(server, 'staff', password).expect(status);
  },
);

test('the temporary password of a new account expires too', async () => {
  const password = await createUser(server.context.pool, {
    username: 'driver',
    displayName: 'Test Driver',
    isManager: false,
  });
  server.clock.advanceMinutes(MINUTES_PER_WEEK);

  const response = await logIn(server, 'driver', password);

  expect(response.body.code).toBe('temporary_password_expired');
});

test('a wrong password does not reveal the expiry', async () => {
  await resetStaffPassword();
  server.clock.advanceMinutes(MINUTES_PER_WEEK);

  const response = await logIn(server, 'staff', 'wrong-password');

  expect(response.body.code).toBe('invalid_credentials');
});

test('a disabled account with an expired password is told that it is disabled', async () => {
  const password = await resetStaffPassword();
  await disableUser(server.context.pool, 'staff');
  server.clock.advanceMinutes(MINUTES_PER_WEEK);

  const response = await logIn(server, 'staff', password);

  expect(response.body.code).toBe('disabled');
});

test('a session from before the expiry cannot replace an expired password', async () => {
  const password = await resetStaffPassword();
  server.clock.advanceMinutes(MINUTES_PER_WEEK - 5);
  const { body: session } = await logIn(server, 'staff', password);
  server.clock.advanceMinutes(5);

  const response = await replacePassword(session, password);

  expect(response.body.code).toBe('temporary_password_expired');
});

test('the password that replaced a temporary one does not expire', async () => {
  const password = await resetStaffPassword();
  await replacePassword(
    (await logIn(server, 'staff', password)).body,
    password,
  );

  server.clock.advanceMinutes(MINUTES_PER_WEEK);

  await logIn(server, 'staff', 'my own password').expect(200);
});

test('another reset replaces an expired password', async () => {
  await resetStaffPassword();
  server.clock.advanceMinutes(MINUTES_PER_WEEK);

  await logIn(server, 'staff', await resetStaffPassword()).expect(200);
});
