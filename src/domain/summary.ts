import {least} from 'd3-array';
import {getLatencyBand} from './latency';
import type {QualityScore} from './score';
import type {Grade} from './session';

type Factor = 'loss' | 'latency' | 'jitter' | 'stability';

/** Below both, a low stability share is noise: 2 to 4 ms is a healthy LAN. */
const MAX_LAN_AVG_MS = 20;
const MAX_LAN_JITTER_MS = 5;
const MIN_GAMING_SUB_SCORE = 80;

/** Each sentence claims only what its grade and weakest factor establish. */
const SUMMARIES: Record<Grade, Record<Factor, string>> = {
  'A+': {
    loss: 'Excellent, with almost nothing lost.',
    latency: 'Excellent, with only a slight delay.',
    jitter: 'Excellent, with small swings in delay.',
    stability: 'Excellent, with an occasional blip.',
  },
  A: {
    loss: 'Good, but a ping was lost.',
    latency: 'Good for browsing, with some delay.',
    jitter: 'Good, but the delay swings a little.',
    stability: 'Good, but the delay is uneven.',
  },
  B: {
    loss: 'Some pings are lost — calls may stutter.',
    latency: 'Usable, but you may notice the delay.',
    jitter: 'The delay jumps around — games may lag.',
    stability: 'Usable, but the delay is uneven.',
  },
  C: {
    loss: 'Pings are being lost — expect stutter.',
    latency: 'Slow — calls and games will lag.',
    jitter: 'Big swings in delay — expect lag spikes.',
    stability: 'Unsteady — expect lag spikes.',
  },
  D: {
    loss: 'Poor — lost pings will break up calls.',
    latency: 'Very slow — expect long waits.',
    jitter: 'Poor — the delay swings wildly.',
    stability: 'Poor — the delay keeps changing.',
  },
  F: {
    loss: 'Barely usable — pings keep getting lost.',
    latency: 'Barely usable — replies take far too long.',
    jitter: 'Barely usable — the delay swings wildly.',
    stability: 'Barely usable — the delay never settles.',
  },
};

/** Ties go to the earliest factor in the list. */
function findWeakestFactor(quality: QualityScore): [Factor, number] {
  const isLan =
    (quality.avgMs ?? 0) < MAX_LAN_AVG_MS &&
    (quality.jitterMs ?? 0) < MAX_LAN_JITTER_MS;
  const loss: [Factor, number] = ['loss', quality.lossScore];
  const factors: [Factor, number][] = [
    loss,
    ['latency', quality.latencyScore],
    ['jitter', quality.jitterScore],
    ['stability', isLan ? 100 : quality.stabilityScore],
  ];
  return least(factors, ([, score]) => score) ?? loss;
}

export function getSummary(quality: QualityScore): string {
  if (quality.avgMs === null) {
    return 'This host is not answering.';
  }
  const [factor, weakestScore] = findWeakestFactor(quality);
  const isGoodForGaming =
    quality.lossPct === 0 &&
    getLatencyBand(quality.avgMs) === 'low' &&
    weakestScore >= MIN_GAMING_SUB_SCORE;
  return isGoodForGaming
    ? 'Stable and fast — good for gaming.'
    : SUMMARIES[quality.grade][factor];
}
