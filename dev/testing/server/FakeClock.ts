import type { Clock } from '@kulis/server/src/context';

/** Follows the system time with an adjustable offset. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setNow(timestamp: string): void {
    this.offsetMs = Date.parse(timestamp) - Date.now();
  }

  advanceMinutes(minuteCount: number): void {
    this.offsetMs += minuteCount * 60_000;
  }
}
