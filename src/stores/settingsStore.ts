import type {StoreApi} from 'zustand/vanilla';
import {createStore} from 'zustand/vanilla';
import type {Settings} from '../domain/settings';
import type {RecordRepository} from '../storage/RecordRepository';
import {assertValidSettings} from '../storage/settingsRecord';
import type {StorageQueue} from '../storage/StorageQueue';

export interface SettingsState {
  settings: Settings;
  /** True after the first read attempt, whether or not it succeeded. */
  isLoaded: boolean;
  /**
   * Applies `patch` at once and saves it. A lower `historyLimit` deletes the
   * oldest sessions. Throws a RangeError for a value outside its range.
   */
  updateSettings: (patch: Partial<Settings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  repository: RecordRepository<Settings>,
  queue: StorageQueue,
): SettingsStore {
  const store = createStore<SettingsState>(() => ({
    settings: repository.value,
    isLoaded: false,
    updateSettings(patch) {
      assertValidSettings({...repository.value, ...patch});
      repository.updateValue(settings => ({...settings, ...patch}));
      queue.requestSync();
    },
  }));
  repository.changes.subscribe(() => {
    store.setState({
      settings: repository.value,
      isLoaded: repository.loadStatus !== 'loading',
    });
  });
  return store;
}
