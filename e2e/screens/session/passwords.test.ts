import { screen } from '@testing-library/react-native';

import { logIn } from '@kulis/dev/testing/accounts/accountRequests';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { resetPassword } from '@kulis/server/src/features/accounts/administrationService';

import { injectFaults } from '../../sync/support/networkFaults';
import { pressButton, typeText } from '../support/actions';
import { launchApp, submitCredentials } from '../support/app';

const NEW_PASSWORD = 'my own password';

const server = setUpTestServer();

function loseChangeResponse(device, { isDelivered = true } = {}) {
  injectFaults(
    device,
    [{ outcome: 'connectionLost', isDelivered }],
    ({ path }) => path === '/auth/change-password',
  );
}

test('an expired temporary password says so', async () => {
  const password = await resetPassword(server.context.pool, 'staff');
  server.clock.advanceMinutes(7 * 24 * 60);
  await launchApp(server);

  await submitCredentials('staff', password);

  expect(
    await screen.findByText(
      'Your temporary password has expired after 7 days. Ask your manager for a new one.',
    ),
  ).toBeOnTheScreen();
});

describe('replacing a temporary password', () => {
  let device;

  async function submitNewPassword(password) {
    await typeText('New password', password);
    await pressButton('Save and continue');
  }

  beforeEach(async () => {
    const password = await resetPassword(server.context.pool, 'staff');
    device = await launchApp(server);
    await submitCredentials('staff', password);
  });

  test('a common password is rejected on its field only', async () => {
    await submitNewPassword('12345678');

    expect(
      await screen.findByText(/^This password is too easy to guess/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Some of the values are not valid.')).toBeNull();
  });

  test.each([
    ['response', true],
    ['request', false],
  ])('a retry after a lost %s opens Sales', async (_title, isDelivered) => {
    loseChangeResponse(device, { isDelivered });
    await submitNewPassword(NEW_PASSWORD);
    await screen.findByText(/needs a connection/);

    await pressButton('Save and continue');

    expect(await screen.findByTestId('SalesTab')).toBeOnTheScreen();
  });

  test('another password typed after a lost response becomes the password', async () => {
    loseChangeResponse(device);
    await submitNewPassword(NEW_PASSWORD);
    await screen.findByText(/needs a connection/);

    await submitNewPassword('velvet cape lantern');
    await screen.findByTestId('SalesTab');

    await logIn(server, 'staff', 'velvet cape lantern').expect(200);
  });
});
