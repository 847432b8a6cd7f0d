import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

import { RequestError } from '@kulis/domain';
import {
  createPhotoBytes,
  uploadTestPhoto,
} from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  createPhotoLine,
  createSuggestionService,
} from '@kulis/dev/testing/suggestions/suggestionFactories';
import { waitForEmbedding } from '@kulis/dev/testing/suggestions/suggestionQueries';

import { pressButton, pressText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { takePhoto } from '../support/photoSale';

const server = setUpTestServer({ createSuggestionService });

/** A red "Velvet cape" is out on Winter Tale and came back from Spring Fair. */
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

/** Returns the first line of each matching text. */
function getTexts(pattern: RegExp) {
  return screen
    .getAllByText(pattern)
    .map(text => text.props.children.split('\n')[0]);
}

/** The photo is 60% red and 40% blue, which gives it a similarity of 0.83 to a red one. */
async function createLookAlikeLine(itemName: string) {
  const photo = await sharp(await createPhotoBytes({ color: 'red', width: 96 }))
    .extend({ right: 64, background: 'blue' })
    .toBuffer();
  const photoKey = await uploadTestPhoto(server, photo);
  await waitForEmbedding(server.context.pool, photoKey);
  return { itemName, quantity: 1, unitPrice: '10.00', photoKey };
}

test('the rentals that had the item are listed, the outstanding one first', async () => {
  const device = await launchPhotoSearch();

  await takePhoto(device, 'red');

  await screen.findByText('Still out');
  expect(
    getTexts(/^(Likely match|Still out|Winter Tale|Spring Fair)$/),
  ).toEqual(['Likely match', 'Winter Tale', 'Still out', 'Spring Fair']);
});

test('a rental of the same name and a look-alike follow the best matches, each under its label', async () => {
  await createTestSale(server, {
    projectName: 'Night Train',
    status: 'OnRent',
    lines: [
      await createLookAlikeLine('Opera cloak'),
      { itemName: 'Velvet cape', quantity: 3, unitPrice: '10.00' },
    ],
  });
  const device = await launchPhotoSearch();

  await takePhoto(device, 'red');

  await screen.findByText('Look-alikes');
  expect(getTexts(/^(Likely match|Same name|Look-alikes|\d × .+)$/)).toEqual([
    'Likely match',
    '2 × Velvet cape',
    '2 × Velvet cape',
    'Same name',
    '3 × Velvet cape',
    'Look-alikes',
    '1 × Opera cloak',
  ]);
});

test('a rental that reported the item missing says so', async () => {
  const sale = await createTestSale(server, {
    status: 'OnRent',
    lines: [await createPhotoLine(server, 'Oil lamp', 'blue')],
  });
  await server.staffClient
    .patch(`/sales/${sale.id}/return-check`)
    .send({
      lines: [
        { saleLineId: sale.lines[0].id, returnedQty: 0, condition: 'missing' },
      ],
    })
    .expect(200);
  const device = await launchPhotoSearch();

  await takePhoto(device, 'blue');

  expect(await screen.findByText('Missing here')).toBeOnTheScreen();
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
