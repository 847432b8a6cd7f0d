import type {
  KeyValueStorage,
  SecureStorage,
} from '@kulis/app/src/device/deviceServices';

/** Android fails to read a larger value. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  isFull = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    if (
      keys.some(
        key => Buffer.byteLength(this.entries.get(key) ?? '') > MAX_VALUE_BYTES,
      )
    ) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.isFull) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.entries.set(key, value),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.entries.delete(key));
  }
}

export class FakeSecureStorage implements SecureStorage {
  readonly entries = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.entries.delete(key);
  }
}
