import {clamp} from '../utils/clamp';

export const TONE_DURATION_MS = 120;
export const MAX_PITCH_HZ = 1200;

/** 1,200 Hz at 0 ms, falling to 400 Hz at 500 ms or more. */
export function getPitchHz(rttMs: number): number {
  return MAX_PITCH_HZ - clamp(rttMs, 0, 500) * 1.6;
}
