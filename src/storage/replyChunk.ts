import * as v from 'valibot';
import type {Gap, Reply, TimelineEntry} from '../domain/reply';
import {ERROR_REASONS, MAX_RETAINED_REPLIES} from '../domain/reply';
import {parseRecord} from './parseRecord';

export const REPLIES_PER_CHUNK = 40;

/**
 * A session's chunk keys form a ring buffer, so old replies need no deletion.
 * Beyond the retained replies it has one slot for the partial chunk, and two for
 * the roughly 50 probes that can complete out of `seq` order.
 */
const SLOT_COUNT = MAX_RETAINED_REPLIES / REPLIES_PER_CHUNK + 3;

/** Replies and gaps in the order in which they completed. */
export interface ReplyChunk {
  /** Counts from 0 within the session. */
  index: number;
  entries: TimelineEntry[];
}

const chunkSchema = v.object({
  // [seq, sentAt, rttMs, bytes]
  ok: v.array(v.tuple([v.number(), v.number(), v.number(), v.number()])),
  // [seq, sentAt, 'timeout' or the error reason]
  lost: v.array(
    v.tuple([
      v.number(),
      v.number(),
      v.picklist(['timeout', ...ERROR_REASONS]),
    ]),
  ),
  // [afterSeq, startedAt, durationMs, cause]
  gaps: v.array(
    v.tuple([
      v.number(),
      v.number(),
      v.number(),
      v.picklist(['pause', 'suspension']),
    ]),
  ),
});

export function getChunkKey(sessionId: string, chunkIndex: number): string {
  return `replies:${sessionId}:${chunkIndex % SLOT_COUNT}`;
}

/** Every chunk key that a session can have. */
export function getChunkKeys(sessionId: string): string[] {
  return Array.from({length: SLOT_COUNT}, (_, slot) =>
    getChunkKey(sessionId, slot),
  );
}

export function encodeChunk(entries: readonly TimelineEntry[]): string {
  const record: v.InferInput<typeof chunkSchema> = {ok: [], lost: [], gaps: []};
  for (const entry of entries) {
    if (entry.status === 'gap') {
      const {afterSeq, startedAt, durationMs, cause} = entry;
      record.gaps.push([afterSeq, startedAt, durationMs, cause]);
    } else if (entry.status === 'ok') {
      record.ok.push([entry.seq, entry.sentAt, entry.rttMs, entry.bytes]);
    } else {
      const reason = entry.status === 'error' ? entry.reason : 'timeout';
      record.lost.push([entry.seq, entry.sentAt, reason]);
    }
  }
  return JSON.stringify(record);
}

/**
 * The retained timeline in a session's chunks, which can be in any order. Absent
 * and unreadable chunks are skipped.
 */
export function decodeTimeline(
  chunkTexts: readonly (string | null | undefined)[],
): TimelineEntry[] {
  const replies: Reply[] = [];
  const gaps: Gap[] = [];
  for (const text of chunkTexts) {
    const record = parseRecord(chunkSchema, text);
    record?.ok.forEach(([seq, sentAt, rttMs, bytes]) => {
      replies.push({seq, sentAt, status: 'ok', rttMs, bytes});
    });
    record?.lost.forEach(([seq, sentAt, reason]) => {
      replies.push(
        reason === 'timeout'
          ? {seq, sentAt, status: 'timeout'}
          : {seq, sentAt, status: 'error', reason},
      );
    });
    record?.gaps.forEach(([afterSeq, startedAt, durationMs, cause]) => {
      gaps.push({status: 'gap', cause, afterSeq, startedAt, durationMs});
    });
  }
  const timeline = [...replies, ...gaps].sort(compareEntries);
  return dropOldestReplies(timeline, replies.length - MAX_RETAINED_REPLIES);
}

function getSortKey(entry: TimelineEntry): number {
  return entry.status === 'gap' ? entry.afterSeq + 0.5 : entry.seq;
}

function compareEntries(a: TimelineEntry, b: TimelineEntry): number {
  const areGaps = a.status === 'gap' && b.status === 'gap';
  return (
    getSortKey(a) - getSortKey(b) || (areGaps ? a.startedAt - b.startedAt : 0)
  );
}

/** Drops the first `dropCount` replies, and the gaps before the next reply. */
function dropOldestReplies(
  timeline: TimelineEntry[],
  dropCount: number,
): TimelineEntry[] {
  if (dropCount <= 0) {
    return timeline;
  }
  let replyCount = 0;
  return timeline.slice(
    timeline.findIndex(
      entry => entry.status !== 'gap' && ++replyCount > dropCount,
    ),
  );
}
