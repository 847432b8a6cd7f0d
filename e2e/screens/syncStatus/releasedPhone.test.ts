import { screen, waitFor } from '@testing-library/react-native';

import { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import {
  installReleasedPhoneData,
  setUpUpgradedServer,
} from '@kulis/dev/testing/releases/releasedData';

import { openTab, pressButton, pressText } from '../support/actions';
import { launchApp, setAirplaneMode, signIn } from '../support/app';
import { scrollToText } from '../support/lists';
import { findLineCheckbox, pressLine } from '../support/returns';
import { openSale, openSaleAction } from '../support/sales';
import { openFirmForm, openSetting } from '../support/settings';
import { openSummary } from '../support/summary';

const server = setUpUpgradedServer();

async function launchReleasedPhone() {
  const device = new FakeDevice();
  installReleasedPhoneData(device);
  await setAirplaneMode(device, true);
  return launchApp(server, device);
}

test.each([
  ['New sale', 'Unsaved pilot', [() => pressButton('New sale')]],
  [
    'Edit sale',
    'Unsaved contact',
    [() => openSaleAction('Winter Tale', 'Edit sale')],
  ],
  [
    'Rent again',
    'Unsaved sequel',
    [() => openSaleAction('Harbour', 'Rent again')],
  ],
  [
    'New line',
    'Unsaved hat',
    [
      () => openSaleAction('Winter Tale', 'Edit lines'),
      () => pressButton('Add line'),
    ],
  ],
  [
    'Edit line',
    '7',
    [() => openSale('Winter Tale'), () => pressText('Oil lamp')],
  ],
  [
    'Photo sale',
    'Unsaved fan',
    [() => openSaleAction('Winter Tale', 'Photo sale')],
  ],
  [
    'Approval',
    '432.10',
    [() => openSaleAction('Night Train', 'Record approval')],
  ],
  [
    'Invoice',
    'UNSAVED-1',
    [() => openSaleAction('Gün – Gece', 'Mark invoiced')],
  ],
  [
    'Return line',
    'Unsaved note',
    [
      () => openSaleAction('Harbour', 'Continue return'),
      () => pressLine('Çay bardağı'),
    ],
  ],
  [
    'Purchase',
    'Unsaved chair',
    [() => openTab('Purchases'), () => pressButton('New purchase')],
  ],
  [
    'Expense',
    'Unsaved fuel',
    [
      () => openSummary('January 2027'),
      () => pressText('Manage expenses'),
      () => pressButton('New expense'),
    ],
  ],
  [
    'Warehouse',
    'Unsaved depot',
    [() => openSetting('Warehouses'), () => pressButton('New warehouse')],
  ],
  ['Firm', 'Unsaved office', [() => openFirmForm('Işık Film')]],
  ['Company profile', 'Unsaved Ltd', [() => openSetting('Company profile')]],
  [
    'a rejected write',
    'North 2',
    [() => pressText(/1 change not saved/), () => pressButton('Edit')],
  ],
])('the released draft of %s opens with %s', async (_form, value, steps) => {
  await launchReleasedPhone();

  for (const runStep of steps) {
    await runStep();
  }

  expect(await screen.findByDisplayValue(value)).toBeOnTheScreen();
});

test.each([
  ['Unsaved sequel', 'Unsaved sequel'],
  ['Night Train', '432.10'],
  ['UNSAVED-1', 'UNSAVED-1'],
  ['Unsaved chair', 'Unsaved chair'],
  ['Unsaved fuel', 'Unsaved fuel'],
  ['Edit firm', 'Unsaved office'],
  ['Company profile', 'Unsaved Ltd'],
])(
  'the row %s in Pending changes opens the released draft with %s',
  async (title, value) => {
    await launchReleasedPhone();
    await pressText(/1 change not saved/);

    await pressText(title);

    expect(await screen.findByDisplayValue(value)).toBeOnTheScreen();
  },
);

test('the last row in Pending changes opens the released warehouse draft', async () => {
  await launchReleasedPhone();
  await pressText(/1 change not saved/);
  await scrollToText('Not finished', 'Unsaved depot');

  await pressText('Unsaved depot');

  expect(await screen.findByDisplayValue('Unsaved depot')).toBeOnTheScreen();
});

test('a line ticked in the released Return check stays ticked', async () => {
  await launchReleasedPhone();

  await openSaleAction('Harbour', 'Continue return');

  expect(await findLineCheckbox('Oil lamp')).toBeChecked();
});

test('the released phone sends its pending write to the upgraded server', async () => {
  const device = new FakeDevice();
  installReleasedPhoneData(device);
  // The stored session expires on a fixed date.
  device.secureStorage.entries.clear();
  await launchApp(server, device);

  await signIn('manager');

  await waitFor(async () => {
    const response = await server.staffClient.get('/sales?search=Winter Tale');
    expect(response.body.items).toMatchObject([{ quoteTotal: '603.99' }]);
  });
});
