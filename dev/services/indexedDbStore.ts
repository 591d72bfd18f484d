import {createStore, delMany, getMany, keys, setMany} from 'idb-keyval';
import type {KeyValueStore} from '../../src/services/KeyValueStore';

export function createIndexedDbStore(): KeyValueStore {
  const store = createStore('pingtone', 'records');
  return {
    async getMany(recordKeys) {
      const values = await getMany<string | undefined>(recordKeys, store);
      return Object.fromEntries(
        recordKeys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: recordKeys => delMany(recordKeys, store),
    getAllKeys: () => keys<string>(store),
  };
}
