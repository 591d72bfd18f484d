import fc from 'fast-check';
import {buildReplies} from '../../test/fakes/factories';
import {computeQualityScore} from './score';
import {getSummary} from './summary';

function scorePattern(pattern) {
  return computeQualityScore(
    buildReplies(
      Array.from({length: 30}, (_, index) => pattern[index % pattern.length]),
    ),
  );
}

const qualityArbitrary = fc
  .tuple(
    fc.nat(300),
    fc.array(fc.option(fc.nat(60), {freq: 30}), {minLength: 1, maxLength: 30}),
  )
  .map(([baseMs, offsets]) =>
    scorePattern(
      offsets.map(offset => (offset === null ? null : baseMs + offset)),
    ),
  );

it.each([
  ['a constant 20 ms', [20], 'Stable and fast — good for gaming.'],
  ['a 2 to 4 ms LAN', [2, 4, 3, 4, 2], 'Stable and fast — good for gaming.'],
  ['a constant 120 ms', [120], 'Good for browsing, with some delay.'],
  [
    'a step from 15 to 80 ms',
    [...Array(15).fill(15), ...Array(15).fill(80)],
    'Usable, but the delay is uneven.',
  ],
  ['total loss', [null], 'This host is not answering.'],
  ['50% loss', [20, null], 'Poor — lost pings will break up calls.'],
])('summarizes %s', (_, pattern, expected) => {
  expect(getSummary(scorePattern(pattern))).toBe(expected);
});

it('gives a tie between loss and latency to loss', () => {
  expect(getSummary(scorePattern([900, 900, null]))).toMatch(/lost/);
});

it('gives a tie between latency and jitter to latency', () => {
  expect(getSummary(scorePattern([800, 900]))).toMatch(/slow/i);
});

it('recommends gaming only with a green average and no loss', () => {
  fc.assert(
    fc.property(qualityArbitrary, quality => {
      const isEligible = quality.lossPct === 0 && quality.avgMs < 50;
      expect(isEligible || !/good for gaming/.test(getSummary(quality))).toBe(
        true,
      );
    }),
    {numRuns: 1000},
  );
});

it('mentions loss only when there is some', () => {
  fc.assert(
    fc.property(qualityArbitrary, quality => {
      expect(quality.lossPct > 0 || !/lost/.test(getSummary(quality))).toBe(
        true,
      );
    }),
    {numRuns: 1000},
  );
});
