import {max, range} from 'd3-array';
import type {Reply} from './reply';
import type {SparklinePoint} from './session';

const MAX_POINT_COUNT = 32;

/** Halves its resolution whenever it is full, so its size stays bounded. */
export interface Sparkline {
  points: readonly SparklinePoint[];
  repliesPerPoint: number;
  replyCount: number;
}

export const EMPTY_SPARKLINE: Sparkline = {
  points: [],
  repliesPerPoint: 1,
  replyCount: 0,
};

function mergePoints(points: readonly SparklinePoint[]): SparklinePoint {
  return {
    maxMs: max(points, point => point.maxMs) ?? null,
    hasLoss: points.some(point => point.hasLoss),
  };
}

function halveResolution(sparkline: Sparkline): Sparkline {
  return {
    points: range(0, MAX_POINT_COUNT, 2).map(index =>
      mergePoints(sparkline.points.slice(index, index + 2)),
    ),
    repliesPerPoint: sparkline.repliesPerPoint * 2,
    replyCount: sparkline.replyCount,
  };
}

export function extendSparkline(sparkline: Sparkline, reply: Reply): Sparkline {
  const isFull =
    sparkline.replyCount === sparkline.repliesPerPoint * MAX_POINT_COUNT;
  const {points, repliesPerPoint, replyCount} = isFull
    ? halveResolution(sparkline)
    : sparkline;
  const index = Math.floor(replyCount / repliesPerPoint);
  const point =
    reply.status === 'ok'
      ? {maxMs: reply.rttMs, hasLoss: false}
      : {maxMs: null, hasLoss: true};
  return {
    points: points
      .slice(0, index)
      .concat(mergePoints([...points.slice(index), point])),
    repliesPerPoint,
    replyCount: replyCount + 1,
  };
}
