import {max} from 'd3-array';
import type {TimelineEntry} from './reply';
import type {RowSource} from './streamRows';

/** Coarse steps, each with a round half, so the axis seldom changes. */
const AXIS_STEPS_MS = [
  1, 2, 4, 10, 20, 40, 100, 200, 400, 600, 1000, 2000, 4000, 6000, 10_000,
];

/** Covers the 50 probes that can be pending, and the gaps among the replies. */
const EXTRA_ROW_COUNT = 100;

/** The top of an RTT axis that starts at 0 and holds every reply in `entries`. */
export function getAxisMaxMs(entries: readonly TimelineEntry[]): number {
  const peakMs =
    max(entries, entry => (entry.status === 'ok' ? entry.rttMs : null)) ?? 100;
  return AXIS_STEPS_MS.find(stepMs => stepMs >= peakMs) ?? peakMs;
}

/** At most three characters: "0.5", "400" or "10s". */
export function formatAxisLabel(rttMs: number): string {
  return rttMs < 1000 ? String(rttMs) : `${Math.round(rttMs / 1000)}s`;
}

/** Epoch milliseconds. Never decreases along a timeline. */
export function getEntryTimeMs(entry: TimelineEntry): number {
  return entry.status === 'gap' ? entry.startedAt : entry.sentAt;
}

/** The newest `replyCount` replies and the gaps among them, in `seq` order. */
export function getNewestEntries(
  source: RowSource,
  replyCount: number,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  let remainingCount = replyCount;
  for (const row of source.getRows('all', replyCount + EXTRA_ROW_COUNT)) {
    if (remainingCount === 0) {
      break;
    }
    if (row.status !== 'pending') {
      entries.push(row);
      remainingCount -= row.status === 'gap' ? 0 : 1;
    }
  }
  return entries.reverse();
}
