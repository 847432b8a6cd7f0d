import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressText, typeText } from './actions';

/** Presses Save and waits until the form has closed. */
export async function saveForm() {
  await pressButton('Save');
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Save').length).toBe(0),
  );
}

/** Fills in the Firm field of the open sale form. */
export async function chooseNewFirm(firmName: string) {
  await pressButton('Firm');
  await typeText('Search or type a new firm', firmName);
  await pressText(`Add “${firmName}” as a new firm`);
}
