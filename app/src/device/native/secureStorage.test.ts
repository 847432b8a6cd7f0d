import { deleteItem, getItem, setItem } from 'react-native-sensitive-info';

import { logger } from './logger';
import { secureStorage } from './secureStorage';

jest.mock('react-native-sensitive-info', () => ({
  deleteItem: jest.fn(),
  getItem: jest.fn(),
  setItem: jest.fn(),
}));
jest.mock('./logger', () => ({ logger: { warn: jest.fn() } }));

afterEach(() => jest.resetAllMocks());

test('setItem writes without biometrics or iCloud synchronisation', async () => {
  await secureStorage.setItem('session', 'token');

  expect(setItem).toHaveBeenLastCalledWith('session', 'token', {
    service: 'kulis',
    accessControl: 'none',
    iosSynchronizable: false,
  });
});

test('setItem replaces a Keystore key that requires a screen lock', async () => {
  // The library reuses an item's key until the item is deleted.
  let storedItem = { value: 'old token', requiresScreenLock: true };
  deleteItem.mockImplementation(async () => (storedItem = null));
  setItem.mockImplementation(async (_key, value) => {
    if (storedItem?.requiresScreenLock) {
      throw new Error('Keystore operation failed');
    }
    storedItem = { value, requiresScreenLock: false };
  });

  await secureStorage.setItem('session', 'new token');

  expect(storedItem).toEqual({ value: 'new token', requiresScreenLock: false });
});

test('setItem logs the failure that made it replace the key', async () => {
  const error = new Error('Keystore operation failed');
  setItem.mockRejectedValueOnce(error);

  await secureStorage.setItem('session', 'token');

  expect(logger.warn).toHaveBeenCalledWith('Overwriting session failed', error);
});

test('setItem rejects when the write fails with a new key too', async () => {
  setItem.mockRejectedValue(new Error('Keychain is unavailable'));

  await expect(secureStorage.setItem('session', 'token')).rejects.toThrow(
    'Keychain is unavailable',
  );
});

test('getItem returns the value of the item', async () => {
  getItem.mockResolvedValue({ key: 'session', value: 'token' });

  expect(await secureStorage.getItem('session')).toBe('token');
});

test('getItem returns null for a missing item', async () => {
  getItem.mockResolvedValue(null);

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('getItem rejects when the system has invalidated the key', async () => {
  getItem.mockRejectedValue({ code: 'E_KEY_INVALIDATED' });

  await expect(secureStorage.getItem('session')).rejects.toEqual({
    code: 'E_KEY_INVALIDATED',
  });
});

test('removeItem deletes from the service that setItem writes to', async () => {
  await secureStorage.removeItem('session');

  expect(deleteItem.mock.lastCall).toMatchObject([
    'session',
    { service: 'kulis' },
  ]);
});
