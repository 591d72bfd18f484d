import {mean, pairs, quantileSorted} from 'd3-array';

const STABLE_RANGE_RATIO = 0.25;

/** Absorbs binary rounding error where a decimal value lies on a boundary. */
export const ROUNDING_EPSILON = 1e-9;

/** Mean absolute difference between neighbors; null below two values. */
export function computeJitterMs(rtts: readonly number[]): number | null {
  return mean(pairs(rtts, (first, second) => Math.abs(second - first))) ?? null;
}

/** The mean of the middle pair for an even count; null when empty. */
export function computeMedianMs(rtts: readonly number[]): number | null {
  const sortedRtts = rtts.slice().sort((first, second) => first - second);
  return quantileSorted(sortedRtts, 0.5) ?? null;
}

/** Share of `rtts` within ±25% of their median, inclusive; 0 when empty. */
export function computeStabilityPct(rtts: readonly number[]): number {
  const medianMs = computeMedianMs(rtts);
  if (medianMs === null) {
    return 0;
  }
  const rangeMs = medianMs * STABLE_RANGE_RATIO + ROUNDING_EPSILON;
  const stableRtts = rtts.filter(rtt => Math.abs(rtt - medianMs) <= rangeMs);
  return (100 * stableRtts.length) / rtts.length;
}
