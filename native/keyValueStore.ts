import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/dependencies/storage';

/** A named SQLite database. The package's default export is its legacy storage. */
export const keyValueStore: KeyValueStore = createAsyncStorage('records');
