import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['shutter', 'impactMedium'],
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('%s feedback triggers %s', (type, expectedNativeType) => {
  haptics.triggerFeedback(type);

  expect(trigger).toHaveBeenLastCalledWith(expectedNativeType);
});
