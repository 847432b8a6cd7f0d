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

// The real server's responses update the screens at any time, which no act() call can cover. Testing Library
// turns this React flag on in its beforeAll hook, and again for the duration of each act() call.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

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
