import { configure } from '@testing-library/react-native';

// The mocks that these libraries publish for their native views.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 15_000 });

// Responses of the real server arrive at any time, so React's warning about updates outside act() does not apply.
const logError = console.error;
console.error = (message, ...values) => {
  if (!String(message).includes('act(...)')) {
    logError(message, ...values);
  }
};
