import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import {
  fetchSalesWithToken,
  logIn,
  refreshTokens,
} from '@kulis/dev/testing/accounts/accountRequests';
import { TEST_PASSWORD } from '@kulis/dev/testing/accounts/testUsers';
import { interruptRequest } from '@kulis/dev/testing/server/databaseFaults';
import { setUpTestDeployment } from '@kulis/dev/testing/server/testServerProcesses';
import { waitUntil } from '@kulis/dev/testing/waitUntil';

import { openMediaStore } from '../features/media/mediaDirectory';

const deployment = setUpTestDeployment();

function runServerUntilExit(environment) {
  return promisify(execFile)(
    process.execPath,
    [
      '--require',
      require.resolve('tsx/cjs'),
      require.resolve('@kulis/dev/server/stubSuggestionsMain.ts'),
    ],
    {
      env: {
        DATABASE_URL: deployment.storage.databaseUrl,
        MEDIA_DIRECTORY: deployment.storage.mediaDirectory,
        PORT: '0',
        ...environment,
      },
    },
  );
}

async function waitForLogEntry(server, message) {
  const findEntry = () =>
    server.logLines
      .map(line => JSON.parse(line))
      .find(entry => entry.msg === message);
  await waitUntil(() => findEntry() !== undefined);
  return findEntry();
}

async function stopAndReadLog(server) {
  await server.stop();
  await waitForLogEntry(server, 'Server stopped');
  return server.logLines.join('\n');
}

describe('start-up', () => {
  test.each([
    ['MEDIA_DIRECTORY: is required', ''],
    ['MEDIA_DIRECTORY is not writable', __filename],
  ])('fails with "%s"', async (message, mediaDirectory) => {
    await expect(
      runServerUntilExit({ MEDIA_DIRECTORY: mediaDirectory }),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(message),
    });
  });

  test('fails on a schema that a newer version has migrated', async () => {
    await deployment.pool.query(
      "INSERT INTO migrations (name, run_on) VALUES ('999_future', now())",
    );

    await expect(runServerUntilExit({})).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(
        'newer than this version of Kulis, which lacks the migrations 999_future',
      ),
    });
  });

  test("fails on a media directory that is not the database's", async () => {
    const { mediaDirectory } = deployment.storage;
    await openMediaStore(deployment.pool, `${mediaDirectory}/volume`);

    await expect(runServerUntilExit({})).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Mount the media volume'),
    });
  });

  test('names DATABASE_URL when the database does not exist', async () => {
    const environment = {
      DATABASE_URL: `${deployment.storage.databaseUrl}_missing`,
    };

    await expect(runServerUntilExit(environment)).rejects.toThrow(
      'Cannot connect to PostgreSQL at DATABASE_URL',
    );
  });
});

describe('shutdown', () => {
  test.each(['SIGTERM', 'SIGINT'])('%s exits with code 0', async signal => {
    const server = await deployment.startServer();

    await server.stop(signal);

    expect(server.childProcess.exitCode).toBe(0);
  });

  test('a write in progress finishes, even after a repeated signal', async () => {
    const server = await deployment.startServer();
    const request = server.managerClient
      .post('/firms')
      .send({ name: 'Işık Film' });

    const response = await interruptRequest(
      deployment.pool,
      'firms',
      request,
      async () => {
        server.childProcess.kill('SIGTERM');
        await waitForLogEntry(server, 'Server stopping');
        server.childProcess.kill('SIGTERM');
      },
    );

    expect(response.status).toBe(201);
  });
});

describe('the log', () => {
  test('has one JSON entry per request, without the query string', async () => {
    const server = await deployment.startServer();

    await server.staffClient.get('/sales?search=private');

    expect(await waitForLogEntry(server, 'Request completed')).toMatchObject({
      method: 'GET',
      path: '/sales',
      status: 200,
      durationMs: expect.any(Number),
      userId: server.staff.id,
    });
  });

  test('holds no password, token or database URL', async () => {
    const server = await deployment.startServer({ LOG_LEVEL: 'debug' });
    const { accessToken, refreshToken } = (await logIn(server, 'staff')).body;
    await fetchSalesWithToken(server, accessToken);
    await refreshTokens(server, refreshToken);
    await server.anonymousClient
      .post('/auth/login')
      .type('json')
      .send(`{"password":${TEST_PASSWORD}}`);

    const log = await stopAndReadLog(server);

    const secrets = [
      TEST_PASSWORD,
      accessToken,
      refreshToken,
      deployment.storage.databaseUrl,
    ];
    expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  });

  test('reports an unexpected database error without the values of the row', async () => {
    const server = await deployment.startServer();
    await deployment.pool.query(
      'ALTER TABLE users ADD CONSTRAINT injected_fault CHECK (false) NOT VALID',
    );

    await server.staffClient
      .post('/auth/change-password')
      .send({ currentPassword: TEST_PASSWORD, newPassword: 'new-password' })
      .expect(500);

    const log = await stopAndReadLog(server);
    expect(log).toContain('injected_fault');
    expect(log).not.toContain('$argon2');
  });
});
