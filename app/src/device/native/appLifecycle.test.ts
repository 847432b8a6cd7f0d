import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

function recordForegroundChanges(appStates) {
  const changes = [];
  appLifecycle.subscribe(isForeground => changes.push(isForeground));
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(emitAppState);
  return changes;
}

test('leaving and returning are each reported once', () => {
  expect(recordForegroundChanges(['inactive', 'background', 'active'])).toEqual(
    [false, true],
  );
});

test('a system prompt over the app is not reported', () => {
  expect(recordForegroundChanges(['inactive', 'active'])).toEqual([]);
});
