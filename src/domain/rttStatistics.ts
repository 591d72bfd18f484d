import {mean, median, pairs} from 'd3-array';

const STABLE_RANGE_RATIO = 0.25;

/** Absorbs binary rounding error where a decimal value lies on a boundary. */
export const ROUNDING_EPSILON = 1e-9;

/** Mean absolute difference between neighbors; null below two values. */
export function computeJitterMs(rtts: readonly number[]): number | null {
  return mean(pairs(rtts, (first, second) => Math.abs(second - first))) ?? null;
}

/** Share of `rtts` within ±25% of their median, inclusive; 0 when empty. */
export function computeStabilityPct(rtts: readonly number[]): number {
  const medianMs = median(rtts);
  if (medianMs === undefined) {
    return 0;
  }
  const rangeMs = medianMs * STABLE_RANGE_RATIO + ROUNDING_EPSILON;
  const stableRtts = rtts.filter(rtt => Math.abs(rtt - medianMs) <= rangeMs);
  return (100 * stableRtts.length) / rtts.length;
}
