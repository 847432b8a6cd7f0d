import { screen } from '@testing-library/react-native';

import {
  createTestFirm,
  postFirmMerge,
} from '@kulis/dev/testing/directory/firmFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, typeText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { expectServerItems } from '../support/serverState';
import { openSetting } from '../support/settings';

const server = setUpTestServer();

async function launchOnFirmPicker() {
  const device = await launchSignedIn(server);
  await pressButton('New sale');
  await pressButton('Firm');
  return device;
}

test('the sale form proposes another spelling offline, beside the new firm', async () => {
  await createTestFirm(server, { name: 'Işık Yapım' });
  await setAirplaneMode(await launchOnFirmPicker(), true);

  await typeText('Search or type a new firm', 'Isik Yapim A.S.');

  expect(await screen.findByText('Işık Yapım')).toBeOnTheScreen();
  expect(screen.getByText(/Isik Yapim A\.S\./)).toBeOnTheScreen();
});

test('the sale form offers only the target for the name of a merged firm', async () => {
  const source = await createTestFirm(server, { name: 'Gölge Medya' });
  const target = await createTestFirm(server, { name: 'Işık Yapım' });
  await postFirmMerge(server, source.id, target.id).expect(200);
  await launchOnFirmPicker();

  await typeText('Search or type a new firm', 'Gölge Medya');

  expect(await screen.findByText('Işık Yapım')).toBeOnTheScreen();
  expect(screen.queryByText(/Gölge Medya/)).not.toBeOnTheScreen();
});

test('the firm form proposes another spelling and still saves a different firm', async () => {
  await createTestFirm(server, { name: 'Işık Yapım', taxNo: '1234567890' });
  await launchSignedIn(server, 'manager');
  await openSetting('Firms');
  await pressButton('New firm');

  await typeText('Firm name', 'Isik Yapim A.S.');
  await screen.findByText('1234567890');
  await saveForm();

  await expectServerItems(server, '/firms', [
    { name: 'Isik Yapim A.S.' },
    { name: 'Işık Yapım' },
  ]);
});
