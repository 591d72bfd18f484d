import type {
  ProbeScript,
  ScriptedOutcome,
} from '../../test/fakes/ScriptedPingProbe';

/** A repeatable pseudo-random number from 0 to 1. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

interface Connection {
  baseMs: number;
  spreadMs: number;
  lossRatio?: number;
  /** Fixed outcomes by `seq`. */
  overrides?: Record<number, ScriptedOutcome>;
}

export function createScript({
  baseMs,
  spreadMs,
  lossRatio = 0,
  overrides = {},
}: Connection): ProbeScript {
  return seq =>
    overrides[seq] ??
    (getNoise(seq + 0.5) < lossRatio
      ? 'timeout'
      : baseMs + spreadMs * getNoise(seq + baseMs) ** 2);
}

export const GOOD = createScript({baseMs: 17, spreadMs: 9});
export const JITTERY = createScript({baseMs: 24, spreadMs: 170});
export const LOSSY = createScript({baseMs: 38, spreadMs: 40, lossRatio: 0.2});
export const DEAD: ProbeScript = () => 'timeout';

/** A good connection with one lag spike, from probe 120 to 124. */
export const SPIKE = createScript({
  baseMs: 17,
  spreadMs: 9,
  overrides: {
    84: 58.2,
    85: 71,
    120: 64.3,
    121: 187.2,
    122: 'timeout',
    123: 342.6,
    124: 92.4,
  },
});
