import {Queue} from '../utils/Queue';
import {getLatencyBand} from './latency';
import type {PendingProbe, Reply, TimelineEntry} from './reply';

export type StreamRow = TimelineEntry | PendingProbe;
export type RowFilter = 'all' | 'slow' | 'lost';

/** A read-only view of a reply stream. */
export interface RowSource {
  /** The replies under each filter, including those no longer retained. */
  replyCounts: Record<RowFilter, number>;
  /** Up to `limit` rows, newest first, at a cost that depends only on `limit`. */
  getRows(filter: RowFilter, limit: number): StreamRow[];
}

export function isReply(row: StreamRow): row is Reply {
  return row.status !== 'gap' && row.status !== 'pending';
}

/** Stays the same when a pending probe completes. */
export function getRowKey(row: StreamRow): string {
  return row.status === 'gap'
    ? `gap-${row.afterSeq}-${row.startedAt}-${row.durationMs}`
    : String(row.seq);
}

function getMatchingFilters(row: StreamRow): RowFilter[] {
  if (row.status === 'timeout' || row.status === 'error') {
    return ['all', 'lost'];
  }
  const isSlow = row.status === 'ok' && getLatencyBand(row.rttMs) !== 'low';
  return isSlow ? ['all', 'slow'] : ['all'];
}

/** The newest replies and gaps of a session, indexed by filter. */
export class RetainedRows {
  private retainedCount = 0;
  private readonly replyCounts = {all: 0, slow: 0, lost: 0};
  private readonly queues = {
    all: new Queue<TimelineEntry>(),
    slow: new Queue<TimelineEntry>(),
    lost: new Queue<TimelineEntry>(),
  };

  append(entry: TimelineEntry): void {
    const replyCount = isReply(entry) ? 1 : 0;
    this.retainedCount += replyCount;
    for (const filter of getMatchingFilters(entry)) {
      this.queues[filter].push(entry);
      this.replyCounts[filter] += replyCount;
    }
  }

  /** Drops the oldest rows until at most `maxReplyCount` replies remain. */
  trim(maxReplyCount: number): void {
    let oldest = this.queues.all.peek();
    while (oldest && this.retainedCount > maxReplyCount) {
      this.retainedCount -= isReply(oldest) ? 1 : 0;
      getMatchingFilters(oldest).forEach(filter => this.queues[filter].drop());
      oldest = this.queues.all.peek();
    }
  }

  /** Valid until the next change. `newerRows` follow the retained ones. */
  createSource(newerRows: readonly StreamRow[]): RowSource {
    const replyCounts = {...this.replyCounts};
    for (const filter of newerRows
      .filter(isReply)
      .flatMap(getMatchingFilters)) {
      replyCounts[filter]++;
    }
    return {
      replyCounts,
      getRows: (filter, limit) =>
        newerRows
          .filter(row => getMatchingFilters(row).includes(filter))
          .reverse()
          .concat(this.queues[filter].getNewest(limit))
          .slice(0, limit),
    };
  }
}

export function createTimelineRowSource(
  timeline: readonly TimelineEntry[],
): RowSource {
  const rows = new RetainedRows();
  timeline.forEach(entry => rows.append(entry));
  return rows.createSource([]);
}
