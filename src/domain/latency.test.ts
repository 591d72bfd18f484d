import {formatRtt, getLatencyBand} from './latency';

it.each([
  [0, '0.00'],
  [0.314, '0.31'],
  [0.996, '1.0'],
  [49.96, '50.0'],
  [999.94, '999.9'],
  [999.96, '1000'],
  [9876.5, '9877'],
])('formats %d ms as %s', (rttMs, expected) => {
  expect(formatRtt(rttMs)).toBe(expected);
});

it.each([
  [0, 'low'],
  [49.6, 'low'],
  [49.96, 'moderate'],
  [149.9, 'moderate'],
  [150, 'high'],
  [299.9, 'high'],
  [299.96, 'critical'],
])('puts %d ms in the %s band', (rttMs, expected) => {
  expect(getLatencyBand(rttMs)).toBe(expected);
});
