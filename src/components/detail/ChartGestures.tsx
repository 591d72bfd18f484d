import type {JSX} from 'react';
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
import type {ChartView} from './useChartView';

/** The movement that tells a horizontal drag from page scrolling and a tap. */
const SLOP = 8;
const DOUBLE_TAP_DELAY_MS = 250;

interface Props {
  width: number;
  view: ChartView;
  onTap: (position: {x: number; y: number}) => void;
  onDoubleTap: () => void;
}

/** A touch layer that fills its parent, which is `width` wide. */
export function ChartGestures({
  width,
  view: {isZoomed, updateGesture, finishGesture},
  onTap,
  onDoubleTap,
}: Props): JSX.Element {
  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX}) => {
      updateGesture({
        type: 'zoom',
        scale: scaleChange,
        focalRatio: focalX / width,
      });
    },
    onDeactivate: finishGesture,
  });
  // Unzoomed, a horizontal drag is left to the back gesture.
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onUpdate: ({changeX}) => {
      updateGesture({type: 'pan', ratio: -changeX / width});
    },
    onDeactivate: finishGesture,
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
}
