import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';

import { fakeKeyboard } from './keyboard';

/** name matches the button's label or any one text inside it. Waits until the button is enabled. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press(
    await screen.findByRole('button', { name, disabled: false }),
  );
}

/** For a button whose handler waits for an alert; pressButton would wait for that handler. */
export async function pressButtonWithoutWaiting(name: string | RegExp) {
  // Pressable's onClick calls onPress and drops its promise.
  await fireEvent(
    await screen.findByRole('button', { name, disabled: false }),
    'click',
  );
}

/** Presses the row or choice that shows the text. Waits until it is enabled. */
export async function pressText(text: string | RegExp) {
  const element = await waitFor(() => {
    const textElement = screen.getByText(text);
    // toBeEnabled ignores the ancestors of a Text, but not those of its parent View.
    expect(textElement.parent).toBeEnabled();
    return textElement;
  });
  await fireEvent.press(element);
}

export async function openTab(
  tabName: 'Sales' | 'Invoices' | 'Purchases' | 'Summary' | 'Settings',
) {
  await fireEvent.press(await screen.findByTestId(`${tabName}Tab`));
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  fakeKeyboard.isVisible = true;
}

export async function pickDate(
  device: FakeDevice,
  label: string,
  date: string,
) {
  await pressButton(label);
  const { onChange, onClose } = device.openDatePicker;
  await act(() => {
    onChange(date);
    onClose();
  });
}

export async function findAlert(device: FakeDevice) {
  await waitFor(() => expect(device.alerts.openAlerts).not.toHaveLength(0));
  return device.alerts.openAlerts[0];
}

export async function pressAlertButton(device: FakeDevice, label: string) {
  const alert = await findAlert(device);
  await act(() => alert.pressButton(label));
}

export async function waitUntilTextDisappears(text: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
