import {formatDuration, formatElapsed, formatLossPct} from './format';

it.each([
  [0, '00:00'],
  [128_900, '02:08'],
  [3_728_000, '1:02:08'],
])('formats an elapsed time of %d ms as %s', (durationMs, expected) => {
  expect(formatElapsed(durationMs)).toBe(expected);
});

it.each([
  [0, '0s'],
  [450, '0.4s'],
  [40_000, '40s'],
  [128_000, '2m 08s'],
  [3_728_000, '1h 02m'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it.each([
  [0, '0.0'],
  [0.01, '<0.1'],
  [4.878, '4.9'],
  [99.99, '99.9'],
  [100, '100.0'],
])('formats a loss of %d as %s', (lossPct, expected) => {
  expect(formatLossPct(lossPct)).toBe(expected);
});
