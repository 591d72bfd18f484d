import {bisector} from 'd3-array';
import {clamp} from '../utils/clamp';
import {getEntryTimeMs} from './plot';
import type {Reply, TimelineEntry} from './reply';

/** The fully zoomed range still spans this many probe intervals. */
const MIN_INTERVAL_COUNT = 8;

/** In epoch milliseconds, with `spanMs` above 0. */
export interface TimeRange {
  startMs: number;
  spanMs: number;
}

/** From the first of `replies` to the last, and at least one interval long. */
export function getFullRange(
  replies: readonly Reply[],
  intervalMs: number,
): TimeRange {
  const startMs = replies[0]?.sentAt ?? 0;
  const endMs = replies.at(-1)?.sentAt ?? 0;
  return {startMs, spanMs: Math.max(endMs - startMs, intervalMs)};
}

export function isZoomable(fullRange: TimeRange, intervalMs: number): boolean {
  return fullRange.spanMs > MIN_INTERVAL_COUNT * intervalMs;
}

/** Moves `range` by `ratio` of its own span, without leaving `fullRange`. */
export function panRange(
  range: TimeRange,
  ratio: number,
  fullRange: TimeRange,
): TimeRange {
  'worklet';
  const startMs = clamp(
    range.startMs + ratio * range.spanMs,
    fullRange.startMs,
    fullRange.startMs + fullRange.spanMs - range.spanMs,
  );
  return {startMs, spanMs: range.spanMs};
}

/** Magnifies by `scale`. The time at `focalRatio` of the span stays there. */
export function zoomRange(
  range: TimeRange,
  {scale, focalRatio}: {scale: number; focalRatio: number},
  fullRange: TimeRange,
  intervalMs: number,
): TimeRange {
  'worklet';
  const spanMs = clamp(
    range.spanMs / scale,
    MIN_INTERVAL_COUNT * intervalMs,
    fullRange.spanMs,
  );
  const startMs = range.startMs + focalRatio * (range.spanMs - spanMs);
  return panRange({startMs, spanMs}, 0, fullRange);
}

/** `zoom` within `fullRange`, or `fullRange` itself when `zoom` is null. */
export function resolveRange(
  zoom: TimeRange | null,
  fullRange: TimeRange,
): TimeRange {
  'worklet';
  return zoom ? panRange(zoom, 0, fullRange) : fullRange;
}

/** Adds one span on each side, which a gesture reveals before the next drawing. */
export function addOverscan({startMs, spanMs}: TimeRange): TimeRange {
  return {startMs: startMs - spanMs, spanMs: 3 * spanMs};
}

/** Whether `range` stretches `drawnRange` twofold or uses half of its overscan. */
export function hasDiverged(range: TimeRange, drawnRange: TimeRange): boolean {
  'worklet';
  const startRatio = (range.startMs - drawnRange.startMs) / drawnRange.spanMs;
  const spanRatio = range.spanMs / drawnRange.spanMs;
  return spanRatio < 0.5 || startRatio < -0.5 || startRatio + spanRatio > 1.5;
}

const timeBisector = bisector(getEntryTimeMs);

/** The entries in `range`, and one on each side, so a line reaches the edges. */
export function sliceTimeline(
  timeline: readonly TimelineEntry[],
  {startMs, spanMs}: TimeRange,
): TimelineEntry[] {
  return timeline.slice(
    Math.max(timeBisector.left(timeline, startMs) - 1, 0),
    timeBisector.right(timeline, startMs + spanMs) + 1,
  );
}
