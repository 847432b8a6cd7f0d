import type { Unsubscribe } from '@kulis/app/src/device/deviceServices';

/** Implements Connectivity and AppLifecycle. */
export class FakeStateSource {
  value = true;
  private readonly listeners = new Set<(value: boolean) => void>();

  subscribe(listener: (value: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.value);
    return () => this.listeners.delete(listener);
  }

  setValue(value: boolean): void {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  }
}
