import type {Reply} from './reply';
import {computeStabilityPct} from './rttStatistics';
import type {Stats} from './session';
import {EMPTY_SPARKLINE, extendSparkline, type Sparkline} from './sparkline';

const STABILITY_WINDOW_SIZE = 30;

/** Enough for the score, the signal graph and the widest sonar strip. */
const RECENT_REPLY_COUNT = 80;

/** Everything known about a session's replies, in constant memory. */
export interface Totals {
  received: number;
  lost: number;
  minMs: number;
  maxMs: number;
  rttSumMs: number;
  rttDifferenceSumMs: number;
  outageLength: number;
  longestOutageLength: number;
  recentRtts: readonly number[];
  recentReplies: readonly Reply[];
  sparkline: Sparkline;
}

export const EMPTY_TOTALS: Totals = {
  received: 0,
  lost: 0,
  minMs: Infinity,
  maxMs: 0,
  rttSumMs: 0,
  rttDifferenceSumMs: 0,
  outageLength: 0,
  longestOutageLength: 0,
  recentRtts: [],
  recentReplies: [],
  sparkline: EMPTY_SPARKLINE,
};

function countSuccess(totals: Totals, rttMs: number): Partial<Totals> {
  const previousRttMs = totals.recentRtts.at(-1) ?? rttMs;
  return {
    received: totals.received + 1,
    minMs: Math.min(totals.minMs, rttMs),
    maxMs: Math.max(totals.maxMs, rttMs),
    rttSumMs: totals.rttSumMs + rttMs,
    rttDifferenceSumMs:
      totals.rttDifferenceSumMs + Math.abs(rttMs - previousRttMs),
    outageLength: 0,
    recentRtts: totals.recentRtts.concat(rttMs).slice(-STABILITY_WINDOW_SIZE),
  };
}

function countLoss(totals: Totals): Partial<Totals> {
  const outageLength = totals.outageLength + 1;
  return {
    lost: totals.lost + 1,
    outageLength,
    longestOutageLength: Math.max(totals.longestOutageLength, outageLength),
  };
}

/** Replies must be added in `seq` order. */
export function addReply(totals: Totals, reply: Reply): Totals {
  return {
    ...totals,
    ...(reply.status === 'ok'
      ? countSuccess(totals, reply.rttMs)
      : countLoss(totals)),
    recentReplies: totals.recentReplies
      .concat(reply)
      .slice(-RECENT_REPLY_COUNT),
    sparkline: extendSparkline(totals.sparkline, reply),
  };
}

export function computeStats(totals: Totals, pendingCount: number): Stats {
  const {received, lost} = totals;
  return {
    sent: received + lost + pendingCount,
    received,
    lost,
    lossPct: lost > 0 ? (100 * lost) / (received + lost) : 0,
    minMs: received > 0 ? totals.minMs : null,
    avgMs: received > 0 ? totals.rttSumMs / received : null,
    maxMs: received > 0 ? totals.maxMs : null,
    jitterMs: received > 1 ? totals.rttDifferenceSumMs / (received - 1) : null,
    stabilityPct: computeStabilityPct(totals.recentRtts),
  };
}

export const EMPTY_STATS = computeStats(EMPTY_TOTALS, 0);
