import {useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  hasDiverged,
  panRange,
  resolveRange,
  zoomRange,
  type TimeRange,
} from '../../domain/timeRange';

/** Ratios are fractions of the visible time span. */
export type ChartAction =
  | {type: 'zoom'; scale: number; focalRatio: number}
  | {type: 'pan'; ratio: number}
  | {type: 'reset'};

export interface ChartView {
  /** The range to draw. During a gesture it follows `zoom` in coarse steps. */
  drawnRange: TimeRange;
  isZoomed: boolean;
  /** The range on screen, or null for the full range. */
  zoom: SharedValue<TimeRange | null>;
  /** A worklet for one frame of a gesture. */
  updateGesture: (action: ChartAction) => void;
  /** A worklet that requests an exact drawing of the range on screen. */
  finishGesture: () => void;
  applyAction: (action: ChartAction) => void;
}

/** The visible part of `fullRange`, which moves while the session is active. */
export function useChartView(
  fullRange: TimeRange,
  intervalMs: number,
): ChartView {
  const zoom = useSharedValue<TimeRange | null>(null);
  const [drawnZoom, setDrawnZoom] = useState<TimeRange | null>(null);
  const drawnRange = resolveRange(drawnZoom, fullRange);

  const reduceZoom = (previous: TimeRange | null, action: ChartAction) => {
    'worklet';
    if (action.type === 'reset') {
      return null;
    }
    const range = resolveRange(previous, fullRange);
    const next =
      action.type === 'zoom'
        ? zoomRange(range, action, fullRange, intervalMs)
        : panRange(range, action.ratio, fullRange);
    return next.spanMs < fullRange.spanMs ? next : null;
  };

  const updateGesture = (action: ChartAction) => {
    'worklet';
    const next = reduceZoom(zoom.get(), action);
    zoom.set(next);
    if (hasDiverged(next ?? fullRange, drawnRange)) {
      scheduleOnRN(setDrawnZoom, next);
    }
  };

  const finishGesture = () => {
    'worklet';
    scheduleOnRN(setDrawnZoom, zoom.get());
  };

  function applyAction(action: ChartAction) {
    const next = reduceZoom(drawnZoom, action);
    zoom.set(next);
    setDrawnZoom(next);
  }

  return {
    drawnRange,
    isZoomed: drawnZoom !== null,
    zoom,
    updateGesture,
    finishGesture,
    applyAction,
  };
}
