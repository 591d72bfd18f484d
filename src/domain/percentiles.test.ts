import {range} from 'd3-array';
import {buildReplies} from '../../test/fakes/factories';
import {computePercentiles} from './percentiles';

it.each([
  [1, 1],
  [19, 19],
  [20, 19],
  [21, 20],
  [3600, 3420],
])('takes the 95th percentile of 1 to %d as %d', (count, expected) => {
  const replies = buildReplies(range(count, 0, -1));
  expect(computePercentiles(replies).p95Ms).toBe(expected);
});

it('takes the mean of the middle successes as the median', () => {
  const replies = buildReplies([40, null, 10, 30, 20]);
  expect(computePercentiles(replies).medianMs).toBe(25);
});

it('has no percentiles without a success', () => {
  expect(computePercentiles(buildReplies([null]))).toEqual({
    medianMs: null,
    p95Ms: null,
  });
});
