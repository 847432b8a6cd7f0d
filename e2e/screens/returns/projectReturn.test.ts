import { screen, waitFor } from '@testing-library/react-native';

import { uploadTestPhoto } from '@kulis/dev/testing/media/mediaFactories';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  findAlert,
  pressAlertButton,
  pressButton,
  pressButtonWithoutWaiting,
  pressText,
  typeText,
} from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { waitUntilCached } from '../support/cache';
import { saveForm } from '../support/forms';
import { chooseMenuAction } from '../support/menus';
import {
  fetchReturnLines,
  markLine,
  photographLine,
  pressRadio,
  saveRemoteReturn,
  saveReturn,
  sendReturn,
  toggleLine,
} from '../support/returns';
import { expectServerSale } from '../support/serverState';

const server = setUpTestServer();

/** Sale #1 has 2 capes and a lamp out, and #2 has 4 chairs, which alone have a photo. */
let firstSale;
let secondSale;
let device;
beforeEach(async () => {
  const photoKey = await uploadTestPhoto(server);
  firstSale = await createTestSale(server, { status: 'OnRent' });
  secondSale = await createTestSale(server, {
    status: 'OnRent',
    deliveryDate: '2027-02-08',
    lines: [{ itemName: 'Chair', quantity: 4, unitPrice: '10.00', photoKey }],
  });
  device = await launchSignedIn(server);
  await waitUntilCached(device, secondSale.lines[0].id);
  await pressButton(/#1 · /);
  await screen.findByRole('button', { name: 'More actions' });
});

function waitUntilReturned(sale) {
  return expectServerSale(server, sale.id, { status: 'Returned' });
}

describe('the return of one sale', () => {
  test('proposes a line of another delivery and saves it there', async () => {
    await pressButton('Start return');
    await pressButton('Camera');

    await photographLine('Chair');
    await pressButton('Close');
    await sendReturn();

    expect(await fetchReturnLines(server, secondSale.id)).toMatchObject({
      Chair: { returnedQty: 4, photoKey: expect.any(String) },
    });
    expect(await fetchReturnLines(server, firstSale.id)).toEqual({});
  });

  test('links that line in two taps offline, and then lists it under its delivery', async () => {
    await setAirplaneMode(device, true);
    await pressButton('Start return');
    await pressButton('Camera');

    await photographLine('Chair');
    await pressButton('Close');

    expect(
      await screen.findByText('Another delivery of this project'),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 change not saved yet')).toBeOnTheScreen();
  });

  test('finds that line by search offline', async () => {
    await setAirplaneMode(device, true);
    await pressButton('Start return');

    await typeText('Search items', 'chair');
    await toggleLine('Chair');
    await saveReturn();
    await setAirplaneMode(device, false);

    await waitUntilReturned(secondSale);
    expect(await fetchReturnLines(server, firstSale.id)).toEqual({});
  });
});

describe('the return of a project', () => {
  beforeEach(async () => {
    await pressButton('Open project');
    await pressButton(/Return check/);
  });

  test('marks the rest of one delivery as back', async () => {
    await pressButtonWithoutWaiting(/^#1 .*Mark the rest as back/);
    await pressAlertButton(device, 'Mark as back');
    await pressButton('Save');

    await waitUntilReturned(firstSale);
    expect(await fetchReturnLines(server, secondSale.id)).toEqual({});
  });

  test('leads to each deposit that has become due', async () => {
    for (const { id } of [firstSale, secondSale]) {
      await server.staffClient
        .patch(`/sales/${id}`)
        .send({ depositAmount: '500.00' })
        .expect(200);
    }
    await pressButtonWithoutWaiting('Mark the rest as back');
    await pressAlertButton(device, 'Mark as back');

    await saveForm();
    await pressText('2 deposits are not given back yet.');
    await chooseMenuAction('#2 · 8 Feb 2027');

    expect(
      await screen.findByRole('checkbox', { name: /Deposit given back/ }),
    ).not.toBeChecked();
  });

  test('leads to the charge for a loss, offline too', async () => {
    await setAirplaneMode(device, true);
    await markLine('Chair', 'Missing');

    await saveForm();
    await pressText('1 delivery has damage or loss that is not charged yet.');
    await pressButton('Charge for damage and loss');

    expect(await screen.findByText('Chair (missing)')).toBeOnTheScreen();
  });

  test('saves one delivery while the conflict of another is settled', async () => {
    await toggleLine('Oil lamp');
    await toggleLine('Chair');
    await saveRemoteReturn(server, firstSale, {
      'Oil lamp': { condition: 'missing' },
    });

    await pressButton('Save');
    await waitUntilReturned(secondSale);
    await pressRadio('Yours');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Next delivery' });
    await waitFor(async () =>
      expect(await fetchReturnLines(server, firstSale.id)).toMatchObject({
        'Oil lamp': { condition: 'ok' },
      }),
    );
  });

  test('names a delivery whose save is rejected, and keeps only its lines as drafts', async () => {
    await toggleLine('Oil lamp');
    await toggleLine('Chair');
    await server.managerClient
      .post(`/sales/${secondSale.id}/cancel`)
      .send({ wasDispatched: false })
      .expect(200);

    await pressButton('Save');

    expect((await findAlert(device)).title).toMatch(/^#2 · /);
    expect(await screen.findByText('4 OK · not saved')).toBeOnTheScreen();
    expect(screen.getByText('1 change not saved yet')).toBeOnTheScreen();
  });
});
