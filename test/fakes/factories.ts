import type {Reply} from '../../src/domain/reply';
import type {Session} from '../../src/domain/session';

export const START_TIME_MS = Date.UTC(2027, 0, 10, 12);

/** A successful reply, or a timeout when `rttMs` is null. */
export function buildReply(seq: number, rttMs: number | null): Reply {
  const sentAt = START_TIME_MS + (seq - 1) * 1000;
  return rttMs === null
    ? {seq, sentAt, status: 'timeout'}
    : {seq, sentAt, status: 'ok', rttMs, bytes: 64};
}

export function buildReplies(rtts: readonly (number | null)[]): Reply[] {
  return rtts.map((rttMs, index) => buildReply(index + 1, rttMs));
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  const startedAt = new Date(START_TIME_MS).toISOString();
  return {
    id: 'session-1',
    host: '192.0.2.1',
    resolvedIp: '192.0.2.1',
    startedAt,
    endedAt: null,
    lastActivityAt: startedAt,
    state: 'running',
    errorCode: null,
    intervalMs: 1000,
    packetBytes: 56,
    timeoutMs: 2000,
    stats: {
      sent: 0,
      received: 0,
      lost: 0,
      lossPct: 0,
      minMs: null,
      avgMs: null,
      maxMs: null,
      jitterMs: null,
      stabilityPct: 0,
    },
    finalScore: null,
    finalGrade: null,
    longestOutageMs: 0,
    sparkline: [],
    ...overrides,
  };
}
