import { ActionSheetIOS, Platform } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeKeyboard } from './keyboard';

// iOS draws its action sheet outside React, so the call is recorded instead.
let openIosSheet: { labels: string[]; onSelect(index: number): void } | null;

beforeEach(() => {
  openIosSheet = null;
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, onSelect) => {
      openIosSheet = { labels: options, onSelect };
    });
});

/** Returns the labels of the open action menu, without Close. */
export async function findMenuLabels() {
  return waitFor(() => {
    const labels: string[] =
      Platform.OS === 'ios'
        ? (openIosSheet?.labels ?? [])
        : screen
            .getAllByRole('button')
            .map(button => button.props.accessibilityLabel);
    expect(labels.at(-1)).toMatch(/^(Close|Kapat)$/);
    // Android draws the menu behind an open keyboard.
    expect(fakeKeyboard.isVisible).toBe(false);
    return labels.slice(0, -1);
  });
}

/** Chooses an action of the open action menu, on either platform. */
export async function chooseMenuAction(label: string) {
  const labels = await findMenuLabels();
  expect(labels).toContain(label);
  if (Platform.OS === 'ios') {
    const { onSelect } = openIosSheet;
    openIosSheet = null;
    // Not returned to act: the action may wait for an alert.
    await act(() => {
      onSelect(labels.indexOf(label));
    });
    return;
  }
  // The sheet ignores presses until its opening animation ends.
  const option = screen.getByRole('button', { name: label });
  await waitFor(async () => {
    await fireEvent.press(option);
    expect(option).not.toBeOnTheScreen();
  });
}
