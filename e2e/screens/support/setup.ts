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

const IGNORED_REANIMATED_WARNINGS = [
  // The zoom and sorting libraries pass dependency arrays for their web builds.
  'Dependencies should only be used on the web',
  // The test renderer has no native view tags.
  'animatedRef is not initialized',
];
const logWarning = console.warn;
console.warn = (message, ...values) => {
  if (
    !IGNORED_REANIMATED_WARNINGS.some(text => String(message).includes(text))
  ) {
    logWarning(message, ...values);
  }
};
