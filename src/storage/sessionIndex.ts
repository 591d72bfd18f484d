import * as v from 'valibot';
import type {KeyValueStore} from '../services/KeyValueStore';
import {parseRecord} from './parseRecord';
import {
  SESSION_KEY_PREFIX,
  decodeSession,
  getSessionKey,
} from './sessionRecord';

export const INDEX_KEY = 'sessions:index';
export const REMOVED_IDS_KEY = 'sessions:removed';

const idsSchema = v.array(v.string());

export interface SessionIndex {
  /** Oldest first. */
  sessionIds: string[];
  /** Sessions that left the index, and whose keys may still exist. */
  removedIds: string[];
  /** The stored index was unreadable, and `sessionIds` comes from the records. */
  isRebuilt: boolean;
}

export async function readSessionIndex(
  store: KeyValueStore,
): Promise<SessionIndex> {
  const values = await store.getMany([INDEX_KEY, REMOVED_IDS_KEY]);
  const removedIds = parseRecord(idsSchema, values[REMOVED_IDS_KEY]) ?? [];
  const sessionIds = parseRecord(idsSchema, values[INDEX_KEY] ?? '[]');
  if (sessionIds !== null) {
    return {sessionIds, removedIds, isRebuilt: false};
  }
  const foundIds = await findSessionIds(store);
  return {
    sessionIds: foundIds.filter(id => !removedIds.includes(id)),
    removedIds,
    isRebuilt: true,
  };
}

/** The IDs of all session records by start time, unreadable records first. */
async function findSessionIds(store: KeyValueStore): Promise<string[]> {
  const ids = (await store.getAllKeys())
    .filter(key => key.startsWith(SESSION_KEY_PREFIX))
    .map(key => key.slice(SESSION_KEY_PREFIX.length));
  const values = await store.getMany(ids.map(getSessionKey));
  return ids
    .map(id => {
      const session = decodeSession(values[getSessionKey(id)]);
      return {id, startTimeMs: session ? Date.parse(session.startedAt) : 0};
    })
    .sort((a, b) => a.startTimeMs - b.startTimeMs)
    .map(({id}) => id);
}
