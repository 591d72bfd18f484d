import type {TimelineEntry} from '../domain/reply';
import type {Session} from '../domain/session';
import {isSessionActive} from '../domain/session';
import type {KeyValueStore} from '../services/KeyValueStore';
import {Emitter} from '../utils/Emitter';
import type {ReplyChunk} from './replyChunk';
import {
  decodeTimeline,
  encodeChunk,
  getChunkKey,
  getChunkKeys,
} from './replyChunk';
import {INDEX_KEY, REMOVED_IDS_KEY, readSessionIndex} from './sessionIndex';
import {
  decodeSession,
  encodeSession,
  excludePendingProbes,
  getSessionKey,
} from './sessionRecord';
import type {Repository} from './StorageQueue';

/** Fills a screen, and decodes without a noticeable pause. */
const SUMMARY_BATCH_SIZE = 25;

function getAllSessionKeys(sessionId: string): string[] {
  return [getSessionKey(sessionId), ...getChunkKeys(sessionId)];
}

/** The session index, the session records and their reply chunks. */
export class SessionRepository implements Repository {
  readonly changes = new Emitter<void>();
  /** Oldest first. Until the index loads, only the sessions of this process. */
  sessionIds: readonly string[] = [];

  private loadStatus: 'loading' | 'loaded' | 'failed' = 'loading';
  /** The index is unsaved while `sessionIds` is a different array. */
  private savedSessionIds = this.sessionIds;
  /** Sessions that left `sessionIds`, until their keys are deleted. */
  private readonly removedIds = new Set<string>();
  private readonly unsavedValues = new Map<string, string>();
  /** The summaries known so far, with null for an unreadable record. */
  private readonly summaries = new Map<string, Session | null>();

  /** `getHistoryLimit` returns null while the stored limit is unknown. */
  constructor(
    private readonly store: KeyValueStore,
    private readonly getHistoryLimit: () => number | null,
  ) {}

  get hasUnsavedChanges(): boolean {
    return (
      this.unsavedValues.size > 0 ||
      this.removedIds.size > 0 ||
      this.sessionIds !== this.savedSessionIds
    );
  }

  get hasReadFailure(): boolean {
    return this.loadStatus === 'failed';
  }

  /** The readable summaries known so far, newest first. */
  getSessions(): Session[] {
    return this.sessionIds
      .map(id => this.summaries.get(id) ?? null)
      .filter(session => session !== null)
      .reverse();
  }

  getUnreadableCount(): number {
    return this.sessionIds.filter(id => this.summaries.get(id) === null).length;
  }

  /** Adds or updates `session` together with its latest chunk. */
  putSession(session: Session, chunk: ReplyChunk): void {
    const {id} = session;
    const summary = excludePendingProbes(session);
    if (!this.summaries.has(id)) {
      this.sessionIds = [...this.sessionIds, id];
    }
    this.summaries.set(id, summary);
    this.unsavedValues.set(getSessionKey(id), encodeSession(summary));
    this.unsavedValues.set(
      getChunkKey(id, chunk.index),
      encodeChunk(chunk.entries),
    );
    this.changes.emit();
  }

  /** Removes the sessions in `ids`, except the active one. */
  removeSessions(ids: readonly string[]): void {
    const removableIds = new Set(ids.filter(id => this.isRemovable(id)));
    if (removableIds.size === 0) {
      return;
    }
    this.sessionIds = this.sessionIds.filter(id => !removableIds.has(id));
    for (const id of removableIds) {
      this.removedIds.add(id);
      this.summaries.delete(id);
      getAllSessionKeys(id).forEach(key => this.unsavedValues.delete(key));
    }
    this.changes.emit();
  }

  /** Reads the unknown summaries, and publishes the newest ones early. */
  async loadSummaries(): Promise<void> {
    if (this.loadStatus !== 'loaded') {
      throw new Error(`loadStatus must be loaded, received ${this.loadStatus}`);
    }
    const ids = this.sessionIds.filter(id => !this.summaries.has(id));
    await this.readSummaries(ids.splice(-SUMMARY_BATCH_SIZE));
    this.changes.emit();
    while (ids.length > 0) {
      await this.readSummaries(ids.splice(-SUMMARY_BATCH_SIZE));
    }
    this.changes.emit();
  }

  async readTimeline(sessionId: string): Promise<TimelineEntry[]> {
    const keys = getChunkKeys(sessionId);
    const values = await this.store.getMany(keys);
    return decodeTimeline(
      keys.map(key => this.unsavedValues.get(key) ?? values[key]),
    );
  }

  async synchronize(): Promise<void> {
    if (this.loadStatus !== 'loaded') {
      await this.loadIndex();
    }
    this.pruneSessions();
    if (!this.hasUnsavedChanges) {
      return;
    }
    // A session removed during the write is still in the index being written, so
    // its keys must stay until the next run.
    const removedIds = [...this.removedIds];
    await this.writeBatch(removedIds);
    if (removedIds.length > 0) {
      await this.deleteKeys(removedIds);
    }
  }

  private async readSummaries(ids: string[]): Promise<void> {
    const values = await this.store.getMany(ids.map(getSessionKey));
    for (const id of ids) {
      if (!this.removedIds.has(id)) {
        this.summaries.set(id, decodeSession(values[getSessionKey(id)]));
      }
    }
  }

  private isRemovable(id: string): boolean {
    const session = this.summaries.get(id);
    return !session || !isSessionActive(session);
  }

  private async loadIndex(): Promise<void> {
    try {
      const index = await readSessionIndex(this.store);
      const isChanged = index.isRebuilt || this.sessionIds.length > 0;
      this.savedSessionIds = index.sessionIds;
      this.sessionIds = isChanged
        ? [...index.sessionIds, ...this.sessionIds]
        : index.sessionIds;
      index.removedIds.forEach(id => this.removedIds.add(id));
      this.loadStatus = 'loaded';
    } catch (error) {
      this.loadStatus = 'failed';
      throw error;
    }
    // A removal that preceded the load must apply to the stored IDs too.
    this.removeSessions(this.sessionIds.filter(id => this.removedIds.has(id)));
    this.changes.emit();
  }

  private pruneSessions(): void {
    const historyLimit = this.getHistoryLimit();
    if (historyLimit !== null && this.sessionIds.length > historyLimit) {
      this.removeSessions(this.sessionIds.slice(0, -historyLimit));
    }
  }

  private async writeBatch(removedIds: string[]): Promise<void> {
    const {sessionIds} = this;
    const batch = Object.fromEntries(this.unsavedValues);
    if (sessionIds !== this.savedSessionIds) {
      batch[INDEX_KEY] = JSON.stringify(sessionIds);
    }
    if (removedIds.length > 0) {
      batch[REMOVED_IDS_KEY] = JSON.stringify(removedIds);
    }
    await this.store.setMany(batch);
    this.savedSessionIds = sessionIds;
    for (const [key, value] of Object.entries(batch)) {
      // A value that changed during the write is still unsaved.
      if (this.unsavedValues.get(key) === value) {
        this.unsavedValues.delete(key);
      }
    }
  }

  private async deleteKeys(removedIds: string[]): Promise<void> {
    await this.store.removeMany(removedIds.flatMap(getAllSessionKeys));
    // A separate call, because removeMany need not be atomic.
    await this.store.removeMany([REMOVED_IDS_KEY]);
    removedIds.forEach(id => this.removedIds.delete(id));
  }
}
