import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../deviceServices';

const NATIVE_FEEDBACK_TYPES = {
  shutter: 'impactMedium',
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  // trigger follows the system's haptics setting and never throws.
  triggerFeedback: type => trigger(NATIVE_FEEDBACK_TYPES[type]),
};
