import {buildPlotPaths} from './plotGeometry';

/** One point per status, 10 apart, on a plot whose baseline is at 100. */
function buildPaths(...statuses) {
  const points = statuses.map((status, index) => ({
    entry: {status},
    x: 10 * index,
    y: 50,
  }));
  return buildPlotPaths(points, 106, 10);
}

it.each(['timeout', 'error', 'gap'])('breaks the line at a %s', status => {
  expect(buildPaths('ok', 'ok', status, 'ok', 'ok').line).toBe(
    'M0,50L10,50M30,50L40,50',
  );
});

it('marks consecutive losses with one band', () => {
  expect(buildPaths('ok', 'timeout', 'error', 'ok').lossBands).toBe(
    'M5.0,100H25.0V6H5.0Z',
  );
});

it('leaves a gap unmarked', () => {
  expect(buildPaths('ok', 'gap', 'ok').lossBands).toBe('');
});

it('draws an isolated success as a dot', () => {
  expect(buildPaths('timeout', 'ok', 'timeout').dots).toBe('M10.0,50.0h0.1');
});
