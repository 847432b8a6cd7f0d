import { screen } from '@testing-library/react-native';

import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText, typeText } from '../support/actions';
import { setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { fakeKeyboard } from '../support/keyboard';
import {
  launchEditLines,
  launchPhotoSale,
  takePhoto,
  takePhotoDrafts,
} from '../support/photoSale';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer();

const KAFTAN = { itemName: 'Kaftan', quantity: 1, unitPrice: '150.50' };

function createEarlierRental() {
  return createTestSale(server, {
    projectName: 'Last Season',
    status: 'Approved',
    returnDueDate: '2027-02-04',
    lines: [
      { ...KAFTAN, replacementValue: '4000.00' },
      { ...KAFTAN, itemName: 'Transport', isService: true },
    ],
  });
}

async function addGroup(groupName: string) {
  await pressButton('Group');
  await typeText('Search or type a group', groupName);
  fakeKeyboard.isVisible = false;
  await pressText(`Add “${groupName}” as a new group`);
}

test('the optional fields of the line form appear on request and are saved', async () => {
  const { sale } = await launchEditLines(server, { lines: [KAFTAN] });
  await pressText('Kaftan');
  await screen.findByLabelText('Unit price');
  expect(screen.queryByLabelText('Note')).toBeNull();

  await pressText('Group, note, service…');
  await addGroup('Sultan');
  await typeText('Note', 'Size 38');
  await typeText('Replacement value', '4,000');
  await saveForm();

  await expectSavedLines(server, sale.id, [
    { groupName: 'Sultan', note: 'Size 38', replacementValue: '4000.00' },
  ]);
});

test('a chosen name is a service again, at a last price that gives its days', async () => {
  await createEarlierRental();
  const { sale } = await launchEditLines(server, { lines: [] });
  await pressButton('Add line');
  await typeText('Item name', 'trans');

  await pressText('Last price, 3 days: Işık Film, 1 Feb 2027');
  await saveForm();

  await expectSavedLines(server, sale.id, [
    { itemName: 'Transport', isService: true },
  ]);
});

test('a name that only starts like a service is goods', async () => {
  const { sale } = await launchEditLines(server, {
    lines: [{ ...KAFTAN, itemName: 'Transport', isService: true }],
  });
  await pressButton('Add line');
  await typeText('Item name', 'transport');
  await screen.findByRole('checkbox', { checked: true });

  await typeText('Item name', 'transport crate');
  await saveForm();

  await expectSavedLines(server, sale.id, [{}, { isService: false }]);
});

test('a photo that is named offline gets the remembered replacement value', async () => {
  await createEarlierRental();
  const { sale, device } = await launchPhotoSale(server);
  await takePhoto(device);
  await typeText('Item name', 'kaf');
  await screen.findByText('Kaftan');
  await setAirplaneMode(device, true);

  await pressText('Kaftan');
  await setAirplaneMode(device, false);

  await expectSavedLines(server, sale.id, [{ replacementValue: '4000.00' }]);
});

test('photos that are named later have the group of the camera when each was taken', async () => {
  const { sale, device } = await launchPhotoSale(server, {
    lines: [{ ...KAFTAN, groupName: 'Sultan' }],
  });
  await takePhotoDrafts(device, ['red', 'blue']);
  await addGroup('Guard');
  await takePhoto(device, 'green');

  await typeText('Item name · Guard', 'Helmet');
  await pressButton('Add line');
  await typeText('Item name · Sultan', 'Turban');
  await pressButton('Add line');

  await expectSavedLines(server, sale.id, [
    {},
    { itemName: 'Helmet', groupName: 'Guard' },
    { itemName: 'Turban', groupName: 'Sultan' },
  ]);
});
