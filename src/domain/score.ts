import {mean} from 'd3-array';
import {clamp} from '../utils/clamp';
import type {LatencyBand} from './latency';
import {getSuccessfulRtts, type Reply} from './reply';
import {
  computeJitterMs,
  computeStabilityPct,
  ROUNDING_EPSILON,
} from './rttStatistics';
import type {Grade} from './session';

export const SCORE_WINDOW_SIZE = 30;
export const MIN_SCORED_PROBES = 5;

const MIN_SCORE_BY_GRADE: readonly (readonly [Grade, number])[] = [
  ['A+', 95],
  ['A', 85],
  ['B', 70],
  ['C', 55],
  ['D', 40],
];

const BAND_BY_GRADE: Record<Grade, LatencyBand> = {
  'A+': 'low',
  A: 'low',
  B: 'moderate',
  C: 'high',
  D: 'high',
  F: 'critical',
};

/** Unrounded, from 0 to 100. */
export interface SubScores {
  latencyScore: number;
  jitterScore: number;
  lossScore: number;
  stabilityScore: number;
}

/** The score of a window, with the measurements behind it. */
export interface QualityScore extends SubScores {
  score: number;
  grade: Grade;
  avgMs: number | null;
  jitterMs: number | null;
  lossPct: number;
}

export function getGrade(score: number): Grade {
  return MIN_SCORE_BY_GRADE.find(([, min]) => score >= min)?.[0] ?? 'F';
}

/** Grades share the four colors of the latency bands. */
export function getGradeBand(grade: Grade): LatencyBand {
  return BAND_BY_GRADE[grade];
}

/** The cap exists because the weights alone grade even 97% loss as B. */
export function combineSubScores(scores: SubScores, lossPct: number): number {
  const weightedScore =
    0.35 * scores.latencyScore +
    0.2 * scores.jitterScore +
    0.3 * scores.lossScore +
    0.15 * scores.stabilityScore;
  return Math.round(Math.min(weightedScore, 100 - lossPct) + ROUNDING_EPSILON);
}

/** Scores the last 30 of `replies`, given in `seq` order; null below 5. */
export function computeQualityScore(
  replies: readonly Reply[],
): QualityScore | null {
  const windowReplies = replies.slice(-SCORE_WINDOW_SIZE);
  const probeCount = windowReplies.length;
  if (probeCount < MIN_SCORED_PROBES) {
    return null;
  }
  const rtts = getSuccessfulRtts(windowReplies);
  const avgMs = mean(rtts) ?? null;
  const jitterMs = computeJitterMs(rtts);
  const lossPct = (100 * (probeCount - rtts.length)) / probeCount;
  const subScores = {
    latencyScore: avgMs === null ? 0 : clamp(100 - (avgMs - 20) * 0.4, 0, 100),
    jitterScore: avgMs === null ? 0 : clamp(100 - (jitterMs ?? 0) * 2, 0, 100),
    lossScore: clamp(100 - lossPct * 10, 0, 100),
    stabilityScore: computeStabilityPct(rtts),
  };
  const score = combineSubScores(subScores, lossPct);
  return {
    ...subScores,
    score,
    grade: getGrade(score),
    avgMs,
    jitterMs,
    lossPct,
  };
}
