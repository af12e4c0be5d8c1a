import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './KeyValueStorage';

/** The default AsyncStorage instance is the one excluded from iCloud backup. */
export const deviceStorage: KeyValueStorage = AsyncStorage;
