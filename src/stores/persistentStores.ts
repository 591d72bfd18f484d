import type {SessionEvent} from '../domain/session';
import type {Services} from '../services/Services';
import {FAVORITES_RECORD} from '../storage/favoritesRecord';
import {createVersionedStore} from '../storage/formatVersion';
import {RecordRepository} from '../storage/RecordRepository';
import {SessionRepository} from '../storage/SessionRepository';
import {SETTINGS_RECORD} from '../storage/settingsRecord';
import {StorageQueue} from '../storage/StorageQueue';
import type {Subscribable} from '../utils/Emitter';
import type {FavoritesStore} from './favoritesStore';
import {createFavoritesStore} from './favoritesStore';
import type {HistoryStore} from './historyStore';
import {createHistoryStore} from './historyStore';
import {SessionRecorder} from './SessionRecorder';
import type {SettingsStore} from './settingsStore';
import {createSettingsStore} from './settingsStore';
import type {StorageStatusStore} from './storageStatusStore';
import {createStorageStatusStore} from './storageStatusStore';

export interface PersistentStores {
  settingsStore: SettingsStore;
  favoritesStore: FavoritesStore;
  historyStore: HistoryStore;
  storageStatusStore: StorageStatusStore;
}

interface Dependencies extends Pick<
  Services,
  'keyValueStore' | 'clock' | 'appLifecycle'
> {
  sessionEvents: Subscribable<SessionEvent>;
}

/** Creates the stores, starts loading them, and records `sessionEvents`. */
export function createPersistentStores({
  keyValueStore,
  clock,
  appLifecycle,
  sessionEvents,
}: Dependencies): PersistentStores {
  const store = createVersionedStore(keyValueStore);
  const settings = new RecordRepository(store, SETTINGS_RECORD);
  const favorites = new RecordRepository(store, FAVORITES_RECORD);
  const sessions = new SessionRepository(store, () =>
    settings.loadStatus === 'loaded' ? settings.value.historyLimit : null,
  );
  // Settings come first, because pruning needs the stored history limit.
  const queue = new StorageQueue(clock, [settings, favorites, sessions]);
  const recorder = new SessionRecorder((session, chunk) => {
    sessions.putSession(session, chunk);
    queue.requestSync();
  });
  const historyStore = createHistoryStore(sessions, queue, recorder);

  function retryStorage(): void {
    settings.repairRecord();
    favorites.repairRecord();
    queue.requestSync();
    if (historyStore.getState().status === 'failed') {
      void historyStore.getState().loadSessions();
    }
  }

  sessionEvents.subscribe(event => recorder.handleEvent(event));
  appLifecycle.subscribe(state => {
    if (state === 'background') {
      recorder.saveRecording();
      // The process may not resume, so failed saves are retried now too.
      queue.requestSync();
    }
  });
  queue.requestSync();

  return {
    settingsStore: createSettingsStore(settings, queue),
    favoritesStore: createFavoritesStore(favorites, queue, clock),
    historyStore,
    storageStatusStore: createStorageStatusStore(queue, retryStorage),
  };
}
