import type {ProbeLog} from '../../domain/ProbeLog';
import type {Reply} from '../../domain/reply';
import {computeQualityScore, type QualityScore} from '../../domain/score';
import type {Session} from '../../domain/session';
import type {RowSource} from '../../domain/streamRows';
import {computeStats} from '../../domain/totals';

/** An immutable snapshot of the session on screen, active or finished. */
export interface LiveSession {
  session: Session;
  startedAtMonotonicMs: number;
  quality: QualityScore | null;
  /** The newest completed probes, in `seq` order. */
  recentReplies: readonly Reply[];
  rows: RowSource;
}

/** The fields of a session that do not derive from its probes. */
export type SessionHeader = Omit<
  Session,
  'stats' | 'finalScore' | 'finalGrade' | 'longestOutageMs' | 'sparkline'
>;

/** Keeps the unchanged parts of `previous`, so that their views do not render. */
export function createSnapshot(
  header: SessionHeader,
  log: ProbeLog,
  startedAtMonotonicMs: number,
  previous?: LiveSession,
): LiveSession {
  const {totals, rows} = log;
  const {recentReplies} = totals;
  const quality =
    previous?.recentReplies === recentReplies
      ? previous.quality
      : computeQualityScore(recentReplies);
  const session = {
    ...header,
    stats: computeStats(totals, log.pendingCount),
    finalScore: quality?.score ?? null,
    finalGrade: quality?.grade ?? null,
    longestOutageMs: totals.longestOutageLength * header.intervalMs,
    sparkline: totals.sparkline.points,
  };
  return {session, startedAtMonotonicMs, quality, recentReplies, rows};
}
