import {scaleLinear} from 'd3-scale';
import {line} from 'd3-shape';
import type {TimelineEntry} from '../../domain/reply';

/** Room above and below the axis range, for a marker on either end. */
export const PLOT_INSET = 6;

const LOSS_TICK_HEIGHT = 3;

export interface PlotSize {
  width: number;
  height: number;
}

export interface PlotPoint {
  entry: TimelineEntry;
  x: number;
  /** On the baseline for a loss or a gap. */
  y: number;
}

export interface PlotPaths {
  line: string;
  area: string;
  /** Successes without a neighbor, as segments that round caps turn into dots. */
  dots: string;
  lossBands: string;
  lossTicks: string;
}

export function createRttScale(
  axisMaxMs: number,
  height: number,
): (rttMs: number) => number {
  return scaleLinear([0, axisMaxMs], [height - PLOT_INSET, PLOT_INSET]);
}

/** `getX` is called once per entry, in order. */
export function placeEntries(
  entries: readonly TimelineEntry[],
  getX: (entry: TimelineEntry) => number,
  getY: (rttMs: number) => number,
): PlotPoint[] {
  return entries.map(entry => ({
    entry,
    x: getX(entry),
    y: getY(entry.status === 'ok' ? entry.rttMs : 0),
  }));
}

const buildLine = line<PlotPoint>(
  point => point.x,
  point => point.y,
).digits(1);

/** Splits `points` into runs of successes, and spans of touching losses. */
function groupPoints(points: readonly PlotPoint[], lossWidth: number) {
  const runs: PlotPoint[][] = [];
  const lossSpans: {left: number; right: number}[] = [];
  let run: PlotPoint[] | null = null;
  for (const point of points) {
    if (point.entry.status === 'ok') {
      if (!run) {
        runs.push((run = []));
      }
      run.push(point);
      continue;
    }
    run = null;
    if (point.entry.status !== 'gap') {
      const left = point.x - lossWidth / 2;
      const span = lossSpans.at(-1);
      if (span && left < span.right + 0.5) {
        span.right = left + lossWidth;
      } else {
        lossSpans.push({left, right: left + lossWidth});
      }
    }
  }
  return {runs, lossSpans};
}

/** The line breaks at every loss and gap. Each loss gets a `lossWidth` band. */
export function buildPlotPaths(
  points: readonly PlotPoint[],
  height: number,
  lossWidth: number,
): PlotPaths {
  const baseline = height - PLOT_INSET;
  const {runs, lossSpans} = groupPoints(points, lossWidth);
  const paths = {line: '', area: '', dots: '', lossBands: '', lossTicks: ''};
  for (const run of runs) {
    const [{x, y}] = run as [PlotPoint];
    if (run.length === 1) {
      paths.dots += `M${x.toFixed(1)},${y.toFixed(1)}h0.1`;
    } else {
      const runPath = buildLine(run) ?? '';
      paths.line += runPath;
      paths.area += `${runPath}V${baseline}H${x.toFixed(1)}Z`;
    }
  }
  for (const {left, right} of lossSpans) {
    const base = `M${left.toFixed(1)},${baseline}H${right.toFixed(1)}`;
    const closure = `H${left.toFixed(1)}Z`;
    paths.lossBands += `${base}V${PLOT_INSET}${closure}`;
    paths.lossTicks += `${base}v-${LOSS_TICK_HEIGHT}${closure}`;
  }
  return paths;
}
