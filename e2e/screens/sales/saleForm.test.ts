import { screen } from '@testing-library/react-native';

import { createTestFirm } from '@kulis/dev/testing/directory/firmFactories';
import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pickDate,
  pressButton,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { chooseNewFirm } from '../support/forms';
import { expectServerItems } from '../support/serverState';

const server = setUpTestServer();

async function fillNewSaleForm() {
  await createTestWarehouse(server);
  const device = await launchSignedIn(server);
  await pressButton('New sale');
  await chooseNewFirm('Işık Film');
  await typeText('Project name', 'Winter Tale');
  await pickDate(device, 'Delivery date', '2027-02-01');
  return device;
}

test('saving the form creates a Draft with a new firm and opens it', async () => {
  await fillNewSaleForm();

  await pressButton('Save');

  await screen.findByText('No items yet');
  await expectServerItems(server, '/sales', [
    {
      status: 'Draft',
      firmName: 'Işık Film',
      projectName: 'Winter Tale',
      deliveryDate: '2027-02-01',
    },
  ]);
});

test('a sale saved offline is sent after a restart and a reconnect', async () => {
  const device = await fillNewSaleForm();
  await setAirplaneMode(device, true);
  await pressButton('Save');
  await screen.findByText('Pending');
  await restartApp(server, device);
  await screen.findByText('Pending');

  await setAirplaneMode(device, false);

  await waitUntilTextDisappears('Pending');
  const response = await server.staffClient.get('/sales');
  expect(response.body.items).toHaveLength(1);
});

test('typed values survive a restart', async () => {
  const device = await fillNewSaleForm();

  await restartApp(server, device);
  await pressButton('New sale');

  expect(await screen.findByLabelText('Project name')).toHaveDisplayValue(
    'Winter Tale',
  );
});

test('Cancel asks before it discards typed values', async () => {
  const device = await fillNewSaleForm();

  await pressButton('Cancel');

  expect(await findAlert(device)).toMatchObject({
    title: 'Discard your changes?',
  });
});

test('a rejection by the server appears in the form', async () => {
  await fillNewSaleForm();
  await server.context.pool.query('DELETE FROM warehouses');
  await createTestWarehouse(server, 'Annex');

  await pressButton('Save');

  expect(
    await screen.findByText('This no longer exists; choose again'),
  ).toBeOnTheScreen();
});

test('a firm that was deleted meanwhile is rejected under its field', async () => {
  await createTestWarehouse(server);
  const firm = await createTestFirm(server, { name: 'Ada Yapım' });
  await launchSignedIn(server);
  await pressButton('New sale');
  await typeText('Project name', 'Winter Tale');
  await pressButton('Firm');
  await pressText('Ada Yapım');
  await server.managerClient.delete(`/firms/${firm.id}`);

  await pressButton('Save');

  expect(
    await screen.findByText('This no longer exists; choose again'),
  ).toBeOnTheScreen();
});
