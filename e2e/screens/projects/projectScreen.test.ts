import { screen, waitFor } from '@testing-library/react-native';

import { createTestFirm } from '@kulis/dev/testing/directory/firmFactories';
import { createTestPurchase } from '@kulis/dev/testing/purchases/purchaseFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import { saveForm } from '../support/forms';
import { chooseMenuAction, findMenuLabels } from '../support/menus';
import { saveRemoteReturn } from '../support/returns';

const server = setUpTestServer();

/** Sale #1 is returned. #2 has 2 capes and a lamp out, and #3 has 4 chairs out. */
async function createProject() {
  await createTestFirm(server, {
    name: 'Işık Film',
    phone: '+90 (212) 251 00 00',
  });
  const returnedSale = await createTestSale(server, { status: 'Returned' });
  await createTestSale(server, {
    status: 'OnRent',
    returnDueDate: '2099-02-05',
  });
  await createTestSale(server, {
    status: 'OnRent',
    deliveryDate: '2027-02-08',
    contactName: 'Ayşe 0532 111 22 33',
    deliveryAddress: 'Studio 2',
    lines: [{ itemName: 'Chair', quantity: 4, unitPrice: '50' }],
  });
  return returnedSale;
}

async function openLatestSaleOffline(username = 'staff') {
  const device = await launchSignedIn(server, username);
  await waitUntilCached(device, 'projectList');
  await setAirplaneMode(device, true);
  await pressText('#3 · 8 Feb 2027');
  return device;
}

async function openProjectOffline(username) {
  const device = await openLatestSaleOffline(username);
  await pressButton('Open project');
  return device;
}

async function fetchProjectNames() {
  const response = await server.staffClient.get('/sales');
  return response.body.items.map(sale => sale.projectName);
}

test('offline, the project lists what all its deliveries have out', async () => {
  await createProject();

  await openProjectOffline();

  await screen.findByText('Still out · 7');
  expect(screen.getByText('Due back 5 Feb 2099')).toBeOnTheScreen();
  expect(screen.getByText('Oil lamp')).toBeOnTheScreen();
  expect(screen.queryByText('Not invoiced yet')).toBeNull();
});

test('search leads to the project, which lists its own purchases', async () => {
  const { id } = await createProject();
  await createTestPurchase(server, { saleId: id });
  await createTestPurchase(server, {
    projectName: 'Spring',
    itemName: 'Bench',
  });
  await launchSignedIn(server);
  await typeText('Firm, project or item', 'winter');
  await screen.findByText('Projects');

  await pressButton(/^\W*Winter Tale\s*Işık Film\W*$/);
  await pressButton('Purchases · 1');

  expect(await screen.findByText('Brass lantern')).toBeOnTheScreen();
});

test('a manager sees what is approved and not invoiced', async () => {
  await createProject();
  await createTestSale(server, { status: 'Invoiced' });

  await openProjectOffline('manager');

  expect(await screen.findByText('₺1,050.00')).toBeOnTheScreen();
});

test('a loss that has been charged is not pointed out', async () => {
  const sales = [
    await createTestSale(server, { status: 'OnRent' }),
    await createTestSale(server, { status: 'OnRent' }),
  ];
  for (const sale of sales) {
    await saveRemoteReturn(server, sale, {
      'Oil lamp': { condition: 'missing' },
    });
  }
  await createTestSale(server, {
    followUp: { parentSaleId: sales[0].id, kind: 'DamageCharge' },
    lines: [{ itemName: 'Oil lamp (missing)', quantity: 1, unitPrice: '90' }],
  });
  await launchSignedIn(server);

  await pressText('#1 · 1 Feb 2027');
  await pressButton('Open project');

  expect(
    await screen.findByText(/^1 delivery has damage or loss/),
  ).toBeOnTheScreen();
});

test('the next delivery takes two taps', async () => {
  await createProject();
  const device = await openProjectOffline();

  await pressButton('Next delivery');
  await saveForm();

  await setAirplaneMode(device, false);
  await screen.findByText('No items yet');
  await waitUntilTextDisappears('Pending');
  const response = await server.staffClient.get('/sales?status=Draft');
  expect(response.body.items).toMatchObject([
    {
      firmName: 'Işık Film',
      projectName: 'Winter Tale',
      deliveryAddress: 'Studio 2',
      lineCount: 0,
    },
  ]);
});

describe('renaming', () => {
  async function typeNewName() {
    const device = await openProjectOffline();
    await pressButton('Rename project');
    await typeText('Project name', 'Spring');
    return device;
  }

  test('a pending rename keeps the project whole', async () => {
    const { id } = await createProject();
    await createTestPurchase(server, { saleId: id });
    await typeNewName();

    await saveForm();

    await screen.findByText('Spring');
    expect(screen.getByText('Deliveries · 3')).toBeOnTheScreen();
    expect(screen.getByText('Purchases · 1')).toBeOnTheScreen();
  });

  test("a join is confirmed first and takes the other project's spelling", async () => {
    await createProject();
    await createTestSale(server, { projectName: 'SPRING' });
    const device = await typeNewName();

    await pressButtonWithoutWaiting('Save');
    expect((await findAlert(device)).title).toBe('Merge the two projects?');
    await pressAlertButton(device, 'Merge');

    await screen.findByText('Deliveries · 4');
    await setAirplaneMode(device, false);
    await waitUntilTextDisappears('Pending');
    expect(await fetchProjectNames()).toEqual(Array(4).fill('SPRING'));
  });

  test("a delivery saved offline follows a colleague's rename", async () => {
    const { id } = await createProject();
    const device = await openProjectOffline();
    await server.managerClient
      .patch(`/sales/${id}/project`)
      .send({ projectName: 'Spring' })
      .expect(200);
    await pressButton('Next delivery');
    await saveForm();

    await setAirplaneMode(device, false);

    await waitFor(async () =>
      expect(await fetchProjectNames()).toEqual(Array(4).fill('Spring')),
    );
  });

  test('a name that a colleague took meanwhile is not joined unasked', async () => {
    await createProject();
    const device = await typeNewName();
    await createTestSale(server, { projectName: 'Spring' });
    await saveForm();

    await setAirplaneMode(device, false);

    await pressText('1 change not saved');
    await pressButton('Edit');
    expect(
      await screen.findByText(/already has a project “Spring”/),
    ).toBeOnTheScreen();
  });
});

describe('calls and reminders', () => {
  test('offline, staff call the contact or the firm', async () => {
    await createProject();
    const device = await openLatestSaleOffline();

    await pressButton('Call');
    expect(await findMenuLabels()).toEqual([
      'Contact: 0532 111 22 33',
      'Işık Film: +90 (212) 251 00 00',
    ]);
    await chooseMenuAction('Işık Film: +90 (212) 251 00 00');

    expect(device.dialedNumbers).toEqual(['+902122510000']);
  });

  test("a sale's reminder lists its own and its added items at any depth", async () => {
    await createProject();
    const response = await server.staffClient.get('/sales?search=%233');
    let [parentSale] = response.body.items;
    for (const itemName of ['Stool', 'Rug']) {
      parentSale = await createTestSale(server, {
        status: 'OnRent',
        followUp: { parentSaleId: parentSale.id, kind: 'AddItems' },
        lines: [{ itemName, quantity: 1, unitPrice: '20' }],
      });
    }
    const device = await openLatestSaleOffline();

    await pressButton('Remind');

    expect(device.sharedTexts[0].match(/•.*/g)).toEqual([
      '• Chair × 4',
      '• Stool × 1',
      '• Rug × 1',
    ]);
  });
});
