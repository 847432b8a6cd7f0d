import { screen } from '@testing-library/react-native';
import {
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { setUpTestServer } from '@kulis/dev/testing/server/testServer';

import { typeText } from '../support/actions';
import {
  createRental,
  launchReturnCheck,
  toggleLine,
} from '../support/returns';

const server = setUpTestServer();

function showKeyboard() {
  jest
    .mocked(useKeyboardState)
    .mockImplementation(selector =>
      selector({ ...KeyboardController.state(), isVisible: true }),
    );
}

test('the header has a second Save while the keyboard covers the footer', async () => {
  await createRental(server);
  await launchReturnCheck(server);
  showKeyboard();
  await typeText('Search items', 'lamp');

  await toggleLine('Oil lamp');

  expect(
    screen.getAllByRole('button', { name: 'Save', disabled: false }),
  ).toHaveLength(2);
});
