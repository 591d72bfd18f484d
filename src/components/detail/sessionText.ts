import {isSameDay} from 'date-fns/isSameDay';
import {MAX_RETAINED_REPLIES} from '../../domain/reply';
import {SCORE_WINDOW_SIZE} from '../../domain/score';
import {getCompletedCount, type Session} from '../../domain/session';
import {formatCount, formatQuantity, formatTime} from '../../utils/format';
import {formatDay} from '../../utils/formatDay';

/** Keeps the words of `text` on one line. */
function joinWords(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** "Today, 21:38:52 – 21:41:00". An end on another day names that day. */
export function describePeriod(session: Session, nowMs: number): string {
  const startMs = Date.parse(session.startedAt);
  const day = formatDay(startMs, nowMs);
  const start = formatTime(startMs);
  if (session.endedAt === null) {
    return `${day}, ${joinWords(`since ${start}`)}`;
  }
  const endMs = Date.parse(session.endedAt);
  const end = formatTime(endMs);
  if (!isSameDay(startMs, endMs)) {
    return `${day}, ${start} – ${formatDay(endMs, nowMs)}, ${end}`;
  }
  // The word joiner forbids the line break that follows a dash.
  return `${day}, ${start === end ? start : joinWords(`${start} –\u2060 ${end}`)}`;
}

/** "Every 1 s · 56 bytes · 2 s timeout" */
export function describeSettings(session: Session): string {
  return [
    `Every ${session.intervalMs / 1000} s`,
    formatQuantity(session.packetBytes, 'byte', 'bytes'),
    `${session.timeoutMs / 1000} s timeout`,
  ]
    .map(joinWords)
    .join(' · ');
}

export function describeScoreBasis({finalScore, stats}: Session): string {
  const probeCount = Math.min(getCompletedCount(stats), SCORE_WINDOW_SIZE);
  return finalScore === null
    ? 'Too few pings for a score'
    : `Score from the last ${probeCount} pings`;
}

/** "last 3,600 of 5,000", or null when no reply was dropped at the cap. */
export function describeRetention({stats}: Session): string | null {
  const completedCount = getCompletedCount(stats);
  return completedCount > MAX_RETAINED_REPLIES
    ? `last ${formatCount(MAX_RETAINED_REPLIES)} of ${formatCount(completedCount)}`
    : null;
}
