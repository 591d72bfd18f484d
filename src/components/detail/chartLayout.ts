import {least} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {getAxisMaxMs, getEntryTimeMs} from '../../domain/plot';
import type {Reply, TimelineEntry} from '../../domain/reply';
import {isReply} from '../../domain/streamRows';
import {
  addOverscan,
  sliceTimeline,
  type TimeRange,
} from '../../domain/timeRange';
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
  /** On a canvas three times `width`, whose middle third shows `range`. */
  points: PlotPoint[];
  placeReply: (reply: Reply) => PlotPoint | undefined;
}

/** Places `timeline` around `range`. The axis fits the part that is in `range`. */
export function computeChartLayout(
  timeline: readonly TimelineEntry[],
  range: TimeRange,
  {width, height}: PlotSize,
): ChartLayout {
  const axisMaxMs = getAxisMaxMs(sliceTimeline(timeline, range));
  const timeScale = scaleLinear(
    [range.startMs, range.startMs + range.spanMs],
    [width, 2 * width],
  );
  const getX = (entry: TimelineEntry) => timeScale(getEntryTimeMs(entry));
  const getY = createRttScale(axisMaxMs, height);
  return {
    axisMaxMs,
    points: placeEntries(
      sliceTimeline(timeline, addOverscan(range)),
      getX,
      getY,
    ),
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
