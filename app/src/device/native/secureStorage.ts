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
    await setItem(key, value, STORAGE_OPTIONS);
  },
  async removeItem(key) {
    await deleteItem(key, STORAGE_OPTIONS);
  },
};
