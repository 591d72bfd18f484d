import {useState, type JSX, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {resolveRange, type TimeRange} from '../../domain/timeRange';
import type {ChartView} from './useChartView';

/** The transform that shows a drawing of `source` as `target`. */
function mapRange(source: TimeRange, target: TimeRange, width: number) {
  'worklet';
  const offsetMs = source.startMs - target.startMs;
  return {
    transform: [
      {translateX: (width * offsetMs) / target.spanMs},
      {scaleX: source.spanMs / target.spanMs},
    ],
  };
}

interface Props {
  view: ChartView;
  fullRange: TimeRange;
  /** The width that a range spans. */
  width: number;
  /** Drawn for `view.drawnRange`, with its start at x = 0. */
  children: ReactNode;
}

/**
 * Moves and stretches a drawing on the UI thread. The inner transform maps it to
 * a fixed reference range in the commit that draws it, and the outer one maps
 * that to the range on screen, so no frame shows a jump. At rest they cancel.
 */
export function ZoomLayer({
  view: {zoom, drawnRange},
  fullRange,
  width,
  children,
}: Props): JSX.Element {
  const [referenceRange] = useState(fullRange);
  const outerStyle = useAnimatedStyle(() =>
    mapRange(referenceRange, resolveRange(zoom.get(), fullRange), width),
  );
  return (
    <Animated.View style={[styles.layer, outerStyle]}>
      <View style={[styles.layer, mapRange(drawnRange, referenceRange, width)]}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, transformOrigin: 'left'},
});
