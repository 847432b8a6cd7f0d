import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from './actions';

/** Presses Save and waits until the form has closed. */
export async function saveForm() {
  await pressButton('Save');
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Save').length).toBe(0),
  );
}
