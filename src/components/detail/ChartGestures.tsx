import {memo, type Dispatch} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import type {ChartAction} from './useChartView';

/** The movement that tells a horizontal drag from page scrolling and a tap. */
const SLOP = 8;
const DOUBLE_TAP_DELAY_MS = 250;

interface Props {
  width: number;
  isZoomed: boolean;
  dispatch: Dispatch<ChartAction>;
  onTap: (position: {x: number; y: number}) => void;
  onDoubleTap: () => void;
}

/**
 * A touch layer over the plot. It is separate from the plot, which renders on
 * every frame of a gesture, so that the handlers are not configured again.
 */
export const ChartGestures = memo(function ChartGestures({
  width,
  isZoomed,
  dispatch,
  onTap,
  onDoubleTap,
}: Props) {
  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX}) => {
      scheduleOnRN(dispatch, {
        type: 'zoom',
        scale: scaleChange,
        focalRatio: focalX / width,
      });
    },
  });
  // Unzoomed, a horizontal drag is left to the back gesture.
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({changeX}) => {
      scheduleOnRN(dispatch, {type: 'pan', ratio: -changeX / width});
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: 3 * SLOP,
    onActivate: () => {
      scheduleOnRN(onDoubleTap);
    },
  });
  const tap = useTapGesture({
    maxDistance: SLOP,
    onActivate: ({x, y}) => {
      scheduleOnRN(onTap, {x, y});
    },
  });
  const gesture = useCompetingGestures(
    useSimultaneousGestures(pinch, pan),
    useExclusiveGestures(doubleTap, tap),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
