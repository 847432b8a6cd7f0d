import { screen } from '@testing-library/react-native';

import { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, typeText } from '../support/actions';
import { launchApp, launchSignedIn } from '../support/app';
import { findSharedFiles } from '../support/sharedFiles';

const server = setUpTestServer();

// React logs every error that a boundary catches.
let consoleError;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => consoleError.mockRestore());

function FailingDatePicker(): never {
  throw new Error('DatePicker failed to render');
}

async function crashSaleForm() {
  await createTestWarehouse(server);
  const device = Object.assign(new FakeDevice(), {
    DatePicker: FailingDatePicker,
  });
  await launchSignedIn(server, 'staff', device);
  await pressButton('New sale');
  await typeText('Project name', 'Winter Tale');
  await pressButton('Delivery date');
  return device;
}

test('a render error shows the crash screen', async () => {
  await crashSaleForm();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('the crash screen shares the error and its component, without typed text', async () => {
  const device = await crashSaleForm();

  await pressButton('Share diagnostics');

  const [{ content }] = await findSharedFiles(device);
  expect(content.toString()).toMatch(
    /The crash screen opened\n +at FailingDatePicker[^]*Error: DatePicker failed to render/,
  );
  expect(content.toString()).not.toContain('Winter Tale');
});

test('typed values survive a restart from the crash screen', async () => {
  await crashSaleForm();

  await pressButton('Restart Kulis');
  await pressButton('New sale');

  expect(await screen.findByLabelText('Project name')).toHaveDisplayValue(
    'Winter Tale',
  );
});

test('a restart recovers from a storage error at start-up', async () => {
  const device = new FakeDevice();
  jest
    .spyOn(device.keyValueStorage, 'getMany')
    .mockRejectedValueOnce(new Error('The database is locked'));
  await launchApp(server, device);

  await pressButton('Restart Kulis');

  expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
});
