import {useReducer, type Dispatch} from 'react';
import {panRange, zoomRange, type TimeRange} from '../../domain/timeRange';

/** Ratios are fractions of the visible time span. */
export type ChartAction =
  | {type: 'zoom'; scale: number; focalRatio: number}
  | {type: 'pan'; ratio: number}
  | {type: 'reset'};

interface ChartView {
  range: TimeRange;
  isZoomed: boolean;
  /** The same function in every render. */
  dispatch: Dispatch<ChartAction>;
}

/** The visible part of `fullRange`, which moves while the session is active. */
export function useChartView(
  fullRange: TimeRange,
  intervalMs: number,
): ChartView {
  function reduce(zoomed: TimeRange | null, action: ChartAction) {
    switch (action.type) {
      case 'zoom': {
        const range = zoomed ?? fullRange;
        const newRange = zoomRange(range, action, fullRange, intervalMs);
        return newRange.spanMs < fullRange.spanMs ? newRange : null;
      }
      case 'pan':
        return zoomed && panRange(zoomed, action.ratio, fullRange);
      case 'reset':
        return null;
    }
  }
  const [zoomedRange, dispatch] = useReducer(reduce, null);
  return {
    range: zoomedRange ? panRange(zoomedRange, 0, fullRange) : fullRange,
    isZoomed: zoomedRange !== null,
    dispatch,
  };
}
