import { screen } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, typeText } from '../support/actions';
import { restartApp, setAirplaneMode } from '../support/app';
import {
  createRental,
  fetchReturnLines,
  launchReturnCheck,
  markLine,
  pressLine,
  pressRadio,
  saveRemoteReturn,
  saveReturn,
  sendReturn,
  submitLineForm,
  toggleLine,
} from '../support/returns';
import { openSale } from '../support/sales';

const server = setUpTestServer();
const DENTED = { condition: 'damaged', note: 'Dented' } as const;

/** The phone says that the cape and the lamp are ok; meanwhile the manager saves remoteResults. */
async function checkConcurrently(
  remoteResults: Parameters<typeof saveRemoteReturn>[2],
) {
  const sale = await createRental(server);
  const device = await launchReturnCheck(server);
  await toggleLine('Velvet cape');
  await toggleLine('Oil lamp');
  await saveRemoteReturn(server, sale, remoteResults);
  return { sale, device };
}

test('two people who check different lines, or agree that one is ok, merge', async () => {
  await checkConcurrently({ 'Oil lamp': {}, 'Tea glass': {} });

  await sendReturn();

  expect(await screen.findByText('3 OK')).toBeOnTheScreen();
  expect(screen.getByText('Returned')).toBeOnTheScreen();
});

test('a conflict at Save shows both values of the conflicting line only', async () => {
  await checkConcurrently({ 'Oil lamp': DENTED });

  await pressButton('Save');

  const [local, remote, ...others] = await screen.findAllByRole('radio');
  expect(local).toHaveTextContent(/Yours1 OK$/);
  expect(remote).toHaveTextContent(/Already saved1 damagedDented$/);
  expect(others).toHaveLength(0);
});

test.each([
  ['Yours', { condition: 'ok', version: 2 }],
  ['Already saved', { condition: 'damaged', version: 1 }],
])(
  'choosing "%s" stores that result and the lines without a conflict',
  async (choice, expectedLine) => {
    const { sale } = await checkConcurrently({ 'Oil lamp': DENTED });
    await pressButton('Save');

    await pressRadio(choice);
    await sendReturn();

    expect(await fetchReturnLines(server, sale.id)).toMatchObject({
      'Velvet cape': { condition: 'ok' },
      'Oil lamp': expectedLine,
    });
  },
);

test('a line that changes again while it is being resolved is asked about again', async () => {
  const { sale } = await checkConcurrently({ 'Oil lamp': DENTED });
  await pressButton('Save');
  await pressRadio('Yours');
  await saveRemoteReturn(server, sale, {
    'Oil lamp': { condition: 'missing', expectedVersion: 1 },
  });

  await pressButton('Save');

  expect(
    await screen.findByRole('radio', { name: /1 missing/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: '1 left to choose' }),
  ).toBeDisabled();
});

test('settling an offline save keeps the saves queued after it', async () => {
  const { sale, device } = await checkConcurrently({ 'Oil lamp': DENTED });
  await setAirplaneMode(device, true);
  await saveReturn();
  await pressButton('Continue return');
  await markLine('Oil lamp', 'Damaged', 'Cracked glass');
  await toggleLine('Tea glass');
  await saveReturn();
  await setAirplaneMode(device, false);

  await pressButton(/Review$/);
  await pressRadio('Cracked glass');
  await sendReturn();

  expect(await fetchReturnLines(server, sale.id)).toMatchObject({
    'Velvet cape': { condition: 'ok' },
    'Oil lamp': { note: 'Cracked glass' },
    'Tea glass': { condition: 'ok' },
  });
});

test('a result that is still out can be chosen over a complete check', async () => {
  const sale = await createRental(server);
  await launchReturnCheck(server);
  await pressLine('Tea glass');
  await pressButton('Decrease Returned quantity');
  await pressRadio('Still out');
  await submitLineForm();
  await saveRemoteReturn(server, sale, {
    'Velvet cape': {},
    'Oil lamp': {},
    'Tea glass': {},
  });

  await pressButton('Save');

  await pressRadio('Yours');
  await sendReturn();

  expect(await fetchReturnLines(server, sale.id)).toMatchObject({
    'Tea glass': { condition: null, returnedQty: 9 },
  });
});

test('a conflict that was left open is resolved from Pending changes after a restart', async () => {
  const { sale, device } = await checkConcurrently({ 'Oil lamp': DENTED });
  await pressButton('Save');
  await screen.findByText('Already saved');
  await restartApp(server, device);
  await openSale('Winter Tale');
  await pressButton(/change was not saved/);

  await pressButton('Review');
  await pressRadio('Already saved');
  await sendReturn();

  expect(await fetchReturnLines(server, sale.id)).toMatchObject({
    'Velvet cape': { condition: 'ok' },
    'Oil lamp': { condition: 'damaged' },
  });
});

test('a line form restored after an app kill conflicts with a result saved meanwhile', async () => {
  const sale = await createRental(server);
  const device = await launchReturnCheck(server);
  await pressLine('Oil lamp');
  await pressRadio('Missing');
  await saveRemoteReturn(server, sale, { 'Oil lamp': DENTED });
  await restartApp(server, device);
  await openSale('Winter Tale');
  await pressButton('Continue return');
  await pressLine('Oil lamp');
  await submitLineForm();

  await pressButton('Save');

  const [local, remote] = await screen.findAllByRole('radio');
  expect(local).toHaveTextContent(/Yours1 missing$/);
  expect(remote).toHaveTextContent(/Already saved1 damagedDented$/);
});

async function countGlasses(returnedQty: string) {
  await pressLine('Tea glass');
  await typeText('Returned quantity', returnedQty);
  await pressRadio('Still out');
  await submitLineForm();
}

test('counts of 4 and 3 from different crates can be added up', async () => {
  const sale = await createRental(server);
  await launchReturnCheck(server);
  await countGlasses('4');
  await saveRemoteReturn(server, sale, {
    'Tea glass': { returnedQty: 3, condition: null },
  });
  await pressButton('Save');

  await pressRadio('Both counts added up');
  await sendReturn();

  expect(await fetchReturnLines(server, sale.id)).toMatchObject({
    'Tea glass': { returnedQty: 7, condition: null },
  });
});

test('a sum counts once the units that both people started from', async () => {
  const sale = await createRental(server);
  await saveRemoteReturn(server, sale, {
    'Tea glass': { returnedQty: 2, condition: null },
  });
  await launchReturnCheck(server, 'Continue return');
  await countGlasses('6');
  await saveRemoteReturn(server, sale, {
    'Tea glass': { returnedQty: 5, condition: null, expectedVersion: 1 },
  });
  await pressButton('Save');

  await pressRadio('Both counts added up');
  await sendReturn();

  expect(await fetchReturnLines(server, sale.id)).toMatchObject({
    'Tea glass': { returnedQty: 9 },
  });
});
