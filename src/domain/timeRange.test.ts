import {buildReplies, START_TIME_MS} from '../../test/fakes/factories';
import {
  getFullRange,
  hasDiverged,
  panRange,
  sliceTimeline,
  zoomRange,
} from './timeRange';

const FULL_RANGE = {startMs: 0, spanMs: 100_000};

function applyZoom(range, scale, focalRatio) {
  return zoomRange(range, {scale, focalRatio}, FULL_RANGE, 1000);
}

it('keeps the time at the focal point in position', () => {
  expect(applyZoom(FULL_RANGE, 4, 0.8)).toEqual({
    startMs: 60_000,
    spanMs: 25_000,
  });
});

it('zooms in no further than eight intervals', () => {
  expect(applyZoom(FULL_RANGE, 1000, 0).spanMs).toBe(8000);
});

it('zooms out no further than the full range', () => {
  expect(applyZoom({startMs: 70_000, spanMs: 20_000}, 0.01, 0)).toEqual(
    FULL_RANGE,
  );
});

it.each([
  [0.5, 50_000],
  [-9, 0],
  [9, 80_000],
])('pans by a ratio of %d to startMs %d', (ratio, startMs) => {
  const range = {startMs: 40_000, spanMs: 20_000};
  expect(panRange(range, ratio, FULL_RANGE)).toEqual({...range, startMs});
});

it.each([
  [40_000, 60_000, false],
  [0, 40_000, true],
  [-60_000, 100_000, true],
  [60_000, 100_000, true],
])(
  'reports divergence at startMs %d, spanMs %d as %s',
  (startMs, spanMs, expected) => {
    expect(hasDiverged({startMs, spanMs}, FULL_RANGE)).toBe(expected);
  },
);

it('gives a single reply a range of one interval', () => {
  expect(getFullRange(buildReplies([20]), 1000).spanMs).toBe(1000);
});

it('slices with one entry beyond each edge', () => {
  const range = {startMs: START_TIME_MS + 2500, spanMs: 2000};
  const entries = sliceTimeline(buildReplies(Array(9).fill(20)), range);
  expect(entries.map(({seq}) => seq)).toEqual([3, 4, 5, 6]);
});
