import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({ databaseName }),
}));

test('the storage opens the database that installed apps use', () => {
  expect(keyValueStorage).toEqual({ databaseName: 'kulis' });
});
