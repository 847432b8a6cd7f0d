import {
  deleteItem,
  getItem,
  isIntegrityViolationError,
  isKeyInvalidatedError,
  type SensitiveInfoOptions,
  setItem,
} from 'react-native-sensitive-info';

import type { SecureStorage } from '../deviceServices';

const STORAGE_OPTIONS: SensitiveInfoOptions = {
  service: 'kulis',
  // The default prompts for biometrics on every read.
  accessControl: 'none',
  iosSynchronizable: false,
};

export const secureStorage: SecureStorage = {
  async getItem(key) {
    try {
      const item = await getItem(key, STORAGE_OPTIONS);
      return item?.value ?? null;
    } catch (error) {
      // Such an item can never be read again. Signing in replaces it.
      if (isKeyInvalidatedError(error) || isIntegrityViolationError(error)) {
        return null;
      }
      throw error;
    }
  },
  async setItem(key, value) {
    try {
      await setItem(key, value, STORAGE_OPTIONS);
    } catch {
      // The library reuses an item's Keystore key until the item is deleted, and a key that Kulis 1.0.0
      // generated stops working when the screen lock is removed.
      await deleteItem(key, STORAGE_OPTIONS);
      await setItem(key, value, STORAGE_OPTIONS);
    }
  },
  async removeItem(key) {
    await deleteItem(key, STORAGE_OPTIONS);
  },
};
