export type LatencyBand = 'low' | 'moderate' | 'high' | 'critical';

/** The lowest RTT of each band above `low`. */
export const BAND_THRESHOLDS_MS = {moderate: 50, high: 150, critical: 300};

/** Two decimals below 1 ms, one below 1,000 ms and none above. */
export function formatRtt(rttMs: number): string {
  if (Number(rttMs.toFixed(2)) < 1) {
    return rttMs.toFixed(2);
  }
  return rttMs.toFixed(Number(rttMs.toFixed(1)) < 1000 ? 1 : 0);
}

/** Classifies the displayed value, so a color never contradicts its digits. */
export function getLatencyBand(rttMs: number): LatencyBand {
  const displayedMs = Number(rttMs.toFixed(1));
  if (displayedMs < BAND_THRESHOLDS_MS.moderate) {
    return 'low';
  }
  if (displayedMs < BAND_THRESHOLDS_MS.high) {
    return 'moderate';
  }
  return displayedMs < BAND_THRESHOLDS_MS.critical ? 'high' : 'critical';
}
