import {
  MAX_RETAINED_REPLIES,
  type Gap,
  type PendingProbe,
  type Reply,
} from './reply';
import {
  isReply,
  RetainedRows,
  type RowSource,
  type StreamRow,
} from './streamRows';
import {addReply, EMPTY_TOTALS, type Totals} from './totals';

/**
 * Puts a session's probes back into `seq` order.
 *
 * Everything older than the oldest pending probe is settled: it can no longer
 * change, so it is added to the totals once. The unsettled rest, at most
 * `timeoutMs ÷ intervalMs` probes, is added again after each completion.
 */
export class ProbeLog {
  private settledTotals = EMPTY_TOTALS;
  private readonly settledRows = new RetainedRows();
  private unsettledRows: StreamRow[] = [];

  /** Covers every completed probe. */
  totals: Totals = EMPTY_TOTALS;
  /** Replaced only when a visible row changes. */
  rows: RowSource = this.settledRows.createSource([]);

  get pendingCount(): number {
    return this.unsettledRows.filter(row => row.status === 'pending').length;
  }

  addProbe(probe: PendingProbe): void {
    const revealsWaitingRow = this.unsettledRows.at(-1)?.status === 'pending';
    this.unsettledRows.push(probe);
    if (revealsWaitingRow) {
      this.updateRows();
    }
  }

  addGap(gap: Gap): void {
    this.settle([...this.unsettledRows, gap]);
  }

  completeProbe(probe: PendingProbe, reply: Reply): void {
    this.settle(this.unsettledRows.map(row => (row === probe ? reply : row)));
  }

  discardProbe(probe: PendingProbe): void {
    this.settle(this.unsettledRows.filter(row => row !== probe));
  }

  discardPendingProbes(): void {
    this.settle(this.unsettledRows.filter(row => row.status !== 'pending'));
  }

  private settle(rows: StreamRow[]): void {
    let settledCount = 0;
    for (const row of rows) {
      if (row.status === 'pending') {
        break;
      }
      this.settledRows.append(row);
      if (isReply(row)) {
        this.settledTotals = addReply(this.settledTotals, row);
      }
      settledCount++;
    }
    this.unsettledRows = rows.slice(settledCount);

    const unsettledReplies = this.unsettledRows.filter(isReply);
    this.totals = unsettledReplies.reduce(addReply, this.settledTotals);
    this.settledRows.trim(MAX_RETAINED_REPLIES - unsettledReplies.length);
    this.updateRows();
  }

  /** The newest probe gets no row while pending, or every reply would flicker. */
  private updateRows(): void {
    const newestRow = this.unsettledRows.at(-1);
    this.rows = this.settledRows.createSource(
      this.unsettledRows.filter(
        row => row !== newestRow || row.status !== 'pending',
      ),
    );
  }
}
