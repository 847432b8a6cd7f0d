import {
  deleteItem,
  getItem,
  type SensitiveInfoOptions,
  setItem,
} from 'react-native-sensitive-info';

import type { SecureStorage } from '../deviceServices';
import { logger } from './logger';

const STORAGE_OPTIONS: SensitiveInfoOptions = {
  service: 'kulis',
  // The default prompts for biometrics on every read.
  accessControl: 'none',
  iosSynchronizable: false,
};

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const item = await getItem(key, STORAGE_OPTIONS);
    return item?.value ?? null;
  },
  async setItem(key, value) {
    try {
      await setItem(key, value, STORAGE_OPTIONS);
    } catch (error) {
      logger.warn(`Overwriting ${key} failed`, error);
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
