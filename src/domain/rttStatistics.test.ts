import {computeJitterMs, computeStabilityPct} from './rttStatistics';

it('gives a constant RTT no jitter', () => {
  expect(computeJitterMs([20, 20, 20])).toBe(0);
});

it('has no jitter value for a single RTT', () => {
  expect(computeJitterMs([20])).toBeNull();
});

it('includes both ends of the stability range', () => {
  expect(computeStabilityPct([0.3, 0.4, 0.5])).toBe(100);
});

it('excludes RTTs beyond the stability range', () => {
  expect(computeStabilityPct([74.9, 100, 100, 125.1])).toBe(50);
});

it('uses the mean of the middle pair as the median of an even count', () => {
  expect(computeStabilityPct([75, 75, 125, 125])).toBe(100);
});
