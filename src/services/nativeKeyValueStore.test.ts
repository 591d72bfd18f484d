import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {MemoryKeyValueStore} from '../../test/fakes/MemoryKeyValueStore';
import {recordCalls} from '../../test/fixtures/storageHarness';
import {createNativeKeyValueStore} from './nativeKeyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const KEYS = Array.from({length: 1200}, (_, index) => `key${index}`);
const VALUES = Object.fromEntries(KEYS.map(key => [key, 'value']));

function createStore(values: Record<string, string>) {
  const database = new MemoryKeyValueStore(values);
  (createAsyncStorage as jest.Mock).mockReturnValue(database);
  const calls = recordCalls(database);
  const getKeyCounts = () => calls.map(call => call.keys.length);
  return {store: createNativeKeyValueStore(), getKeyCounts};
}

it('opens the database named pingtone', () => {
  createStore({});
  expect(createAsyncStorage).toHaveBeenCalledWith('pingtone');
});

it('splits a read below the SQL variable limit', async () => {
  const {store, getKeyCounts} = createStore(VALUES);
  expect(await store.getMany(KEYS)).toEqual(VALUES);
  expect(getKeyCounts()).toEqual([500, 500, 200]);
});

it('splits a removal below the SQL variable limit', async () => {
  const {store, getKeyCounts} = createStore(VALUES);
  await store.removeMany(KEYS);
  expect(getKeyCounts()).toEqual([500, 500, 200]);
});

it('keeps a write in one transaction', async () => {
  const {store, getKeyCounts} = createStore({});
  await store.setMany(VALUES);
  expect(getKeyCounts()).toEqual([1200]);
});
