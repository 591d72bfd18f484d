import {getPitchHz} from './pitch';

it.each([
  [0, 1200],
  [250, 800],
  [500, 400],
  [9000, 400],
])('maps %d ms to %d Hz', (rttMs, expected) => {
  expect(getPitchHz(rttMs)).toBe(expected);
});
