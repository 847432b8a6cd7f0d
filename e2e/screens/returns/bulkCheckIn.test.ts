import { screen } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  typeText,
} from '../support/actions';
import {
  createRental,
  fetchReturnLines,
  findLineCheckbox,
  launchReturnCheck,
  markLine,
  sendReturn,
  toggleLine,
} from '../support/returns';

const server = setUpTestServer();

test('Mark the rest as back gives the count and leaves a damaged line as it is', async () => {
  const sale = await createRental(server);
  const device = await launchReturnCheck(server);
  await markLine('Oil lamp', 'Damaged', 'Dented');

  await pressButtonWithoutWaiting('Mark the rest as back');
  const { title } = await findAlert(device);
  await pressAlertButton(device, 'Mark as back');
  await sendReturn();

  expect(title).toBe('Mark 2 lines as back?');
  expect(await fetchReturnLines(server, sale.id)).toMatchObject({
    'Velvet cape': { condition: 'ok', returnedQty: 2 },
    'Oil lamp': { condition: 'damaged', note: 'Dented' },
    'Tea glass': { condition: 'ok', returnedQty: 10 },
  });
});

test('one Undo reverts Mark the rest as back, and not the tap before it', async () => {
  await createRental(server);
  const device = await launchReturnCheck(server);
  await toggleLine('Oil lamp');
  await pressButtonWithoutWaiting('Mark the rest as back');
  await pressAlertButton(device, 'Mark as back');
  await screen.findByText('3 of 3 back');

  await pressButton('Undo');

  expect(screen.getByText('1 of 3 back')).toBeOnTheScreen();
  expect(await findLineCheckbox('Oil lamp')).toBeChecked();
});

test('under a search for a group, only its lines are marked', async () => {
  const lines = [
    ['Doublet', 'Hamlet'],
    ['Rapier', 'Hamlet'],
    ['Gown', 'Ophelia'],
  ].map(([itemName, groupName]) => ({
    itemName,
    groupName,
    quantity: 1,
    unitPrice: '10',
  }));
  await createRental(server, { lines });
  const device = await launchReturnCheck(server);
  await typeText('Search items', 'hamlet');

  await pressButtonWithoutWaiting('Mark these as back');
  await pressAlertButton(device, 'Mark as back');

  expect(await screen.findByText('2 of 3 back')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Hamlet' })).toBeOnTheScreen();
});
