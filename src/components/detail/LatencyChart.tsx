import {
  memo,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {downsampleTimeline, getBucketMs} from '../../domain/downsample';
import type {Reply} from '../../domain/reply';
import {getFullRange, isZoomable} from '../../domain/timeRange';
import {useLayoutClass} from '../../hooks/useLayoutClass';
import type {SessionReplies} from '../../hooks/useSessionRecord';
import {createThemedStyles} from '../../hooks/useTheme';
import {formatTime} from '../../utils/format';
import {LatencyPlot} from '../charts/LatencyPlot';
import {PLOT_INSET, type PlotPoint} from '../charts/plotGeometry';
import {RttAxis, useAxisWidth} from '../charts/RttAxis';
import {usePlotSize} from '../charts/usePlotSize';
import {Card} from '../ui/Card';
import {Typography} from '../ui/Typography';
import {ChartGestures} from './ChartGestures';
import {ChartHeader} from './ChartHeader';
import {computeChartLayout, findNearestReply} from './chartLayout';
import {useChartView, type ChartAction} from './useChartView';

const HEIGHT = 132;

/** Bounds the cost of a frame. A bucket is one to two strokes wide on a phone. */
const MAX_BUCKET_COUNT = 200;
const MIN_LOSS_WIDTH = 2;

const SCREEN_READER_ACTIONS: Record<string, [label: string, ChartAction]> = {
  increment: ['Zoom in', {type: 'zoom', scale: 2, focalRatio: 0.5}],
  decrement: ['Zoom out', {type: 'zoom', scale: 0.5, focalRatio: 0.5}],
  earlier: ['Show earlier', {type: 'pan', ratio: -1}],
  later: ['Show later', {type: 'pan', ratio: 1}],
};
const ACTION_LIST = Object.entries(SCREEN_READER_ACTIONS).map(
  ([name, [label]]) => ({name, label}),
);

const TimeLabel = memo(function TimeLabel({text}: {text: string}) {
  return (
    <Typography size="caption" color="textSecondary" isMono>
      {text}
    </Typography>
  );
});

interface Props {
  content: SessionReplies;
  intervalMs: number;
  subtitle: string | null;
}

/** RTT over time. Each frame of a gesture draws a downsampled timeline anew. */
export const LatencyChart = memo(function LatencyChart({
  content: {timeline, replies},
  intervalMs,
  subtitle,
}: Props) {
  const styles = useStyles();
  const marginLeft = useAxisWidth();
  const {widthClass} = useLayoutClass();
  const [size, handleLayout] = usePlotSize();
  const [selectedReply, setSelectedReply] = useState<Reply | null>(null);
  const fullRange = getFullRange(replies, intervalMs);
  const {range, isZoomed, dispatch} = useChartView(fullRange, intervalMs);

  const bucketMs = getBucketMs(range.spanMs, MAX_BUCKET_COUNT);
  const entries = useMemo(
    () => downsampleTimeline(timeline, bucketMs),
    [timeline, bucketMs],
  );
  const layout = size && computeChartLayout(entries, range, size);
  const marker = selectedReply ? layout?.placeReply(selectedReply) : undefined;

  const drawnPoints = useRef<PlotPoint[]>([]);
  useLayoutEffect(() => {
    drawnPoints.current = layout?.points ?? [];
  });
  const selectReply = useCallback((position: {x: number; y: number}) => {
    setSelectedReply(findNearestReply(drawnPoints.current, position));
  }, []);
  const reset = useCallback(() => {
    setSelectedReply(null);
    dispatch({type: 'reset'});
  }, [dispatch]);

  function handleAction({nativeEvent}: AccessibilityActionEvent) {
    const [, action] = SCREEN_READER_ACTIONS[nativeEvent.actionName] ?? [];
    if (action) {
      dispatch(action);
    }
  }

  const times = (widthClass === 'narrow' ? [0, 1] : [0, 0.5, 1]).map(ratio =>
    formatTime(range.startMs + ratio * range.spanMs),
  );
  return (
    <Card style={styles.card}>
      <ChartHeader
        subtitle={subtitle}
        selectedReply={selectedReply}
        isZoomable={isZoomable(fullRange, intervalMs)}
        isZoomed={isZoomed}
        onReset={reset}
      />
      <View>
        {layout && <RttAxis maxMs={layout.axisMaxMs} />}
        <View
          testID="latency-chart"
          accessible
          accessibilityRole="adjustable"
          aria-label="Latency chart zoom"
          aria-valuetext={`${times[0] ?? ''} to ${times.at(-1) ?? ''}`}
          accessibilityActions={ACTION_LIST}
          onAccessibilityAction={handleAction}
          onLayout={handleLayout}
          style={[styles.plot, {marginLeft}]}>
          {marker && <View style={[styles.cursor, {left: marker.x - 0.5}]} />}
          {layout && (
            <>
              <LatencyPlot
                {...size}
                points={layout.points}
                axisMaxMs={layout.axisMaxMs}
                lossWidth={Math.max(
                  Math.max(intervalMs, bucketMs) * layout.pixelsPerMs,
                  MIN_LOSS_WIDTH,
                )}
                strokeWidth={bucketMs > intervalMs ? 1.5 : 2}
                marker={marker}
              />
              <ChartGestures
                width={size.width}
                isZoomed={isZoomed}
                dispatch={dispatch}
                onTap={selectReply}
                onDoubleTap={reset}
              />
            </>
          )}
        </View>
      </View>
      <View aria-hidden style={[styles.times, {marginLeft}]}>
        {times.map((text, index) => (
          <TimeLabel key={index} text={text} />
        ))}
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {gap: 2, paddingTop: 2, paddingBottom: 12},
  plot: {height: HEIGHT, overflow: 'hidden'},
  cursor: {
    position: 'absolute',
    top: PLOT_INSET,
    bottom: PLOT_INSET,
    width: 1,
    backgroundColor: colors.textSecondary,
  },
  times: {flexDirection: 'row', justifyContent: 'space-between'},
}));
