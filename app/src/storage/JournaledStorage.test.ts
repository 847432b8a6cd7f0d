import { AppProcess } from '@kulis/dev/testing/device/AppProcess';
import { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';

import { JournaledStorage } from './JournaledStorage';

const KEYS = Array.from({ length: 2500 }, (_, index) => `record/${index}`);

function buildEntries(value) {
  return Object.fromEntries(KEYS.map(key => [key, value]));
}

/** Reads as a restarted app does. */
async function readValues(device) {
  const storage = new JournaledStorage(device);
  return Object.values(await storage.getMany(await storage.getAllKeys()));
}

/** Leaves a committed journal that a full disk has kept from being applied. */
async function commitUntilFull(device, entries) {
  const { keyValueStorage } = device;
  const setMany = keyValueStorage.setMany.bind(keyValueStorage);
  jest.spyOn(keyValueStorage, 'setMany').mockImplementationOnce(async parts => {
    await setMany(parts);
    keyValueStorage.isFull = true;
  });
  await new JournaledStorage(device).setMany(entries);
}

test('a large commit leaves its entries and no journal', async () => {
  const device = new FakeDevice();

  await new JournaledStorage(device).setMany(buildEntries('new'));

  expect([...device.keyValueStorage.entries.keys()]).toEqual(KEYS);
});

test('an app kill at any step of a large commit stores all entries or none', async () => {
  const storedCounts = new Set();
  for (let stepCount = 0; stepCount <= 12; stepCount += 1) {
    const device = new FakeDevice();
    const appProcess = new AppProcess(device);
    appProcess.killAfterSteps(stepCount);

    await Promise.race([
      new JournaledStorage(appProcess.device).setMany(buildEntries('new')),
      appProcess.exit,
    ]);

    storedCounts.add((await readValues(device)).length);
  }

  expect([...storedCounts]).toEqual([0, 2500]);
});

test('a large commit on a full disk rejects and stores nothing', async () => {
  const device = new FakeDevice();
  device.keyValueStorage.isFull = true;
  const storage = new JournaledStorage(device);

  await expect(storage.setMany(buildEntries('new'))).rejects.toThrow(
    'SQLITE_FULL',
  );

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a journal of several megabytes is read intact while the disk is full', async () => {
  const device = new FakeDevice();
  const value = '🎭'.repeat(300);

  await commitUntilFull(device, buildEntries(value));

  expect(await readValues(device)).toEqual(KEYS.map(() => value));
});

test('a later change is not overwritten by an unapplied journal', async () => {
  const device = new FakeDevice();
  await commitUntilFull(device, buildEntries('old'));
  device.keyValueStorage.isFull = false;

  await new JournaledStorage(device).setMany({ 'record/0': 'new' });

  expect((await readValues(device)).slice(0, 2)).toEqual(['new', 'old']);
});

test('a removed key is not restored by an unapplied journal', async () => {
  const device = new FakeDevice();
  await commitUntilFull(device, buildEntries('old'));
  device.keyValueStorage.isFull = false;

  await new JournaledStorage(device).removeMany(KEYS);

  expect(await readValues(device)).toEqual([]);
});
