import { screen, waitFor } from '@testing-library/react-native';

import { createPhotoBytes } from '@kulis/dev/testing/media/mediaFactories';
import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton, pressText, typeText } from '../support/actions';
import { launchSignedIn, setAirplaneMode } from '../support/app';
import { saveForm } from '../support/forms';
import { expectServerResponse } from '../support/serverState';
import { openSetting } from '../support/settings';
import { openSummary } from '../support/summary';

const server = setUpTestServer();

async function launchOnProfile() {
  const device = await launchSignedIn(server, 'manager');
  await openSetting('Company profile');
  await screen.findByLabelText('Legal name');
  return device;
}

function expectServerProfile(expectedFields) {
  return expectServerResponse(server, '/company-profile', expectedFields);
}

test('the typed profile is saved in its normalised form', async () => {
  await launchOnProfile();

  await typeText('Legal name', 'Kulis Kostüm Ltd. Şti.');
  await typeText('IBAN', 'tr33 0006 1005 1978 6457 8413 26');
  await typeText('VAT rate (%)', '%20');
  await typeText('Quote validity (days)', '15');
  await saveForm();

  await expectServerProfile({
    legalName: 'Kulis Kostüm Ltd. Şti.',
    iban: 'TR330006100519786457841326',
    vatRate: '20.00',
    quoteValidityDays: 15,
  });
});

test('a logo from the gallery is saved', async () => {
  const device = await launchOnProfile();
  device.gallerySelection = [await createPhotoBytes()];

  await pressButton('Gallery');
  await screen.findByLabelText('Remove photo');
  await saveForm();

  await expectServerProfile({ logoKey: expect.any(String) });
});

test('emptying the VAT rate removes it', async () => {
  await server.managerClient
    .patch('/company-profile')
    .send({ vatRate: '20' })
    .expect(200);
  await launchOnProfile();

  await typeText('VAT rate (%)', '');
  await saveForm();

  await expectServerProfile({ vatRate: null });
});

test('an IBAN with a wrong digit is rejected on its field', async () => {
  await launchOnProfile();

  await typeText('IBAN', 'TR33 0006 1005 1978 6457 8413 27');
  await pressButton('Save');

  expect(
    await screen.findByText('This IBAN is not valid; check its digits'),
  ).toBeOnTheScreen();
});

test('a profile saved offline reopens with its new values', async () => {
  const device = await launchOnProfile();
  await setAirplaneMode(device, true);
  await typeText('VAT rate (%)', '18,5');
  await saveForm();

  await pressText('Company profile');

  expect(await screen.findByLabelText('VAT rate (%)')).toHaveDisplayValue(
    '18.5',
  );
});

test('with a VAT rate, Summary says "excl. VAT" once', async () => {
  await createTestWarehouse(server);
  await launchOnProfile();
  await typeText('VAT rate (%)', '20');
  await saveForm();

  await openSummary('March 2026');

  expect(screen.getAllByText(/VAT/).map(label => label.props.children)).toEqual(
    [
      'Sales are approved amounts, by delivery date. All amounts are excl. VAT.',
    ],
  );
});

test('the profile reopens with the VAT rate that another phone has just saved', async () => {
  const device = await launchOnProfile();
  await typeText('VAT rate (%)', '20');
  await saveForm();
  await expectServerProfile({ vatRate: '20.00' });
  await device.network.waitUntilIdle();
  await server.managerClient
    .patch('/company-profile')
    .send({ vatRate: '10' })
    .expect(200);

  await pressText('Company profile');

  await waitFor(() =>
    expect(screen.getByLabelText('VAT rate (%)')).toHaveDisplayValue('10'),
  );
});
