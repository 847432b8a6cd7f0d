import { screen } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, typeText } from '../support/actions';
import {
  createRental,
  fetchReturnLines,
  launchReturnCheck,
  photographLine,
  pressLine,
  saveRemoteReturn,
  sendReturn,
  submitLineForm,
} from '../support/returns';

const server = setUpTestServer();

/** Photographs one of the ten glasses, whose saved result is savedResult. */
async function photographGlass(savedResult?) {
  const sale = await createRental(server);
  await saveRemoteReturn(
    server,
    sale,
    savedResult ? { 'Tea glass': savedResult } : { 'Oil lamp': {} },
  );
  await launchReturnCheck(server, 'Continue return');
  await pressButton('Camera');
  await photographLine('Tea glass');
  return sale;
}

async function sendGlassLine(sale) {
  await pressButton('Close');
  await sendReturn();
  return (await fetchReturnLines(server, sale.id))['Tea glass'];
}

test('a photo of a line with 4 of 10 back asks how many and adds them', async () => {
  const sale = await photographGlass({ returnedQty: 4, condition: null });

  await pressButton('Increase Pieces back now');
  await pressButton('Make it 6 of 10');

  expect(await sendGlassLine(sale)).toMatchObject({
    returnedQty: 6,
    condition: null,
  });
});

test('a photo of one of ten missing units leaves nine missing', async () => {
  const sale = await photographGlass({ condition: 'missing' });

  await pressButton('Make it 1 of 10');

  expect(await sendGlassLine(sale)).toMatchObject({
    returnedQty: 1,
    missingQty: 9,
  });
});

test('more units than are out cannot be confirmed', async () => {
  await photographGlass({ returnedQty: 4, condition: null });

  await typeText('Pieces back now', '7');

  expect(screen.getByText('Enter 0 to 6')).toBeOnTheScreen();
});

test('the count that a photo records can be corrected in the camera', async () => {
  const sale = await photographGlass();
  await screen.findByText('10 of 10 pieces back');

  await typeText('Returned quantity', '4');

  expect(await sendGlassLine(sale)).toMatchObject({
    returnedQty: 4,
    condition: null,
    photoKey: expect.any(String),
  });
});

test('the count can be corrected while another photo waits', async () => {
  await createRental(server);
  await launchReturnCheck(server);
  await pressButton('Camera');
  await pressButton('Take photo');
  await pressButton('Take photo');
  await screen.findByText('2 photos to link');
  await pressLine('Tea glass');

  await pressButton('Decrease Returned quantity');

  expect(await screen.findByText('9 of 10 pieces back')).toBeOnTheScreen();
});

test('Undo after a corrected count reverts the whole link', async () => {
  await photographGlass();
  await pressButton('Decrease Returned quantity');

  await pressButton('Undo');

  expect(await screen.findByText('10 still out')).toBeOnTheScreen();
});

test('Damaged marks a unit of a line whose other units are still out', async () => {
  const sale = await photographGlass({ returnedQty: 4, condition: null });
  await pressButton('Make it 5 of 10');

  await pressButton('Damaged');
  await typeText('Note', 'Chipped');
  await submitLineForm();

  expect(await sendGlassLine(sale)).toMatchObject({
    returnedQty: 5,
    damagedQty: 1,
    missingQty: 0,
  });
});
