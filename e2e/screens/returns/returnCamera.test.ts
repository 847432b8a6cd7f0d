import { fireEvent, screen } from '@testing-library/react-native';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { suspendRequests } from '../../sync/support/networkFaults';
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
} from '../support/app';
import {
  createRental,
  fetchReturnLines,
  launchReturnCheck,
  markLine,
  photographLine,
  pressLine,
  saveReturn,
  sendReturn,
} from '../support/returns';
import { openSaleAction } from '../support/sales';

const server = setUpTestServer();

async function openCamera() {
  const sale = await createRental(server);
  const device = await launchReturnCheck(server);
  await pressButton('Camera');
  return { sale, device };
}

test('shutter and one confirmation check a line in with its photo', async () => {
  const { sale } = await openCamera();

  await pressButton('Take photo');
  await pressLine('Oil lamp');
  await pressButton('Close');
  await sendReturn();

  const { 'Oil lamp': line } = await fetchReturnLines(server, sale.id);
  expect(line).toMatchObject({ condition: 'ok', returnedQty: 1 });
  await server.staffClient.get(`/media/${line.photoKey}`).expect(200);
  expect(screen.getByLabelText('Photo of Oil lamp – Before')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of Oil lamp – After')).toBeOnTheScreen();
});

test('a confident match is not linked automatically', async () => {
  const { sale } = await openCamera();
  const saleLineId = sale.lines[1].id;
  jest
    .spyOn(server.context.suggestionService, 'matchReturnPhoto')
    .mockResolvedValueOnce({
      saleLineId,
      candidateSaleLineIds: [saleLineId],
      isConfidentMatch: true,
    });

  await pressButton('Take photo');

  await screen.findByRole('button', { name: /Oil lamp/ });
  expect(screen.getByText('0 of 3 back')).toBeOnTheScreen();
});

test('the match request names the lines that are checked in but not saved', async () => {
  const { sale } = await openCamera();
  const matchReturnPhoto = jest.spyOn(
    server.context.suggestionService,
    'matchReturnPhoto',
  );
  await photographLine('Oil lamp');

  await photographLine('Tea glass');

  expect(matchReturnPhoto.mock.lastCall[0].checkedSaleLineIds).toEqual([
    sale.lines[1].id,
  ]);
});

test('when matching fails the line is chosen by search', async () => {
  await openCamera();
  server.context.suggestionService.isFailing = true;
  await pressButton('Take photo');
  await screen.findByText('No suggestion – choose the line');

  await pressButton('All lines');
  await typeText('Search items', 'glass');
  // The panel below the picker lists the lines too.
  await fireEvent.press(
    screen.getAllByRole('button', { name: /still out/ }).at(-1),
  );

  expect(await screen.findByText('10 OK · not saved')).toBeOnTheScreen();
});

test('the shutter and the manual link do not wait for a match', async () => {
  const { device } = await openCamera();
  const resumeUploads = suspendRequests(device, '/media');

  await pressButton('Take photo');
  await pressButton('Take photo');
  await screen.findByText('2 photos to link');
  await pressButton('All lines');
  await pressLine('Oil lamp');

  expect(await screen.findByText('1 of 3 back')).toBeOnTheScreen();
  expect(screen.getByText('Finding the line…')).toBeOnTheScreen();
  resumeUploads();
  await screen.findByRole('button', { name: /Tea glass/ });
});

test('an unlinked photo survives an offline restart and is sent once linked', async () => {
  const { sale, device } = await openCamera();
  await setAirplaneMode(device, true);
  await pressButton('Take photo');
  await screen.findByText('Offline – choose the line');

  await restartApp(server, device);
  await openSaleAction('Winter Tale', 'Start return');
  await screen.findByText('1 photo to link');
  await pressButton('Camera');
  await pressLine('Oil lamp');
  await pressButton('Close');
  await saveReturn();
  await setAirplaneMode(device, false);

  await waitUntilTextDisappears('Pending');
  const { 'Oil lamp': line } = await fetchReturnLines(server, sale.id);
  await server.staffClient.get(`/media/${line.photoKey}`).expect(200);
});

test('Undo offers the photo for linking again', async () => {
  await openCamera();
  await photographLine('Oil lamp');

  await pressButton('Undo');

  expect(await screen.findByText('Which line is this?')).toBeOnTheScreen();
  expect(screen.getByText('0 of 3 back')).toBeOnTheScreen();
});

test('linking asks before it replaces a return photo', async () => {
  const { device } = await openCamera();
  await photographLine('Oil lamp');
  await pressButton('Take photo');

  await pressButtonWithoutWaiting(/^Oil lamp/);

  expect((await findAlert(device)).title).toBe('Replace the return photo?');
});

test('a damaged line takes further photos without a question', async () => {
  const sale = await createRental(server);
  await launchReturnCheck(server);
  await markLine('Oil lamp', 'Damaged', 'Dented');
  await pressButton('Camera');

  await photographLine('Oil lamp');
  await photographLine('Oil lamp');
  await pressButton('Close');
  await sendReturn();

  expect(await fetchReturnLines(server, sale.id)).toMatchObject({
    'Oil lamp': {
      condition: 'damaged',
      photoKey: expect.any(String),
      additionalPhotoKeys: [expect.any(String)],
    },
  });
  expect(screen.getAllByLabelText('Photo of Oil lamp – After')).toHaveLength(2);
});

test('a photo is deleted after a confirmation', async () => {
  const { device } = await openCamera();
  await pressButton('Take photo');

  await pressButtonWithoutWaiting('Discard photo');
  await pressAlertButton(device, 'Discard');

  expect(await screen.findByText(/^Photograph an item/)).toBeOnTheScreen();
});

test('a line marked damaged without a note blocks Save and opens its form', async () => {
  const { sale } = await openCamera();
  await photographLine('Oil lamp');
  await pressButton('Damaged');
  await pressButton('Cancel');
  await pressButton('Close');
  await screen.findByText('Damage note needed');

  await pressButton('Save');

  expect(await screen.findByText('Describe the damage')).toBeOnTheScreen();
  expect(await fetchReturnLines(server, sale.id)).toEqual({});
});

test('the last link can be marked damaged while another photo waits', async () => {
  await openCamera();
  await pressButton('Take photo');
  await pressButton('Take photo');
  await screen.findByText('2 photos to link');
  await pressLine('Oil lamp');

  await pressButton('Damaged');

  expect(await screen.findByRole('radio', { name: /Damaged/ })).toBeChecked();
});

test('a double tap on a proposal does not link the next photo too', async () => {
  const { device } = await openCamera();
  await pressButton('Take photo');
  await screen.findByRole('button', { name: /^Velvet cape/ });
  await pressButton('Take photo');
  await screen.findByText('2 photos to link');
  await screen.findByRole('button', { name: /^Oil lamp/, disabled: false });
  await extendDoubleTapInterval(server, device);

  await pressLine('Oil lamp');
  await fireEvent.press(
    await screen.findByRole('button', { name: /^Velvet cape/ }),
  );

  expect(screen.getByText('1 of 3 back')).toBeOnTheScreen();
});

test('the match request does not name a missing line as checked in', async () => {
  await createRental(server);
  await launchReturnCheck(server);
  await markLine('Oil lamp', 'Missing');
  await pressButton('Camera');
  const matchReturnPhoto = jest.spyOn(
    server.context.suggestionService,
    'matchReturnPhoto',
  );

  await photographLine('Oil lamp');

  expect(matchReturnPhoto.mock.lastCall[0].checkedSaleLineIds).toEqual([]);
});
