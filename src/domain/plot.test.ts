import {buildReplies} from '../../test/fakes/factories';
import {formatAxisLabel, getAxisMaxMs, getNewestEntries} from './plot';
import {createTimelineRowSource} from './streamRows';

it.each([
  [0.3, '0.5', '1'],
  [21, '20', '40'],
  [39, '20', '40'],
  [342.6, '200', '400'],
  [601, '500', '1s'],
  [10_000, '5s', '10s'],
  [null, '50', '100'],
])('labels the axis for a peak of %s ms with %s and %s', (rttMs, ...labels) => {
  const maxMs = getAxisMaxMs(buildReplies([rttMs]));
  expect([maxMs / 2, maxMs].map(formatAxisLabel)).toEqual(labels);
});

it('returns the newest replies with the gaps among them', () => {
  const [first, second, third] = buildReplies([20, null, 30]);
  const gap = {status: 'gap', afterSeq: 2};
  const source = createTimelineRowSource([first, second, gap, third]);
  expect(getNewestEntries(source, 2)).toEqual([second, gap, third]);
});
