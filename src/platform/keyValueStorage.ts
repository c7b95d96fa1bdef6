// The default export is the store whose iOS source sets NSURLIsExcludedFromBackupKey.
// loadDeviceId depends on that exclusion, so createAsyncStorage is not a substitute.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './services';

export const keyValueStorage: KeyValueStorage = AsyncStorage;
