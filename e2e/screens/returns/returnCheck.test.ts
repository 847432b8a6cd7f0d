import { fireEvent, screen } from '@testing-library/react-native';

import { fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import {
  extendDoubleTapInterval,
  restartApp,
  setAirplaneMode,
  signIn,
} from '../support/app';
import {
  createRental,
  fetchReturnLines,
  findLineCheckbox,
  launchReturnCheck,
  markLine,
  saveReturn,
  sendReturn,
  toggleLine,
} from '../support/returns';
import { openSaleAction } from '../support/sales';

const server = setUpTestServer();

test('one tap marks a line back in the draft only', async () => {
  const sale = await createRental(server);
  const device = await launchReturnCheck(server);

  await toggleLine('Tea glass');

  expect(screen.getByText('1 of 3 back')).toBeOnTheScreen();
  expect(screen.getByText('10 OK · not saved')).toBeOnTheScreen();
  expect(device.hapticEvents).toEqual(['success']);
  expect(await fetchReturnLines(server, sale.id)).toEqual({});
});

test('Undo reverts the last tap', async () => {
  await createRental(server);
  await launchReturnCheck(server);
  await toggleLine('Tea glass');
  await toggleLine('Oil lamp');

  await pressButton('Undo');

  expect(await findLineCheckbox('Oil lamp')).not.toBeChecked();
  expect(await findLineCheckbox('Tea glass')).toBeChecked();
});

test('a second tap on a line reverts the first', async () => {
  await createRental(server);
  await launchReturnCheck(server);
  await toggleLine('Oil lamp');

  await toggleLine('Oil lamp');

  expect(screen.getByText('No unsaved changes')).toBeOnTheScreen();
});

test('search ignores case and diacritics', async () => {
  const lines = ['Şamdan', 'Fes'].map(itemName => ({
    itemName,
    quantity: 1,
    unitPrice: '10.00',
  }));
  await createRental(server, { lines });
  await launchReturnCheck(server);

  await typeText('Search items', 'SAMD');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Şamdan is back');
});

test('the Still out filter keeps a line that is checked in while it is on', async () => {
  await createRental(server);
  await launchReturnCheck(server);
  await toggleLine('Velvet cape');
  await pressButton('Still out');

  await toggleLine('Oil lamp');

  expect(screen.queryByText('Velvet cape')).toBeNull();
  expect(await findLineCheckbox('Oil lamp')).toBeChecked();
});

test('two lines today and one tomorrow give OnRent, then Returned with all three listed', async () => {
  await createRental(server);
  const device = await launchReturnCheck(server);
  await toggleLine('Velvet cape');
  await toggleLine('Oil lamp');
  await sendReturn();
  expect(screen.getByText('On rent')).toBeOnTheScreen();
  expect(screen.getByText('1 still out')).toBeOnTheScreen();

  server.clock.advanceMinutes(24 * 60);
  await restartApp(server, device);
  await openSaleAction('Winter Tale', 'Continue return');
  await toggleLine('Tea glass');
  await sendReturn();

  expect(screen.getByText('Returned')).toBeOnTheScreen();
  expect(screen.getByText('3 OK')).toBeOnTheScreen();
  expect(
    screen.getAllByText(/^(Velvet cape|Oil lamp|Tea glass)$/),
  ).toHaveLength(3);
});

test('a line saved twice offline reaches the server without a conflict', async () => {
  const sale = await createRental(server);
  const device = await launchReturnCheck(server);
  await setAirplaneMode(device, true);
  await restartApp(server, device);
  await openSaleAction('Winter Tale', 'Start return');
  await toggleLine('Velvet cape');
  await toggleLine('Oil lamp');
  await saveReturn();
  await pressButton('Continue return');
  await markLine('Oil lamp', 'Damaged', 'Dented');
  await saveReturn();
  await screen.findByText('Pending');

  await setAirplaneMode(device, false);

  await waitUntilTextDisappears('Pending');
  expect(await fetchReturnLines(server, sale.id)).toMatchObject({
    'Velvet cape': { condition: 'ok', version: 1 },
    'Oil lamp': { condition: 'damaged', version: 2 },
  });
});

test('taps survive a restart and an expired session', async () => {
  await createRental(server);
  const device = await launchReturnCheck(server);
  await toggleLine('Oil lamp');

  server.clock.advanceMinutes(31 * 24 * 60);
  await restartApp(server, device);
  await signIn('staff');
  await openSaleAction('Winter Tale', 'Start return');

  expect(await findLineCheckbox('Oil lamp')).toBeChecked();
});

test('a tap that cannot be stored is reported and reverted', async () => {
  await createRental(server);
  const device = await launchReturnCheck(server);
  device.keyValueStorage.isFull = true;

  await toggleLine('Oil lamp');

  expect((await findAlert(device)).message).toMatch(/storage is full/);
  expect(await screen.findByText('0 of 3 back')).toBeOnTheScreen();
});

test('leaving keeps the draft and Sale detail says that it is not saved', async () => {
  await createRental(server);
  const device = await launchReturnCheck(server);
  await toggleLine('Oil lamp');

  await pressButton('Close');
  await pressAlertButton(device, 'Leave as draft');

  expect(
    await screen.findByText('Return check: 1 change not saved yet'),
  ).toBeOnTheScreen();
});

test('Discard removes the unsaved changes after a confirmation', async () => {
  await createRental(server);
  const device = await launchReturnCheck(server);
  await toggleLine('Oil lamp');

  await pressButtonWithoutWaiting('Discard unsaved changes');
  await pressAlertButton(device, 'Discard');

  expect(await screen.findByText('0 of 3 back')).toBeOnTheScreen();
});

test('a rejected save names the cause and returns to the draft', async () => {
  const sale = await createRental(server);
  const device = await launchReturnCheck(server);
  await toggleLine('Oil lamp');
  await server.managerClient
    .post(`/sales/${sale.id}/cancel`)
    .send({ wasDispatched: false })
    .expect(200);

  await pressButton('Save');

  expect((await findAlert(device)).message).toBe(
    'The items of this sale have not gone out yet.',
  );
  expect(await screen.findByText('1 OK · not saved')).toBeOnTheScreen();
});

test('a cancelled rental is checked in without a change of status', async () => {
  const sale = await createRental(server);
  await server.managerClient
    .post(`/sales/${sale.id}/cancel`)
    .send({ wasDispatched: true })
    .expect(200);
  await launchReturnCheck(server);

  for (const { itemName } of sale.lines) {
    await toggleLine(itemName);
  }
  await sendReturn();

  expect(await fetchSale(server, sale.id)).toMatchObject({
    status: 'Cancelled',
    returnCheck: { complete: true },
  });
});

test('a double tap on Undo reverts one line', async () => {
  await createRental(server);
  const device = await launchReturnCheck(server);
  await toggleLine('Velvet cape');
  await toggleLine('Oil lamp');
  const undoButton = await screen.findByRole('button', {
    name: 'Undo',
    disabled: false,
  });
  await extendDoubleTapInterval(server, device);

  await fireEvent.press(undoButton);
  await fireEvent.press(undoButton);

  expect(screen.getByText('1 of 3 back')).toBeOnTheScreen();
});
