import { screen } from '@testing-library/react-native';

import { addDays } from '@kulis/domain';
import { createTestSale } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import {
  pressButton,
  pressText,
  typeText,
  waitUntilTextDisappears,
} from '../support/actions';
import { launchSignedIn, restartApp, setAirplaneMode } from '../support/app';
import { startClockAt } from '../support/clock';

const LINES = [
  { itemName: 'Tea glass', quantity: 19, unitPrice: '5.00' },
  { itemName: 'Şamdan', quantity: 1, unitPrice: '50.00' },
  { itemName: 'Transport', quantity: 1, unitPrice: '9.00', isService: true },
];

const TODAY = '2027-03-10';

beforeEach(() => startClockAt(`${TODAY}T09:00:00Z`));

const server = setUpTestServer();

function createRental(projectName, daysUntilDue) {
  return createTestSale(server, {
    status: 'OnRent',
    projectName,
    deliveryDate: addDays(TODAY, -30),
    returnDueDate: addDays(TODAY, daysUntilDue),
    lines: LINES,
  });
}

function listCountedChips() {
  return screen.getAllByText(/^\D+ · \d+$/).map(chip => chip.props.children);
}

test.each([
  ['manager', ['Due back · 1', 'To approve · 1']],
  ['staff', ['Due back · 1']],
])('the chips of %s count only the work that exists', async (role, chips) => {
  await createRental('Pilot', 0);
  await createTestSale(server, { status: 'QuoteSent' });

  await launchSignedIn(server, role);

  await screen.findByText('Due back · 1');
  expect(listCountedChips()).toEqual(chips);
});

test('a chip filters the list offline', async () => {
  await createRental('Pilot', 0);
  await createRental('Finale', 3);
  const device = await launchSignedIn(server);
  await screen.findByText('Finale');
  await setAirplaneMode(device, true);

  await pressText('Due back · 1');

  await waitUntilTextDisappears('Finale');
  expect(screen.getByText('Pilot')).toBeOnTheScreen();
});

test('a chip has no count during a search', async () => {
  await createRental('Pilot', 0);
  await launchSignedIn(server);
  await screen.findByText('Due back · 1');

  await typeText('Firm, project or item', 'finale');

  expect(await screen.findByText('Due back')).toBeOnTheScreen();
});

test('an overdue row gives its days and the pieces that are out', async () => {
  await createRental('Pilot', -11);

  await launchSignedIn(server);

  expect(await screen.findByText('11 days late · 20 pieces')).toBeOnTheScreen();
});

test('a sale that is found by an item shows that item', async () => {
  await createRental('Pilot', 3);
  await launchSignedIn(server);

  await typeText('Firm, project or item', 'pilot samdan');

  expect(await screen.findByText('1 × Şamdan')).toBeOnTheScreen();
});

test('a collapsed group stays collapsed after a restart', async () => {
  await createTestSale(server, { projectName: 'Old draft' });
  await createRental('Pilot', 3);
  const device = await launchSignedIn(server);
  await pressButton('Draft');
  await waitUntilTextDisappears('Old draft');

  await restartApp(server, device);

  await screen.findByText('Pilot');
  expect(screen.getByRole('button', { name: 'Draft' })).toBeCollapsed();
  expect(screen.queryByText('Old draft')).toBeNull();
});

test('a search finds a sale of a collapsed group', async () => {
  await createTestSale(server, {
    projectName: 'Old draft',
    contactName: 'Art director',
  });
  await launchSignedIn(server);
  await pressButton('Draft');
  await waitUntilTextDisappears('Old draft');

  await typeText('Firm, project or item', 'director');

  expect(await screen.findByText('Old draft')).toBeOnTheScreen();
});
