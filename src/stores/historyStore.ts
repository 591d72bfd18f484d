import type {StoreApi} from 'zustand/vanilla';
import {createStore} from 'zustand/vanilla';
import type {TimelineEntry} from '../domain/reply';
import type {Session} from '../domain/session';
import type {SessionRepository} from '../storage/SessionRepository';
import type {StorageQueue} from '../storage/StorageQueue';
import type {SessionRecorder} from './SessionRecorder';

export interface HistoryState {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  /**
   * Newest first, with the active session as of its last save. Until `status` is
   * `ready`, only the newest ones.
   */
  sessions: readonly Session[];
  /** Includes the active session and unreadable ones, whatever `status` is. */
  sessionCount: number;
  unreadableCount: number;
  /** Does nothing while loading or once ready. A failure sets `status`. */
  loadSessions: () => Promise<void>;
  /** Includes unsaved entries. Rejects when storage cannot be read. */
  loadTimeline: (id: string) => Promise<TimelineEntry[]>;
  /** Ignores the active session. */
  deleteSession: (id: string) => void;
  /** Deletes every session, readable or not, except the active one. */
  clearSessions: () => void;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(
  repository: SessionRepository,
  queue: StorageQueue,
  recorder: SessionRecorder,
): HistoryStore {
  function removeSessions(ids: readonly string[]): void {
    repository.removeSessions(ids);
    queue.requestSync();
  }

  const store = createStore<HistoryState>((set, get) => ({
    status: 'idle',
    sessions: [],
    sessionCount: 0,
    unreadableCount: 0,
    async loadSessions() {
      if (get().status === 'loading' || get().status === 'ready') {
        return;
      }
      set({status: 'loading'});
      // Reads the index again if that failed at launch.
      queue.requestSync();
      try {
        await queue.enqueueTask(() => repository.loadSummaries());
        set({status: 'ready'});
      } catch {
        set({status: 'failed'});
      }
    },
    loadTimeline(id) {
      // A save hands the latest replies to the repository, and updates the
      // session's summary to match them.
      if (recorder.isRecording(id)) {
        recorder.saveRecording();
      }
      return queue.enqueueTask(() => repository.readTimeline(id));
    },
    deleteSession: id => removeSessions([id]),
    clearSessions: () => removeSessions(repository.sessionIds),
  }));
  repository.changes.subscribe(() => {
    store.setState({
      sessions: repository.getSessions(),
      sessionCount: repository.sessionIds.length,
      unreadableCount: repository.getUnreadableCount(),
    });
  });
  return store;
}
