import { TEST_PASSWORD } from '@kulis/dev/testing/accounts/testUsers';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';
import { resetPassword } from '@kulis/server/src/features/accounts/administrationService';

import { injectFaults } from './support/networkFaults';
import { launchPhone, NO_RETRY_TIMING } from './support/TestPhone';

const CHANGE = {
  currentPassword: TEST_PASSWORD,
  newPassword: 'my own password',
};

const server = setUpTestServer();
let phone;

function changePassword(change = CHANGE) {
  return phone.app.appServices.sessionManager.changePassword(
    server.staff.id,
    change,
  );
}

describe('after a password change whose response was lost', () => {
  beforeEach(async () => {
    // A probe would start a prefetch, whose session recovery races with the test.
    phone = await launchPhone(server, 'staff', NO_RETRY_TIMING);
    injectFaults(phone.device, [
      { outcome: 'connectionLost', isDelivered: true },
    ]);
    await changePassword().catch(() => undefined);
  });

  test('the phone stays signed in', async () => {
    await phone.services.api.getJson('/sales');

    expect(phone.app.isSignedIn()).toBe(true);
  });

  test('saving the same change again succeeds', async () => {
    await phone.services.api.getJson('/sales');

    await expect(changePassword()).resolves.toBeUndefined();
  });

  test('another change still needs a password that was valid', async () => {
    const change = changePassword({
      currentPassword: 'wrong-password',
      newPassword: 'velvet cape lantern',
    });

    await expect(change).rejects.toMatchObject({
      body: { fieldErrors: { currentPassword: 'wrong_password' } },
    });
  });

  test('a password reset still signs the phone out', async () => {
    await resetPassword(server.context.pool, 'staff');

    await phone.services.api.getJson('/sales').catch(() => undefined);

    expect(phone.getState().session.endReason).toBe('unauthenticated');
  });
});
