import {least} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {getAxisMaxMs, getEntryTimeMs} from '../../domain/plot';
import type {Reply, TimelineEntry} from '../../domain/reply';
import {isReply} from '../../domain/streamRows';
import {sliceTimeline, type TimeRange} from '../../domain/timeRange';
import {MARKER_RADIUS} from '../charts/LatencyPlot';
import {
  createRttScale,
  placeEntries,
  type PlotPoint,
  type PlotSize,
} from '../charts/plotGeometry';

/** Time decides which reply a tap means; height tells a peak from its neighbors. */
const VERTICAL_WEIGHT = 0.2;

export interface ChartLayout {
  axisMaxMs: number;
  points: PlotPoint[];
  pixelsPerMs: number;
  placeReply: (reply: Reply) => PlotPoint | undefined;
}

/** Places the part of `timeline` that is in `range`. The axis fits that part. */
export function computeChartLayout(
  timeline: readonly TimelineEntry[],
  range: TimeRange,
  {width, height}: PlotSize,
): ChartLayout {
  const entries = sliceTimeline(timeline, range);
  const axisMaxMs = getAxisMaxMs(entries);
  const timeScale = scaleLinear(
    [range.startMs, range.startMs + range.spanMs],
    [MARKER_RADIUS, width - MARKER_RADIUS],
  );
  const getX = (entry: TimelineEntry) => timeScale(getEntryTimeMs(entry));
  const getY = createRttScale(axisMaxMs, height);
  return {
    axisMaxMs,
    points: placeEntries(entries, getX, getY),
    pixelsPerMs: (width - 2 * MARKER_RADIUS) / range.spanMs,
    placeReply: reply => placeEntries([reply], getX, getY)[0],
  };
}

export function findNearestReply(
  points: readonly PlotPoint[],
  {x, y}: {x: number; y: number},
): Reply | null {
  const entry = least(
    points.filter(point => isReply(point.entry)),
    point => Math.hypot(point.x - x, (point.y - y) * VERTICAL_WEIGHT),
  )?.entry;
  return entry && isReply(entry) ? entry : null;
}
