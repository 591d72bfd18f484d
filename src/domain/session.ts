import type {Gap, Reply} from './reply';
import type {ProbeSettings} from './settings';

export const SESSION_STATES = ['running', 'paused', 'ended', 'failed'] as const;
export const SESSION_ERROR_CODES = ['dns', 'gateway', 'socket'] as const;
export const GRADES = ['A+', 'A', 'B', 'C', 'D', 'F'] as const;

export type SessionState = (typeof SESSION_STATES)[number];
export type SessionErrorCode = (typeof SESSION_ERROR_CODES)[number];
export type Grade = (typeof GRADES)[number];

export interface Stats {
  /** `received + lost + pending`. A saved session has no pending probes. */
  sent: number;
  received: number;
  lost: number;
  /** Share of the completed probes that were lost; 0 when none completed. */
  lossPct: number;
  minMs: number | null;
  avgMs: number | null;
  maxMs: number | null;
  jitterMs: number | null;
  stabilityPct: number;
}

/** A run of consecutive replies, reduced so that peaks and losses survive. */
export interface SparklinePoint {
  maxMs: number | null;
  hasLoss: boolean;
}

/** A session without its replies. Times are ISO 8601 strings. */
export interface Session extends ProbeSettings {
  id: string;
  host: string;
  resolvedIp: string | null;
  startedAt: string;
  endedAt: string | null;
  lastActivityAt: string;
  state: SessionState;
  errorCode: SessionErrorCode | null;
  stats: Stats;
  /** The score of the latest window; final once the session has ended. */
  finalScore: number | null;
  finalGrade: Grade | null;
  longestOutageMs: number;
  /** At most 32 points that span the whole session. */
  sparkline: readonly SparklinePoint[];
}

/**
 * `session` is the state after the event. `stateChanged` also reports the start
 * of a session and its resolved address. Probes complete out of `seq` order, and
 * a discarded probe leaves its `seq` unused.
 */
export type SessionEvent =
  | {type: 'stateChanged'; session: Session}
  | {type: 'probeCompleted'; session: Session; reply: Reply}
  | {type: 'probeDiscarded'; session: Session}
  | {type: 'gapEnded'; session: Session; gap: Gap};

export function isSessionActive(session: Session): boolean {
  return session.state === 'running' || session.state === 'paused';
}

export function isSessionResolving(session: Session): boolean {
  return session.state === 'running' && session.resolvedIp === null;
}

export function getCompletedCount(stats: Stats): number {
  return stats.received + stats.lost;
}

export function getPendingCount(stats: Stats): number {
  return stats.sent - getCompletedCount(stats);
}

/** Includes pauses. For an active session, the duration up to its last event. */
export function getDurationMs(session: Session): number {
  return (
    Date.parse(session.endedAt ?? session.lastActivityAt) -
    Date.parse(session.startedAt)
  );
}
