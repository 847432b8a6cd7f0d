import {
  setServerTime,
  setUpTestServer,
} from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();

test('without a backup, the status is overdue', async () => {
  await server.managerClient
    .get('/backup-status')
    .expect(200, { lastBackupAt: null, isOverdue: true });
});

test.each([
  ['2027-02-03T23:59:00Z', false],
  ['2027-02-04T00:01:00Z', true],
])(
  'at %s, isOverdue is %s for a last backup of 2 February',
  async (now, isOverdue) => {
    await server.context.pool.query(
      `INSERT INTO backups (created_at, directory)
     VALUES ('2027-02-01T00:00:00Z', '/backup'), ('2027-02-02T00:00:00Z', '/backup')`,
    );
    await setServerTime(server, now);

    await server.managerClient
      .get('/backup-status')
      .expect(200, { lastBackupAt: '2027-02-02T00:00:00.000Z', isOverdue });
  },
);
