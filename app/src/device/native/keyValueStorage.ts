import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../deviceServices';

// Changing the name abandons the pending writes and drafts of installed apps.
const DATABASE_NAME = 'kulis';

export const keyValueStorage: KeyValueStorage =
  createAsyncStorage(DATABASE_NAME);
