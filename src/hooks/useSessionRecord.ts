import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {Reply, TimelineEntry} from '../domain/reply';
import type {Session} from '../domain/session';
import {
  createTimelineRowSource,
  isReply,
  type RowSource,
} from '../domain/streamRows';
import {useAppStores} from './useAppStores';
import {useLiveSession} from './useVisibleStore';

/** The retained replies of a session, in the forms that its views need. */
export interface SessionReplies {
  rows: RowSource;
  timeline: readonly TimelineEntry[];
  replies: readonly Reply[];
}

export interface SessionRecord {
  /** Null once the session has been deleted or pruned. */
  session: Session | null;
  content: SessionReplies | 'loading' | 'failed';
  retry: () => void;
}

/** About one per point of the chart's width. */
const CHART_STEP_COUNT = 300;

type StoredRows = RowSource | 'loading' | 'failed';

function useStoredRows(
  sessionId: string,
  isNeeded: boolean,
): [StoredRows, retry: () => void] {
  const {historyStore} = useAppStores();
  const [rows, setRows] = useState<StoredRows>('loading');
  const shouldLoad = isNeeded && rows === 'loading';
  useEffect(() => {
    if (shouldLoad) {
      historyStore
        .getState()
        .loadTimeline(sessionId)
        .then(createTimelineRowSource)
        .then(setRows, () => setRows('failed'));
    }
  }, [historyStore, sessionId, shouldLoad]);
  return [rows, () => setRows('loading')];
}

function readReplies(rows: RowSource): SessionReplies {
  const timeline = rows
    .getRows('all', Infinity)
    .filter(row => row.status !== 'pending')
    .reverse();
  return {rows, timeline, replies: timeline.filter(isReply)};
}

/**
 * Reading every reply takes time in proportion to their number, so a running
 * session reads again only once its new replies amount to a step on the chart.
 */
function useReplies(
  rows: StoredRows,
  isRunning: boolean,
): SessionRecord['content'] {
  const [lastRead, setLastRead] = useState<SessionReplies | null>(null);
  if (typeof rows === 'string') {
    return rows;
  }
  if (lastRead) {
    const newCount = rows.replyCounts.all - lastRead.rows.replyCounts.all;
    const isRecent = newCount < lastRead.replies.length / CHART_STEP_COUNT;
    if (rows === lastRead.rows || (isRunning && isRecent)) {
      return {...lastRead, rows};
    }
  }
  const replies = readReplies(rows);
  setLastRead(replies);
  return replies;
}

/**
 * A session with its replies. The latest session comes from memory and follows
 * each reply; any other is read from storage. `sessionId` must not change.
 */
export function useSessionRecord(sessionId: string): SessionRecord {
  const saved = useStore(useAppStores().historyStore, ({sessions}) =>
    sessions.find(({id}) => id === sessionId),
  );
  const live = useLiveSession(snapshot =>
    snapshot.session.id === sessionId ? snapshot : null,
  );
  const [storedRows, retry] = useStoredRows(sessionId, live === null);
  const rows = live?.rows ?? storedRows;
  const content = useReplies(rows, live?.session.state === 'running');
  return {session: saved ? (live?.session ?? saved) : null, content, retry};
}
