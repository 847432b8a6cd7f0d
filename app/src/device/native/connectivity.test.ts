import { AppState } from 'react-native';
import NetInfo from '@react-native-community/netinfo';

import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure(configuration) {
    this.configuration = configuration;
  },
  refresh: jest.fn(),
}));

test('the reachability poll is disabled', () => {
  expect(NetInfo.configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('a return to the foreground refreshes the state', () => {
  connectivity.subscribe(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes both native listeners', () => {
  const remove = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(remove);
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = connectivity.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(2);
});
