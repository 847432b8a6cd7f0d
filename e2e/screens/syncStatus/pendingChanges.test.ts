import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildPhotoDraftUpserts } from '@kulis/app/src/features/sales/photoDrafts';
import {
  advanceSale,
  createTestSale,
  createTestWarehouse,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import {
  buildLineAddition,
  buildSaleCreation,
} from '@kulis/dev/testing/sync/writeFactories';

import {
  createErrorResponse,
  injectFaults,
} from '../../sync/support/networkFaults';
import {
  launchOfflinePhone,
  type TestPhone,
} from '../../sync/support/TestPhone';
import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import { chooseNewFirm, saveForm } from '../support/forms';
import { launchOnPreparedPhone } from '../support/preparedPhone';
import { expectSavedLines } from '../support/serverState';

const server = setUpTestServer();

async function queueLine(itemName = 'Top hat') {
  const sale = await createTestSale(server, { lines: [] });
  const phone = await launchOfflinePhone(server);
  await phone.saveOperation(buildLineAddition(sale.id, itemName), 'Top hat');
  return { sale, phone };
}

async function sendAndOpenFailures(phone: TestPhone) {
  await phone.sendQueue();
  await phone.updateCache();
  await launchOnPreparedPhone(server, phone);
  await pressText('1 change not saved');
}

test('a waiting line is listed with its sale', async () => {
  const { phone } = await queueLine();
  await launchOnPreparedPhone(server, phone);

  await pressText('Offline');

  expect(await screen.findByText('New line · Winter Tale')).toBeOnTheScreen();
});

test('a change that keeps retrying says why', async () => {
  const { phone } = await queueLine();
  phone.device.network.interceptRequest = async () =>
    createErrorResponse('storage_full');
  phone.setOnline(true);
  await launchOnPreparedPhone(server, phone);

  await pressText('Sending');

  expect(
    await screen.findByText(/storage is full.*keeps trying/),
  ).toBeOnTheScreen();
});

test('Edit replaces a rejected line', async () => {
  const { sale, phone } = await queueLine('');
  await sendAndOpenFailures(phone);

  await pressButton('Edit');
  await typeText('Item name', 'Bowler hat');
  await saveForm();

  expect(await screen.findByText('Everything has been sent')).toBeOnTheScreen();
  await expectSavedLines(server, sale.id, [{ itemName: 'Bowler hat' }]);
});

test('Retry sends a rejected change again', async () => {
  const { sale, phone } = await queueLine();
  injectFaults(phone.device, [
    { outcome: 'too_many_lines', isDelivered: false },
  ]);
  await sendAndOpenFailures(phone);

  await pressButton('Retry');

  await expectSavedLines(server, sale.id, [{ itemName: 'Top hat' }]);
});

test('Discard names what depends on the change', async () => {
  const creation = buildSaleCreation(randomUUID());
  const phone = await launchOfflinePhone(server);
  await phone.saveOperation(creation, 'Winter Tale');
  await phone.saveOperation(buildLineAddition(creation.saleId), 'Top hat');
  await sendAndOpenFailures(phone);

  await pressButton('Discard');

  expect(await findAlert(phone.device)).toMatchObject({
    title: 'Discard “Winter Tale”?',
    message: 'Discarded with it: Top hat.\n\nThis cannot be undone.',
  });
  await pressAlertButton(phone.device, 'Discard');
  await screen.findByText('Everything has been sent');
});

async function openReturnConflict() {
  const sale = await createTestSale(server, { status: 'OnRent' });
  const phone = await launchOfflinePhone(server);
  const line = {
    saleLineId: sale.lines[0].id,
    returnedQty: 1,
    condition: 'damaged' as const,
    note: 'Torn',
    expectedVersion: 0,
  };
  await phone.saveOperation({
    type: 'saveReturnCheck',
    saleId: sale.id,
    body: { lines: [line] },
  });
  await advanceSale(server, sale, 'Returned');
  await sendAndOpenFailures(phone);
}

test('a return conflict shows both values', async () => {
  await openReturnConflict();

  expect(
    await screen.findByText('Yours: 1 back, 1 damaged, 1 missing, “Torn”'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Saved: 2 back')).toBeOnTheScreen();
});

test('Review offers the choice between both values', async () => {
  await openReturnConflict();

  await pressButton('Review');

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('the line of a deleted sale moves to a new Draft, which opens', async () => {
  const { sale, phone } = await queueLine();
  await server.staffClient.delete(`/sales/${sale.id}`).expect(204);
  await sendAndOpenFailures(phone);

  await pressButton('Move to a new draft');

  expect(await screen.findByText('1 × ₺10.00')).toBeOnTheScreen();
});

test('an unnamed photo of a cancelled sale needs attention without any rejection', async () => {
  const sale = await createTestSale(server);
  const phone = await launchOfflinePhone(server);
  await phone.services.draftStore.changeDrafts(
    buildPhotoDraftUpserts([
      { photoKey: await phone.takePhoto(), saleId: sale.id, sequenceNumber: 1 },
    ]),
  );
  await advanceSale(server, sale, 'Cancelled');

  await sendAndOpenFailures(phone);

  expect(
    await screen.findByText('1 unnamed photo could not be added.'),
  ).toBeOnTheScreen();
});

test('when the phone no longer has the old header, the move opens the sale form', async () => {
  await createTestWarehouse(server);
  const phone = await launchOfflinePhone(server);
  await phone.saveOperation(buildLineAddition(randomUUID()));
  await sendAndOpenFailures(phone);

  await pressButton('Move to a new draft');
  await chooseNewFirm('Işık Film');
  await typeText('Project name', 'Winter Tale');
  await saveForm();

  await screen.findByText('Everything has been sent');
  expect((await server.staffClient.get('/sales')).body.items).toMatchObject([
    { projectName: 'Winter Tale', lineCount: 1 },
  ]);
});
