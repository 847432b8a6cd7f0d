import type { Mutex } from 'async-mutex';

import { throwStorageError } from '../api/errors';
import type { DeviceServices, KeyValueStorage } from '../device/deviceServices';
import { MAX_KEYS_PER_CALL } from './JournaledStorage';

/** The suffix is the format version. A new version of writes or drafts needs a migration; cache can start empty. */
const COLLECTION_PREFIXES = {
  writes: 'writes.v1',
  drafts: 'drafts.v1',
  cache: 'cache.v1',
  account: 'account.v1',
};

type Collection = keyof typeof COLLECTION_PREFIXES;

/** New values by collection and record id. null deletes the record. */
type StorageChanges = Partial<
  Record<Collection, Record<string, object | null>>
>;

const TOMBSTONE = 'null';

/** Returns the id of every user who has records on this phone. */
export async function listStoredUserIds(
  keyValueStorage: KeyValueStorage,
): Promise<string[]> {
  const prefixes = Object.values(COLLECTION_PREFIXES);
  const userIds = (await keyValueStorage.getAllKeys()).flatMap(key => {
    const [prefix, userId] = key.split('/');
    return prefixes.includes(prefix) ? userId : [];
  });
  return [...new Set(userIds)];
}

/** One user's JSON records, each under its own key: "<collection>/<userId>/<recordId>". Logs every failure. */
export class UserStorage {
  constructor(
    private readonly device: Pick<DeviceServices, 'keyValueStorage' | 'logger'>,
    private readonly mutex: Mutex,
    private readonly userId: string,
  ) {}

  readRecords<Value>(collection: Collection): Promise<Record<string, Value>> {
    const prefix = this.getKeyPrefix(collection);
    return this.mutex
      .runExclusive(async () => {
        const keys = (await this.device.keyValueStorage.getAllKeys()).filter(
          key => key.startsWith(prefix),
        );
        const records: Record<string, Value> = {};
        for (const [key, text] of Object.entries(
          await this.device.keyValueStorage.getMany(keys),
        )) {
          if (text !== null && text !== TOMBSTONE) {
            records[key.slice(prefix.length)] = JSON.parse(text);
          }
        }
        return records;
      })
      .catch(error => {
        this.device.logger.warn(`Reading ${collection} failed`, error);
        throw error;
      });
  }

  /** Applies all changes or none. Calls take effect in order. */
  commitChanges(changes: StorageChanges): Promise<void> {
    const entries: Record<string, string> = {};
    for (const [collection, records] of Object.entries(changes)) {
      for (const [recordId, value] of Object.entries(records)) {
        entries[this.getKeyPrefix(collection as Collection) + recordId] =
          JSON.stringify(value);
      }
    }
    return this.mutex
      .runExclusive(() => this.writeEntries(entries))
      .catch(error => {
        this.device.logger.warn(
          `Storing ${Object.keys(changes).join(' and ')} failed`,
          error,
        );
        throwStorageError(error);
      });
  }

  private async writeEntries(entries: Record<string, string>): Promise<void> {
    const keys = Object.keys(entries);
    if (keys.length === 0) {
      return;
    }
    const deletedKeys = keys.filter(key => entries[key] === TOMBSTONE);
    if (
      deletedKeys.length === keys.length &&
      keys.length <= MAX_KEYS_PER_CALL
    ) {
      await this.device.keyValueStorage.removeMany(deletedKeys);
      return;
    }
    // Only a single call is atomic, so deletions are written as tombstones. One left behind is harmless.
    await this.device.keyValueStorage.setMany(entries);
    if (deletedKeys.length > 0) {
      await this.device.keyValueStorage
        .removeMany(deletedKeys)
        .catch(error =>
          this.device.logger.warn('Deleting tombstones failed', error),
        );
    }
  }

  private getKeyPrefix(collection: Collection): string {
    return `${COLLECTION_PREFIXES[collection]}/${this.userId}/`;
  }
}
