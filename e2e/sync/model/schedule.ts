import fc from 'fast-check';

import type { NetworkFault } from '../support/networkFaults';
import { USER_ACTIONS, type UserActionName } from './userActions';

export type Step = { phoneIndex: number } & (
  | { type: 'userAction'; actionName: UserActionName; targetIndex: number }
  | ({ type: 'failNextRequest' } & NetworkFault)
  | { type: 'killApp'; afterStepCount: number }
  | { type: 'fillStorage'; service: 'keyValueStorage' | 'fileStore' }
  | { type: 'wait'; durationMs: number }
  | { type: 'goOffline' | 'recoverPhone' | 'expireTokens' | 'endSession' }
);

const phoneIndex = fc.nat(1);

const userAction = fc.record({
  type: fc.constant('userAction'),
  phoneIndex,
  actionName: fc.constantFrom(
    ...(Object.keys(USER_ACTIONS) as UserActionName[]),
  ),
  targetIndex: fc.nat(5),
});

const networkFault = fc.record({
  type: fc.constant('failNextRequest'),
  phoneIndex,
  outcome: fc.constantFrom(
    'connectionLost',
    'timeout',
    'htmlPage',
    'emptyBody',
    'internal_error',
    'database_unavailable',
  ),
  isDelivered: fc.boolean(),
});

const appKill = fc.record({
  type: fc.constant('killApp'),
  phoneIndex,
  afterStepCount: fc.nat(30),
});

const storageFault = fc.record({
  type: fc.constant('fillStorage'),
  phoneIndex,
  service: fc.constantFrom('keyValueStorage', 'fileStore'),
});

const stateChange = fc.record({
  type: fc.constantFrom('goOffline', 'expireTokens', 'endSession'),
  phoneIndex,
});

const recovery = fc.record({ type: fc.constant('recoverPhone'), phoneIndex });

const delay = fc.record({
  type: fc.constant('wait'),
  phoneIndex,
  durationMs: fc.nat(40),
});

export const scheduleArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(
    { weight: 14, arbitrary: userAction },
    { weight: 5, arbitrary: networkFault },
    { weight: 3, arbitrary: appKill },
    { weight: 1, arbitrary: storageFault },
    { weight: 2, arbitrary: stateChange },
    { weight: 3, arbitrary: recovery },
    { weight: 5, arbitrary: delay },
  ),
  { maxLength: 70, size: 'max' },
);
