import {quickselect} from 'd3-array';
import {getSuccessfulRtts, type Reply} from './reply';
import {computeMedianMs} from './rttStatistics';

/** Both are null without a successful reply. */
export interface Percentiles {
  medianMs: number | null;
  /** By nearest rank, so it is an RTT that was measured. */
  p95Ms: number | null;
}

export function computePercentiles(replies: readonly Reply[]): Percentiles {
  const rtts = getSuccessfulRtts(replies);
  const p95Index = Math.ceil((95 * rtts.length) / 100) - 1;
  return {
    medianMs: computeMedianMs(rtts),
    p95Ms: quickselect(rtts, p95Index)[p95Index] ?? null,
  };
}
