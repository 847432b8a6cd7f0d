import type {
  Unsubscribe,
  WakeLock,
} from '@kulis/app/src/device/deviceServices';

import type { FakeStateSource } from './FakeStateSource';

export class FakeScreen implements WakeLock {
  isLocked = false;
  private wakeLockCount = 0;

  constructor(private readonly appLifecycle: FakeStateSource) {}

  acquire(): Unsubscribe {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  }

  /** Simulates a phone that nobody touches: it locks unless the app holds a wake lock. */
  elapseScreenTimeout(): void {
    if (this.wakeLockCount === 0) {
      this.isLocked = true;
      this.appLifecycle.setValue(false);
    }
  }
}
