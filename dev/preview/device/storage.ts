import {
  createStore,
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
} from 'idb-keyval';

import type {
  KeyValueStorage,
  SecureStorage,
} from '@kulis/app/src/device/deviceServices';

const secretStore = createStore('secureStorage', 'values');

export function openKeyValueStorage(databaseName: string): KeyValueStorage {
  const valueStore = createStore(databaseName, 'values');
  return {
    getAllKeys: () => keys<string>(valueStore),
    async getMany(storageKeys) {
      const values = await getMany<string | undefined>(storageKeys, valueStore);
      return Object.fromEntries(
        storageKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries), valueStore),
    removeMany: storageKeys => delMany(storageKeys, valueStore),
  };
}

export const secureStorage: SecureStorage = {
  getItem: async key => (await get<string>(key, secretStore)) ?? null,
  setItem: (key, value) => set(key, value, secretStore),
  removeItem: key => del(key, secretStore),
};
