import { screen, waitFor } from '@testing-library/react-native';

import { fetchSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressButton,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, restartApp } from '../support/app';
import {
  createRental,
  fetchReturnLines,
  launchReturnCheck,
  markLine,
  pressLine,
  pressRadio,
  saveRemoteReturn,
  sendReturn,
  submitLineForm,
  toggleLine,
} from '../support/returns';
import { openSale, openSaleAction } from '../support/sales';

const server = setUpTestServer();

async function openGlassForm() {
  const sale = await createRental(server);
  const device = await launchReturnCheck(server);
  await toggleLine('Oil lamp');
  await pressLine('Tea glass');
  return { sale, device };
}

async function openCompletedCheck() {
  const sale = await createRental(server);
  await saveRemoteReturn(server, sale, {
    'Velvet cape': {},
    'Oil lamp': { condition: 'missing' },
    'Tea glass': {},
  });
  await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Return list');
  await pressButton('Correct the return');
  return sale;
}

test('ten glasses with two broken and one lost are saved as 9 returned, 2 damaged and 1 missing', async () => {
  const { sale } = await openGlassForm();

  await pressRadio('Damaged');
  await pressButton('Decrease Returned quantity');
  await pressButton('Increase Damaged quantity');
  await pressRadio('Missing');
  await pressButton('Broken');
  await submitLineForm();
  await sendReturn();

  expect(await fetchReturnLines(server, sale.id)).toMatchObject({
    'Tea glass': {
      condition: 'damaged',
      returnedQty: 9,
      damagedQty: 2,
      missingQty: 1,
      note: 'Broken',
    },
  });
  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('the camera of an undamaged line closes after one photo, which survives an app kill', async () => {
  const { sale, device } = await openGlassForm();
  await pressButton('Camera');
  await pressButton('Take photo');
  await waitFor(() => expect(screen.queryByLabelText('Take photo')).toBeNull());

  await restartApp(server, device);
  await openSaleAction('Winter Tale', 'Start return');
  await pressLine('Tea glass');
  await submitLineForm();
  await sendReturn();

  const { 'Tea glass': line } = await fetchReturnLines(server, sale.id);
  await server.staffClient.get(`/media/${line.photoKey}`).expect(200);
});

test('a short count needs an answer about the rest', async () => {
  await openGlassForm();
  await typeText('Returned quantity', '6');

  await pressButton('Done');

  expect(await screen.findByText('Required')).toBeOnTheScreen();
  expect(screen.getByText('Where are the other 4?')).toBeOnTheScreen();
});

test('a rest that is still out leaves the line open', async () => {
  const { sale } = await openGlassForm();

  await typeText('Returned quantity', '6');
  await pressRadio('Still out');
  await submitLineForm();
  await sendReturn();

  expect(await fetchReturnLines(server, sale.id)).toMatchObject({
    'Tea glass': { condition: null, returnedQty: 6, missingQty: 0 },
  });
});

test('a quick phrase fills the note and clears its error', async () => {
  await openGlassForm();
  await pressRadio('Damaged');
  await pressButton('Done');
  await screen.findByText('Describe the damage');

  await pressButton('Scratched');

  await waitUntilTextDisappears('Describe the damage');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Scratched');
});

test('Save leads to a form that was open when the app was killed', async () => {
  const { sale, device } = await openGlassForm();
  await pressRadio('Damaged');
  await typeText('Note', 'Chipped r');
  await restartApp(server, device);
  await openSaleAction('Winter Tale', 'Start return');

  await pressButton('Save');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Chipped r');
  expect(await fetchReturnLines(server, sale.id)).toEqual({});
});

test('a form that was open when the app was killed counts as an unsaved change', async () => {
  await createRental(server);
  const device = await launchReturnCheck(server);
  await pressLine('Tea glass');
  await typeText('Note', 'Chipped r');
  await restartApp(server, device);

  await openSale('Winter Tale');

  expect(
    await screen.findByText('Return check: 1 change not saved yet'),
  ).toBeOnTheScreen();
});

test('a missing item that turns up is corrected after completion', async () => {
  const sale = await openCompletedCheck();

  await markLine('Oil lamp', 'OK');
  await sendReturn();

  expect(screen.getByText('3 OK')).toBeOnTheScreen();
  expect(await fetchReturnLines(server, sale.id)).toMatchObject({
    'Oil lamp': { condition: 'ok', returnedQty: 1, version: 2 },
    'Tea glass': { version: 1 },
  });
});

test('a line of a complete check can go back to Still out', async () => {
  const sale = await createRental(server, { status: 'Returned' });
  await launchSignedIn(server);
  await openSaleAction('Winter Tale', 'Return list');
  await pressButton('Correct the return');

  await pressLine('Oil lamp');
  await pressRadio('Still out');
  await submitLineForm();
  await sendReturn();

  expect(screen.getByText('1 still out')).toBeOnTheScreen();
  expect(await fetchSale(server, sale.id)).toMatchObject({
    status: 'Returned',
    returnedAt: null,
  });
});

describe('a lamp that was lost on set', () => {
  let sale;
  beforeEach(async () => {
    sale = await createRental(server);
    await saveRemoteReturn(server, sale, {
      'Oil lamp': { condition: 'missing', note: 'Lost on set' },
    });
    await launchReturnCheck(server, 'Continue return');
    await pressLine('Oil lamp');
  });

  test('loses that note when it is found', async () => {
    await pressRadio('OK');
    await submitLineForm();
    await sendReturn();

    expect(await fetchReturnLines(server, sale.id)).toMatchObject({
      'Oil lamp': { condition: 'ok', note: null },
    });
  });

  test('gets the note back when Missing is chosen again', async () => {
    await pressRadio('OK');

    await pressRadio('Missing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lost on set');
  });
});
