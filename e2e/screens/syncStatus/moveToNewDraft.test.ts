import { screen, waitFor } from '@testing-library/react-native';

import {
  advanceSale,
  createTestSale,
  fetchSale,
} from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressAlertButton,
  pressButton,
  pressText,
  typeText,
} from '../support/actions';
import { launchSignedIn, restartApp } from '../support/app';
import { saveForm } from '../support/forms';
import {
  launchOfflineSale,
  reconnectAndOpenFailures,
  saveLineQuantity,
} from '../support/offlineSale';
import { takePhoto } from '../support/photoSale';
import { takeFieldPhoto } from '../support/purchases';
import { chooseSaleAction, openSaleAction } from '../support/sales';

const server = setUpTestServer();

const CLOSINGS = [
  { name: 'approved', closeSale: approveSale },
  { name: 'deleted', closeSale: deleteSale },
];

async function approveSale(sale) {
  await advanceSale(server, sale, 'QuoteSent');
  await advanceSale(server, sale, 'Approved');
}

function deleteSale(sale) {
  return server.managerClient.delete(`/sales/${sale.id}`).expect(204);
}

function expectNewDraft(expectedSale) {
  return waitFor(async () => {
    const response = await server.staffClient.get('/sales?status=Draft');
    expect(await fetchSale(server, response.body.items[0].id)).toMatchObject(
      expectedSale,
    );
  });
}

describe.each(CLOSINGS)('when the sale has been $name', ({ closeSale }) => {
  test('an edited line shows its quantity and moves with its new photo', async () => {
    const { sale, device } = await launchOfflineSale(server);
    await pressText('Velvet cape');
    await takeFieldPhoto();
    await typeText('Quantity', '5');
    await saveForm();
    await closeSale(sale);
    await reconnectAndOpenFailures(device);
    await screen.findByText(/Quantity: 5/);

    await pressButton('Move to a new draft');

    await expectNewDraft({
      lines: [
        {
          itemName: 'Velvet cape',
          quantity: 5,
          unitPrice: '150.50',
          photoKey: expect.any(String),
        },
      ],
    });
  });

  test('a line that is still in the New line form moves with its photo', async () => {
    const { sale, device } = await launchOfflineSale(server);
    await chooseSaleAction('Edit lines');
    await pressButton('Add line');
    await takeFieldPhoto();
    await typeText('Item name', 'Top hat');
    await closeSale(sale);
    await restartApp(server, device);
    await reconnectAndOpenFailures(device);

    await pressButton('Move to a new draft');
    await pressText('1 line is not saved yet');
    await saveForm();

    await expectNewDraft({
      lines: [{ itemName: 'Top hat', photoKey: expect.any(String) }],
    });
  });

  test('the open New line form leads to the move when Save is rejected', async () => {
    const sale = await createTestSale(server);
    await launchSignedIn(server);
    await openSaleAction('Winter Tale', 'Edit lines');
    await pressButton('Add line');
    await takeFieldPhoto();
    await typeText('Item name', 'Top hat');
    await closeSale(sale);

    await pressButton('Save');
    await pressText('Keep it');
    await pressButton('Move to a new draft');
    await pressText('1 line is not saved yet');
    await saveForm();

    await expectNewDraft({
      lines: [{ itemName: 'Top hat', photoKey: expect.any(String) }],
    });
  });
});

test('the edited project and address of a deleted sale move to the new Draft', async () => {
  const { sale, device } = await launchOfflineSale(server);
  await pressButton('Edit sale');
  await typeText('Project name', 'Spring Tale');
  await typeText('Delivery address', 'Stage 2');
  await saveForm();
  await deleteSale(sale);
  await reconnectAndOpenFailures(device);
  await screen.findByText(/Delivery address: Stage 2/);

  await pressButton('Move to a new draft');

  await expectNewDraft({
    projectName: 'Spring Tale',
    deliveryAddress: 'Stage 2',
    firmName: 'Işık Film',
  });
});

test('an undone line is counted as a photo and not as a line', async () => {
  const { sale, device } = await launchOfflineSale(server);
  await chooseSaleAction('Photo sale');
  for (const itemName of ['Top hat', 'Cane']) {
    await takePhoto(device);
    await typeText('Item name', itemName);
    await pressButton('Add line');
    await screen.findByText(new RegExp(itemName));
  }
  await pressButton('Undo');
  await screen.findByLabelText('1 photo to name');
  await approveSale(sale);
  await restartApp(server, device);

  await reconnectAndOpenFailures(device);

  expect(
    await screen.findByText('1 line and 1 unnamed photo could not be added.'),
  ).toBeOnTheScreen();
});

test('the rejected deletion of a line stays listed after the other lines have moved', async () => {
  const { sale, device } = await launchOfflineSale(server);
  await saveLineQuantity('Velvet cape', '3');
  await pressText('Oil lamp');
  await pressText('Delete line');
  await pressAlertButton(device, 'Delete');
  await screen.findByText('2 changes only on this phone');
  await approveSale(sale);
  await reconnectAndOpenFailures(device);

  await pressButton('Move to a new draft');
  await expectNewDraft({ lines: [{ itemName: 'Velvet cape' }] });
  await pressText('1 change not saved');

  expect(await screen.findByText('Oil lamp')).toBeOnTheScreen();
});

test('a late line of approved added items is added to their rental', async () => {
  const rental = await createTestSale(server, {
    status: 'OnRent',
    projectName: 'Harbour',
  });
  const { sale, device } = await launchOfflineSale(server, {
    followUp: { parentSaleId: rental.id, kind: 'AddItems' },
  });
  await saveLineQuantity('Velvet cape', '3');
  await approveSale(sale);
  await reconnectAndOpenFailures(device);

  await pressButton('Move to a new draft');

  await expectNewDraft({ followUpKind: 'AddItems', parentSaleId: rental.id });
});

test('the move warns that an approved sale keeps its copy of an edited line', async () => {
  const { sale, device } = await launchOfflineSale(server);
  await saveLineQuantity('Velvet cape', '3');
  await approveSale(sale);

  await reconnectAndOpenFailures(device);

  expect(await screen.findByText(/charged twice/)).toBeOnTheScreen();
});

test.each(CLOSINGS)(
  'the line of a charge that has been $name moves to another charge',
  async ({ closeSale }) => {
    const rental = await createTestSale(server, {
      status: 'Returned',
      projectName: 'Harbour',
    });
    const { sale, device } = await launchOfflineSale(server, {
      followUp: { parentSaleId: rental.id, kind: 'DamageCharge' },
    });
    await saveLineQuantity('Velvet cape', '3');
    await closeSale(sale);
    await reconnectAndOpenFailures(device);

    await pressButton('Move to a new draft');

    await expectNewDraft({
      parentSaleId: rental.id,
      followUpKind: 'DamageCharge',
    });
  },
);
