import type {KeyValueStore} from '../services/KeyValueStore';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = '1';

/**
 * Adds the format version to every write, and rejects every read of another
 * version. Repositories write only after a successful read, so the data of a
 * newer app stays untouched.
 */
export function createVersionedStore(store: KeyValueStore): KeyValueStore {
  return {
    async getMany(keys) {
      const values = await store.getMany([FORMAT_VERSION_KEY, ...keys]);
      const version = values[FORMAT_VERSION_KEY] ?? FORMAT_VERSION;
      if (version !== FORMAT_VERSION) {
        throw new Error(
          `${FORMAT_VERSION_KEY} must be ${FORMAT_VERSION}, received ${version}`,
        );
      }
      return values;
    },
    setMany: entries =>
      store.setMany({...entries, [FORMAT_VERSION_KEY]: FORMAT_VERSION}),
    removeMany: keys => store.removeMany(keys),
    getAllKeys: () => store.getAllKeys(),
  };
}
