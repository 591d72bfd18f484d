import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from './KeyValueStore';

/** Each key is one SQL variable, and SQLite before 3.32 allows only 999. */
const MAX_KEYS_PER_QUERY = 500;

function splitKeys(keys: string[]): string[][] {
  const groups = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_QUERY) {
    groups.push(keys.slice(start, start + MAX_KEYS_PER_QUERY));
  }
  return groups;
}

export function createNativeKeyValueStore(): KeyValueStore {
  // Unlike the package's default export, a named store's setMany is atomic.
  const storage = createAsyncStorage('pingtone');
  return {
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const group of splitKeys(keys)) {
        Object.assign(values, await storage.getMany(group));
      }
      return values;
    },
    setMany: entries => storage.setMany(entries),
    async removeMany(keys) {
      for (const group of splitKeys(keys)) {
        await storage.removeMany(group);
      }
    },
    getAllKeys: () => storage.getAllKeys(),
  };
}
