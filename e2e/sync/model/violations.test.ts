import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import type { TestPhone } from '../support/TestPhone';
import { runSchedule } from './runSchedule';
import type { UserActionName } from './userActions';

// Each test gives the phones one defect, to prove that the model reports it.

const server = setUpTestServer();

/** Runs one action offline, kills the app and returns the violations. */
function runOfflineAction(
  actionName: UserActionName,
  injectDefect: (phone: TestPhone) => void,
) {
  return runSchedule(
    server,
    [
      { phoneIndex: 0, type: 'goOffline' },
      { phoneIndex: 0, type: 'userAction', actionName, targetIndex: 0 },
      { phoneIndex: 0, type: 'killApp', afterStepCount: 0 },
    ],
    injectDefect,
  );
}

function dropStoredEntries({ device }: TestPhone, keyPrefix: string) {
  const storage = device.keyValueStorage;
  const setMany = storage.setMany.bind(storage);
  storage.setMany = entries =>
    setMany(
      Object.fromEntries(
        Object.entries(entries).filter(([key]) => !key.startsWith(keyPrefix)),
      ),
    );
}

function dropStoredExpectations({ device }: TestPhone) {
  const storage = device.keyValueStorage;
  const setMany = storage.setMany.bind(storage);
  storage.setMany = entries =>
    setMany(
      JSON.parse(
        JSON.stringify(entries).replace(
          /expected(Values|DispatchedQuantity)/g,
          'ignored$1',
        ),
      ),
    );
}

test('a save that is confirmed but not stored is reported', async () => {
  const violations = await runOfflineAction('addExpense', phone =>
    dropStoredEntries(phone, 'writes.'),
  );

  expect(violations).toEqual(['confirmed createExpense marker-0 was lost']);
});

test('an unnamed photo whose draft is not stored is reported', async () => {
  const violations = await runOfflineAction('takePhoto', phone =>
    dropStoredEntries(phone, 'drafts.'),
  );

  expect(violations).toContainEqual(
    expect.stringMatching(/^photo .+ was lost$/),
  );
});

test.each(['namePhoto', 'addNote'] as const)(
  'a photo of %s whose file is not stored is reported',
  async actionName => {
    const violations = await runOfflineAction(actionName, ({ device }) => {
      device.fileStore.importFile = async () => undefined;
    });

    expect(violations).toEqual([
      expect.stringMatching(/^photo .+ was not uploaded$/),
    ]);
  },
);

test.each(['renameSharedLine', 'correctLoadingList'])(
  'a late %s that overrides an unseen value is reported',
  async actionName => {
    const action = { type: 'userAction', actionName, targetIndex: 0 };

    const violations = await runSchedule(
      server,
      [0, 1].flatMap(phoneIndex => [
        { phoneIndex, type: 'goOffline' },
        { ...action, phoneIndex },
        { phoneIndex, type: 'killApp', afterStepCount: 0 },
      ]),
      dropStoredExpectations,
    );

    expect(violations).toEqual([
      expect.stringMatching(/overrode values that its author never saw$/),
    ]);
  },
);
