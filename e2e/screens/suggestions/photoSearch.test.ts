import { screen } from '@testing-library/react-native';

import { RequestError } from '@kulis/domain';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  createPhotoLine,
  createSuggestionService,
} from '@kulis/dev/testing/suggestions/suggestionFactories';

import { pressButton, pressText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { takePhoto } from '../support/photoSale';

const server = setUpTestServer({ createSuggestionService });

/** A red "Velvet cape" is out on Winter Tale, sale 1, and came back from Spring Fair, sale 2. */
async function launchPhotoSearch() {
  const lines = [await createPhotoLine(server, 'Velvet cape', 'red')];
  await createTestSale(server, { status: 'OnRent', lines });
  await createTestSale(server, {
    projectName: 'Spring Fair',
    status: 'Returned',
    lines,
  });
  const device = await launchSignedIn(server);
  await pressButton('Find by photo');
  return device;
}

test('the rentals that had the item are listed, the outstanding one first', async () => {
  const device = await launchPhotoSearch();

  await takePhoto(device, 'red');

  await screen.findByText('Still out');
  const texts = screen.getAllByText(
    /^(Still out|Other rentals|Winter Tale|Spring Fair)$/,
  );
  expect(texts.map(text => text.props.children)).toEqual([
    'Still out',
    'Winter Tale',
    'Other rentals',
    'Spring Fair',
  ]);
});

test('a match opens its sale', async () => {
  const device = await launchPhotoSearch();
  await takePhoto(device, 'red');

  await pressText('Spring Fair');

  expect(await screen.findByLabelText('More actions')).toBeOnTheScreen();
  expect(screen.getByText('Spring Fair')).toBeOnTheScreen();
});

test('an unknown item finds no rental', async () => {
  const device = await launchPhotoSearch();

  await takePhoto(device, 'blue');

  expect(await screen.findByText('No matching rental found')).toBeOnTheScreen();
});

test('a photo taken offline is searched after a reconnect', async () => {
  const device = await launchPhotoSearch();
  await setAirplaneMode(device, true);
  await takePhoto(device, 'red');
  await screen.findByText('The search starts as soon as you are online.');

  await setAirplaneMode(device, false);

  expect(await screen.findByText('Still out')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  const device = await launchPhotoSearch();
  jest
    .spyOn(server.context.suggestionService, 'findSalesByPhoto')
    .mockRejectedValueOnce(
      new RequestError('suggestions_unavailable', 'The worker has crashed'),
    );
  await takePhoto(device, 'red');
  await screen.findByText('The search did not work');

  await pressButton('Retry');

  expect(await screen.findByText('Still out')).toBeOnTheScreen();
});
