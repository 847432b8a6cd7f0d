import { logIn } from '@kulis/dev/testing/accounts/accountRequests';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { resetPassword } from './administrationService';

// Documentation addresses, used only as header values.
const FIRST_ADDRESS = '192.0.2.1';
const SECOND_ADDRESS = '192.0.2.2';

async function failLogins(server, attemptCount, username = 'staff') {
  for (let index = 0; index < attemptCount; index++) {
    await logIn(server, username, 'wrong-password')
      .set('X-Forwarded-For', FIRST_ADDRESS)
      .expect(401);
  }
}

describe('without a proxy', () => {
  const server = setUpTestServer();

  test('ten failures block even the correct password', async () => {
    await failLogins(server, 10);

    const response = await logIn(server, 'staff');

    expect(response.body.code).toBe('rate_limited');
    expect(response.headers['retry-after']).toMatch(/^\d+$/);
  });

  test('another spelling of the username shares the limit', async () => {
    await failLogins(server, 10);

    await logIn(server, ' STAFF').expect(429);
  });

  test('a colleague at the same address is not blocked', async () => {
    await failLogins(server, 10);

    await logIn(server, 'manager').expect(200);
  });

  test('a success resets the count', async () => {
    await failLogins(server, 9);
    await logIn(server, 'staff');
    await failLogins(server, 9);

    await logIn(server, 'staff').expect(200);
  });

  test('only ten of fifteen concurrent attempts are verified', async () => {
    const responses = await Promise.all(
      Array.from({ length: 15 }, () =>
        logIn(server, 'staff', 'wrong-password'),
      ),
    );

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
  });

  test('a password change shares the limit', async () => {
    await failLogins(server, 10);

    await server.staffClient
      .post('/auth/change-password')
      .send({ currentPassword: 'wrong-password', newPassword: 'new-password' })
      .expect(429);
  });

  test('the limit ends with its 15-minute window', async () => {
    await failLogins(server, 10);

    await server.context.pool.query(
      'UPDATE rate_limits SET expire = expire - 15 * 60 * 1000',
    );

    await logIn(server, 'staff').expect(200);
  });

  test('a password reset ends the limit', async () => {
    await failLogins(server, 10);

    const password = await resetPassword(server.context.pool, 'staff');

    await logIn(server, 'staff', password).expect(200);
  });

  test('X-Forwarded-For is ignored', async () => {
    await failLogins(server, 10);

    await logIn(server, 'staff')
      .set('X-Forwarded-For', SECOND_ADDRESS)
      .expect(429);
  });
});

describe('behind one proxy', () => {
  const server = setUpTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });

  test('failures from one address do not block another address', async () => {
    await failLogins(server, 10);

    await logIn(server, 'staff')
      .set('X-Forwarded-For', SECOND_ADDRESS)
      .expect(200);
  });

  test('only the address that the proxy appended counts', async () => {
    await failLogins(server, 10);

    await logIn(server, 'staff')
      .set('X-Forwarded-For', `${SECOND_ADDRESS}, ${FIRST_ADDRESS}`)
      .expect(429);
  });

  test('100 failures across usernames block the address', async () => {
    for (let index = 0; index < 10; index++) {
      await failLogins(server, 10, `unknown-${index}`);
    }

    await logIn(server, 'staff')
      .set('X-Forwarded-For', FIRST_ADDRESS)
      .expect(429);
  });
});

describe('after a password reset, at a blocked address', () => {
  const server = setUpTestServer();
  let password;

  async function replacePassword() {
    const { body } = await logIn(server, 'staff', password);
    return server.anonymousClient
      .post('/auth/change-password')
      .auth(body.accessToken, { type: 'bearer' })
      .send({ currentPassword: password, newPassword: 'my own password' });
  }

  beforeEach(async () => {
    await failLogins(server, 1, 'manager');
    await server.context.pool.query(
      "UPDATE rate_limits SET points = 100 WHERE starts_with(key, 'address')",
    );
    password = await resetPassword(server.context.pool, 'staff');
  });

  test('the user can replace the temporary password', async () => {
    expect((await replacePassword()).status).toBe(200);
  });

  test('the user can sign in with the new password', async () => {
    await replacePassword();

    await logIn(server, 'staff', 'my own password').expect(200);
  });

  test('ten failures still block the account', async () => {
    await failLogins(server, 10);

    await logIn(server, 'staff', password).expect(429);
  });

  test('other accounts stay blocked', async () => {
    await replacePassword();

    await logIn(server, 'manager').expect(429);
  });
});
