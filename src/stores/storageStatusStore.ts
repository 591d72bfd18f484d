import type {StoreApi} from 'zustand/vanilla';
import {createStore} from 'zustand/vanilla';
import type {StorageQueue, StorageStatus} from '../storage/StorageQueue';

export interface StorageStatusState extends StorageStatus {
  /** Repeats the failed reads and writes now. */
  retry: () => void;
}

export type StorageStatusStore = StoreApi<StorageStatusState>;

export function createStorageStatusStore(
  queue: StorageQueue,
  retry: () => void,
): StorageStatusStore {
  const store = createStore<StorageStatusState>(() => ({
    ...queue.status,
    retry,
  }));
  queue.changes.subscribe(() => store.setState(queue.status));
  return store;
}
