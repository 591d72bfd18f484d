import {useMemo, useState} from 'react';
import {
  getRowKey,
  isReply,
  type RowFilter,
  type RowSource,
  type StreamRow,
} from '../domain/streamRows';

/** Fills the tallest screen, with enough to spare for the start of a fling. */
const FOLLOWING_ROW_COUNT = 60;

interface HeldRows {
  rows: StreamRow[];
  waitingRows: StreamRow[];
  /** The replies that `rows` accounts for. */
  replyCount: number;
}

interface StreamRows {
  rows: StreamRow[];
  isHeld: boolean;
  newReplyCount: number;
  setIsHeld: (isHeld: boolean) => void;
}

function createHeldRows(rows: StreamRow[], replyCount: number): HeldRows {
  const waitingRows = rows.filter(row => row.status === 'pending');
  return {rows, waitingRows, replyCount};
}

/** Replaces waiting rows that have completed, and drops discarded ones. */
function resolveWaitingRows(held: HeldRows, source: RowSource): HeldRows {
  if (held.waitingRows.length === 0) {
    return held;
  }
  const latestRows = source.getRows('all', Infinity);
  if (held.waitingRows.every(row => latestRows.includes(row))) {
    return held;
  }
  const findLatest = (row: StreamRow) =>
    latestRows.find(latest => getRowKey(latest) === getRowKey(row)) ?? [];
  const completedRows = held.waitingRows.flatMap(findLatest).filter(isReply);
  return createHeldRows(
    held.rows.flatMap(row =>
      row.status === 'pending' ? findLatest(row) : row,
    ),
    held.replyCount + completedRows.length,
  );
}

/**
 * The rows for a list. While following, only the newest ones, so a reply costs
 * the same in any session. While held, a copy of all retained rows, which new
 * replies and trimming cannot move.
 */
export function useStreamRows(
  source: RowSource,
  filter: RowFilter,
): StreamRows {
  const [storedHeld, setHeld] = useState<HeldRows | null>(null);
  const held = storedHeld && resolveWaitingRows(storedHeld, source);
  if (held !== storedHeld) {
    setHeld(held);
  }

  const newestRows = useMemo(
    () => source.getRows(filter, FOLLOWING_ROW_COUNT),
    [source, filter],
  );
  const replyCount = source.replyCounts[filter];

  function setIsHeld(isHeld: boolean) {
    if (isHeld !== (held !== null)) {
      setHeld(
        isHeld
          ? createHeldRows(source.getRows(filter, Infinity), replyCount)
          : null,
      );
    }
  }

  return {
    rows: held?.rows ?? newestRows,
    isHeld: held !== null,
    newReplyCount: held ? replyCount - held.replyCount : 0,
    setIsHeld,
  };
}
