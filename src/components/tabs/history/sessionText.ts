import {lightFormat} from 'date-fns/lightFormat';
import {formatRtt} from '../../../domain/latency';
import {getCompletedCount, type Session} from '../../../domain/session';
import {formatDuration, formatLossPct} from '../../../utils/format';
import {FAILURES} from '../../session/failures';

/** "21:38" */
export function formatStartTime({startedAt}: Session): string {
  return lightFormat(startedAt, 'HH:mm');
}

/** "0.8% loss", or "no pings" before any probe has completed. */
export function formatLoss({stats}: Session): string {
  if (getCompletedCount(stats) === 0) {
    return 'no pings';
  }
  return `${stats.received === 0 ? 100 : formatLossPct(stats.lossPct)}% loss`;
}

/** The state of an active session, or the start time of a finished one. */
export function formatStatus(session: Session): string {
  switch (session.state) {
    case 'running':
      return 'Live';
    case 'paused':
      return 'Paused';
    default:
      return formatStartTime(session);
  }
}

/** A row as one sentence, for screen readers. */
export function describeSession(session: Session, durationMs: number): string {
  const {host, errorCode, finalGrade, stats} = session;
  const results = errorCode
    ? [`failed: ${FAILURES[errorCode].summary}`]
    : [
        formatDuration(durationMs),
        finalGrade && `grade ${finalGrade}`,
        stats.avgMs !== null &&
          `average ${formatRtt(stats.avgMs)} milliseconds`,
        formatLoss(session),
      ];
  return [host, formatStatus(session), ...results].filter(Boolean).join(', ');
}
