import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createLogger } from '../../logging/Logger';

// A separate database can still record that the main one is locked or corrupt.
export const logger = createLogger(createAsyncStorage('kulis-log'));
