import * as v from 'valibot';
import type {Session} from '../domain/session';
import {
  GRADES,
  SESSION_ERROR_CODES,
  SESSION_STATES,
  getCompletedCount,
  isSessionActive,
} from '../domain/session';
import {parseRecord} from './parseRecord';

export const SESSION_KEY_PREFIX = 'session:';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const nullableNumberSchema = v.nullable(v.number());

const sessionSchema = v.object({
  id: v.string(),
  host: v.string(),
  resolvedIp: v.nullable(v.string()),
  startedAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
  lastActivityAt: timestampSchema,
  state: v.picklist(SESSION_STATES),
  errorCode: v.nullable(v.picklist(SESSION_ERROR_CODES)),
  intervalMs: v.number(),
  packetBytes: v.number(),
  timeoutMs: v.number(),
  stats: v.object({
    sent: v.number(),
    received: v.number(),
    lost: v.number(),
    lossPct: v.number(),
    minMs: nullableNumberSchema,
    avgMs: nullableNumberSchema,
    maxMs: nullableNumberSchema,
    jitterMs: nullableNumberSchema,
    stabilityPct: v.number(),
  }),
  finalScore: nullableNumberSchema,
  finalGrade: v.nullable(v.picklist(GRADES)),
  longestOutageMs: v.number(),
  sparkline: v.array(v.tuple([nullableNumberSchema, v.picklist([0, 1])])),
});

export function getSessionKey(sessionId: string): string {
  return SESSION_KEY_PREFIX + sessionId;
}

export function excludePendingProbes(session: Session): Session {
  const sent = getCompletedCount(session.stats);
  return {...session, stats: {...session.stats, sent}};
}

export function encodeSession(session: Session): string {
  const record: v.InferInput<typeof sessionSchema> = {
    ...session,
    sparkline: session.sparkline.map(point => [
      point.maxMs,
      point.hasLoss ? 1 : 0,
    ]),
  };
  return JSON.stringify(record);
}

/**
 * Decodes the session of an earlier process, or returns null when `text` is
 * unreadable. A session stored as active was interrupted, so it ends at its last
 * saved activity.
 */
export function decodeSession(text: string | null | undefined): Session | null {
  const record = parseRecord(sessionSchema, text);
  if (record === null) {
    return null;
  }
  const session: Session = {
    ...record,
    sparkline: record.sparkline.map(point => ({
      maxMs: point[0],
      hasLoss: point[1] === 1,
    })),
  };
  return isSessionActive(session)
    ? {...session, state: 'ended', endedAt: session.lastActivityAt}
    : session;
}
