import type { DeviceServices, KeyValueStorage } from '../device/deviceServices';

/** The device's storage binds one SQL variable per key, and the SQLite of older Android allows 999. */
export const MAX_KEYS_PER_CALL = 999;
const JOURNAL_KEY_PREFIX = 'journal.v1/';
/** At three bytes per character, a part stays below the 2 MB that Android can read. */
const JOURNAL_PART_LENGTH = 500_000;

type Entries = Record<string, string>;

interface Journal {
  partKeys: string[];
  entries: Entries;
}

const EMPTY_JOURNAL: Journal = { partKeys: [], entries: {} };

/**
 * The device's storage for any number of keys. A setMany that needs several calls commits by storing its entries
 * as a journal in one call. Reads see the journal until it has been applied. Calls must not overlap.
 */
export class JournaledStorage implements KeyValueStorage {
  private journal: Journal | undefined;

  constructor(
    private readonly device: Pick<DeviceServices, 'keyValueStorage' | 'logger'>,
  ) {}

  async getAllKeys(): Promise<string[]> {
    const { partKeys, entries } = await this.getJournal();
    const storedKeys = await this.device.keyValueStorage.getAllKeys();
    return [...new Set([...storedKeys, ...Object.keys(entries)])].filter(
      key => !partKeys.includes(key),
    );
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const { entries } = await this.getJournal();
    const values: Record<string, string | null> = {};
    for (const chunk of splitKeys(keys)) {
      const storedValues = await this.device.keyValueStorage.getMany(chunk);
      for (const key of chunk) {
        values[key] = entries[key] ?? storedValues[key];
      }
    }
    return values;
  }

  async setMany(entries: Entries): Promise<void> {
    const { keyValueStorage, logger } = this.device;
    await this.applyJournal();
    if (Object.keys(entries).length <= MAX_KEYS_PER_CALL) {
      return keyValueStorage.setMany(entries);
    }
    const parts = serializeJournal(entries);
    await keyValueStorage.setMany(parts);
    this.journal = { partKeys: Object.keys(parts), entries };
    await this.applyJournal().catch(error =>
      logger.warn('Applying the journal failed', error),
    );
  }

  /** Atomic only up to MAX_KEYS_PER_CALL keys. */
  async removeMany(keys: string[]): Promise<void> {
    await this.applyJournal();
    for (const chunk of splitKeys(keys)) {
      await this.device.keyValueStorage.removeMany(chunk);
    }
  }

  private async getJournal(): Promise<Journal> {
    this.journal ??= await readJournal(this.device.keyValueStorage);
    return this.journal;
  }

  /** Precedes every change, which the journal would otherwise overwrite. */
  private async applyJournal(): Promise<void> {
    const { keyValueStorage } = this.device;
    const { partKeys, entries } = await this.getJournal();
    if (partKeys.length === 0) {
      return;
    }
    for (const chunk of splitKeys(Object.keys(entries))) {
      await keyValueStorage.setMany(
        Object.fromEntries(chunk.map(key => [key, entries[key]])),
      );
    }
    await keyValueStorage.removeMany(partKeys);
    this.journal = EMPTY_JOURNAL;
  }
}

async function readJournal(storage: KeyValueStorage): Promise<Journal> {
  const partKeys = (await storage.getAllKeys())
    .filter(key => key.startsWith(JOURNAL_KEY_PREFIX))
    // getAllKeys has no order.
    .map((_key, index) => JOURNAL_KEY_PREFIX + index);
  if (partKeys.length === 0) {
    return EMPTY_JOURNAL;
  }
  const parts = await storage.getMany(partKeys);
  return {
    partKeys,
    entries: JSON.parse(partKeys.map(key => parts[key]).join('')),
  };
}

function serializeJournal(entries: Entries): Entries {
  // A part may end inside a surrogate pair, whose halves survive the native side only when escaped.
  const text = JSON.stringify(entries).replace(
    /[\ud800-\udfff]/g,
    surrogate => `\\u${surrogate.charCodeAt(0).toString(16)}`,
  );
  const parts: Entries = {};
  for (let index = 0; index * JOURNAL_PART_LENGTH < text.length; index += 1) {
    const start = index * JOURNAL_PART_LENGTH;
    parts[JOURNAL_KEY_PREFIX + index] = text.slice(
      start,
      start + JOURNAL_PART_LENGTH,
    );
  }
  return parts;
}

function splitKeys(keys: string[]): string[][] {
  const chunks: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_CALL) {
    chunks.push(keys.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return chunks;
}
