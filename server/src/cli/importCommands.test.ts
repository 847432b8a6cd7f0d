import path from 'node:path';

import { setUpTemporaryDirectory } from '@kulis/dev/testing/imports/temporaryDirectory';
import { writeWorkbook } from '@kulis/dev/testing/imports/workbookFiles';
import { fetchItemNames } from '@kulis/dev/testing/items/itemRequests';
import { runAdminCommand } from '@kulis/dev/testing/server/adminCommand';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

const server = setUpTestServer();
const directory = setUpTemporaryDirectory();

/** Runs the command as npm does for a user who is in the file's directory. */
async function runFirmImport(rows, options = [], environment = {}) {
  const filePath = await writeWorkbook(directory, {
    Cariler: [['Firma', 'E-posta'], ...rows],
  });
  return runAdminCommand(
    ['import-firms', path.basename(filePath), ...options],
    {
      DATABASE_URL: server.storage.databaseUrl,
      INIT_CWD: directory,
      npm_lifecycle_event: 'admin',
      ...environment,
    },
  );
}

async function fetchFirmNames() {
  const response = await server.managerClient.get('/firms');
  return response.body.items.map(firm => firm.name);
}

test("import-firms reads a path relative to the user's directory", async () => {
  await runFirmImport([['Ada Film']]);

  expect(await fetchFirmNames()).toEqual(['Ada Film']);
});

test.each([
  ['--dry-run', ['--dry-run'], {}],
  ["npm's own --dry-run", [], { npm_config_dry_run: 'true' }],
])(
  '%s reports the rows and changes nothing',
  async (_label, options, environment) => {
    const lines = await runFirmImport([['Ada Film']], options, environment);

    expect(lines).toContain('Row 2: created "Ada Film"');
    expect(await fetchFirmNames()).toEqual([]);
  },
);

test('import-items adds the items of a price list', async () => {
  const filePath = await writeWorkbook(directory, {
    Fiyatlar: [
      ['Ürün', 'Fiyat'],
      ['Gaz lambası', 250],
    ],
  });

  await runAdminCommand(['import-items', filePath], {
    DATABASE_URL: server.storage.databaseUrl,
  });

  expect(await fetchItemNames(server)).toEqual(['Gaz lambası']);
});

test('one invalid row fails the command and changes nothing', async () => {
  const command = runFirmImport([['Ada Film'], ['Işık Yapım', 'muhasebe']]);

  await expect(command).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(
      'Sheet "Cariler", row 3: E-posta "muhasebe" must be an email address',
    ),
  });
  expect(await fetchFirmNames()).toEqual([]);
});
