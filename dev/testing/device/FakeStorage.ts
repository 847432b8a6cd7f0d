import type {
  KeyValueStorage,
  SecureStorage,
} from '@kulis/app/src/device/deviceServices';

/** Android fails to read a larger value. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
/** The storage binds one variable per key, and SQLite before 3.32, which older Android ships, allows no more. */
const MAX_VARIABLE_COUNT = 999;

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  isFull = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    assertVariableCount(keys.length);
    keys.forEach(key => assertReadable(this.entries.get(key) ?? ''));
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    // The transaction ends by reading its entries back.
    assertVariableCount(Object.keys(entries).length);
    Object.values(entries).forEach(assertReadable);
    if (this.isFull) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    Object.entries(entries).forEach(([key, value]) =>
      // Native strings are UTF-8, in which half a surrogate pair is lost.
      this.entries.set(key, Buffer.from(value).toString()),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    assertVariableCount(keys.length);
    keys.forEach(key => this.entries.delete(key));
  }
}

export class FakeSecureStorage implements SecureStorage {
  readonly entries = new Map<string, string>();
  isFailing = false;

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFailing) {
      throw new Error('Keystore key generation failed');
    }
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.entries.delete(key);
  }
}

function assertVariableCount(variableCount: number): void {
  if (variableCount > MAX_VARIABLE_COUNT) {
    throw new Error('SQLITE_ERROR: too many SQL variables');
  }
}

function assertReadable(value: string): void {
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
}
