import fc from 'fast-check';
import {buildReplies} from '../../test/fakes/factories';
import {downsampleTimeline, getBucketMs} from './downsample';
import {getEntryTimeMs} from './plot';

const timelines = fc
  .array(
    fc.record({
      status: fc.constantFrom('ok', 'ok', 'ok', 'timeout', 'gap'),
      rttMs: fc.integer({min: 0, max: 10_000}),
      delayMs: fc.integer({min: 0, max: 2000}),
    }),
    {maxLength: 400, size: 'max'},
  )
  .map(steps => {
    let timeMs = 0;
    return steps.map(({status, rttMs, delayMs}, seq) => {
      timeMs += delayMs;
      return status === 'gap'
        ? {status, startedAt: timeMs}
        : {status, seq, sentAt: timeMs, rttMs};
    });
  });

/** Calls `check` with the original and the kept entries of each bucket. */
function checkBuckets(check) {
  const bucketSizes = fc.integer({min: 100, max: 60_000});
  fc.assert(
    fc.property(timelines, bucketSizes, (timeline, bucketMs) => {
      const getIndex = entry => Math.floor(getEntryTimeMs(entry) / bucketMs);
      const kept = downsampleTimeline(timeline, bucketMs);
      for (const index of new Set(timeline.map(getIndex))) {
        const isInBucket = entry => getIndex(entry) === index;
        check(timeline.filter(isInBucket), kept.filter(isInBucket));
      }
    }),
  );
}

function getRtts(entries) {
  return entries.filter(({status}) => status === 'ok').map(({rttMs}) => rttMs);
}

it.each(['max', 'min'])('keeps the %s RTT of every bucket', extreme => {
  checkBuckets((original, kept) =>
    expect(Math[extreme](...getRtts(kept))).toBe(
      Math[extreme](...getRtts(original)),
    ),
  );
});

it.each(['timeout', 'gap'])('keeps the last %s of every bucket', status => {
  const hasStatus = entry => entry.status === status;
  checkBuckets((original, kept) =>
    expect(kept.findLast(hasStatus)).toBe(original.findLast(hasStatus)),
  );
});

it('keeps at most seven entries of a bucket', () => {
  checkBuckets((_, kept) => expect(kept.length).toBeLessThanOrEqual(7));
});

it('keeps the order of the entries', () => {
  checkBuckets((original, kept) =>
    expect(kept).toEqual(original.filter(entry => kept.includes(entry))),
  );
});

it('keeps every reply when a bucket is shorter than the interval', () => {
  const replies = buildReplies([20, null, 30, 30]);
  expect(downsampleTimeline(replies, 512)).toEqual(replies);
});

it('keeps the success that leads up to a peak between losses', () => {
  const replies = buildReplies([10, null, 20, 20, 300, null]);
  expect(downsampleTimeline(replies, 60_000).map(({seq}) => seq)).toEqual([
    1, 2, 4, 5, 6,
  ]);
});

it('sizes buckets so that the span holds at most maxBucketCount', () => {
  expect(getBucketMs(3_600_000, 200)).toBe(32_768);
});
