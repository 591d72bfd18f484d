import {getEntryTimeMs} from './plot';
import type {TimelineEntry} from './reply';

/**
 * The lowest and highest RTT, the first and last loss, and the last gap, which
 * is the only one that can reach beyond the bucket.
 */
function reduceBucket(bucket: readonly TimelineEntry[]): TimelineEntry[] {
  let lowest, highest, firstLoss, lastLoss, lastGap;
  for (const entry of bucket) {
    if (entry.status === 'ok') {
      lowest = lowest && lowest.rttMs <= entry.rttMs ? lowest : entry;
      highest = highest && highest.rttMs >= entry.rttMs ? highest : entry;
    } else if (entry.status === 'gap') {
      lastGap = entry;
    } else {
      firstLoss ??= entry;
      lastLoss = entry;
    }
  }
  const keptEntries: (TimelineEntry | undefined)[] = [
    lowest,
    highest,
    firstLoss,
    lastLoss,
    lastGap,
  ];
  if (highest && firstLoss) {
    // Without its neighbors, a peak between two losses would shrink to a dot.
    const index = bucket.indexOf(highest);
    keptEntries.push(bucket[index - 1], bucket[index + 1]);
  }
  return bucket.filter(entry => keptEntries.includes(entry));
}

/**
 * At most seven entries per `bucketMs`, in their order, with every peak and loss
 * represented. Buckets are aligned to the epoch, so panning does not change them.
 */
export function downsampleTimeline(
  timeline: readonly TimelineEntry[],
  bucketMs: number,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  let bucket: TimelineEntry[] = [];
  let bucketIndex = NaN;
  for (const entry of timeline) {
    const index = Math.floor(getEntryTimeMs(entry) / bucketMs);
    if (index !== bucketIndex) {
      entries.push(...reduceBucket(bucket));
      bucket = [];
      bucketIndex = index;
    }
    bucket.push(entry);
  }
  return entries.concat(reduceBucket(bucket));
}

/** A power of two, so that a pinch seldom needs a new downsampling. */
export function getBucketMs(spanMs: number, maxBucketCount: number): number {
  return 2 ** Math.ceil(Math.log2(spanMs / maxBucketCount));
}
