import { screen, waitFor } from '@testing-library/react-native';

import { setUpUpgradedServer } from '@kulis/dev/testing/releases/releasedData';

import { pressButton, typeText } from '../support/actions';
import { launchSignedIn } from '../support/app';
import { saveForm } from '../support/forms';
import { openFirmForm } from '../support/settings';

// The released database has both "Mavi Yapım" and this name.
const COLLIDING_NAME = 'Mavi Yapım\u200c';
const COLLIDING_FIRM_ID = '33a668c6-154b-4efd-a6fc-98c4f39b61ec';

const server = setUpUpgradedServer();

test('the firm picker offers both colliding firms', async () => {
  await launchSignedIn(server);
  await pressButton('New sale');
  await pressButton('Firm');

  await typeText('Search or type a new firm', 'mavi');

  expect(await screen.findByText(COLLIDING_NAME)).toBeOnTheScreen();
  expect(screen.getByText('Mavi Yapım')).toBeOnTheScreen();
});

test('a colliding firm can be edited in its form', async () => {
  await launchSignedIn(server, 'manager');
  await openFirmForm(COLLIDING_NAME);

  await typeText('Tax office', 'Şişli');
  await saveForm();

  await waitFor(async () => {
    const response = await server.managerClient.get('/firms');
    expect(response.body.items).toContainEqual(
      expect.objectContaining({ id: COLLIDING_FIRM_ID, taxOffice: 'Şişli' }),
    );
  });
});
