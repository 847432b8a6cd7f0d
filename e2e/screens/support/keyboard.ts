import { Keyboard } from 'react-native';

// The test renderer has no keyboard, so its state is recorded instead.
export const fakeKeyboard = { isVisible: false };

beforeEach(() => {
  fakeKeyboard.isVisible = false;
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => {
    fakeKeyboard.isVisible = false;
  });
});
