import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestWarehouse } from '@kulis/dev/testing/sales/saleFactories';
import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { pressButton } from '../support/actions';
import { launchSignedIn } from '../support/app';

const server = setUpTestServer();

async function openSaleForm() {
  await createTestWarehouse(server);
  const device = await launchSignedIn(server);
  await pressButton('New sale');
  await screen.findByLabelText('Project name');
  return device;
}

test('VoiceOver announces a field error with the name of its field', async () => {
  await openSaleForm();

  await pressButton('Save');

  await waitFor(() =>
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith('Project name: Required', { queue: true }),
  );
});

test('an invalid picker field gives its error as the hint of its button', async () => {
  await openSaleForm();

  await pressButton('Save');

  await screen.findAllByText('Required');
  expect(screen.getByRole('button', { name: 'Firm' })).toHaveProp(
    'accessibilityHint',
    'Required',
  );
});

test('saving scrolls to an invalid picker field', async () => {
  await openSaleForm();
  // The test renderer has no layout, so every view is measured at 500 pt.
  ScrollView.prototype.getInnerViewRef.mockReturnValue({});
  View.prototype.measureLayout.mockImplementation((_parent, onSuccess) =>
    onSuccess(0, 500),
  );

  await pressButton('Save');

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 452 }),
  );
});

describe('on Android', () => {
  let platform;
  afterEach(() => platform.restore());

  test('cancelling the date dialog leaves an optional date empty', async () => {
    const device = await openSaleForm();
    platform = jest.replaceProperty(Platform, 'OS', 'android');

    await pressButton('Return due date');
    await act(() => device.openDatePicker.onClose());

    expect(
      screen.getByRole('button', { name: 'Return due date' }),
    ).toHaveAccessibilityValue({ text: 'Optional' });
  });
});
