import {memo, useMemo, useState} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {downsampleTimeline, getBucketMs} from '../../domain/downsample';
import type {Reply} from '../../domain/reply';
import {getFullRange, isZoomable} from '../../domain/timeRange';
import {useLayoutClass} from '../../hooks/useLayoutClass';
import type {SessionReplies} from '../../hooks/useSessionRecord';
import {createThemedStyles} from '../../hooks/useTheme';
import {formatTime} from '../../utils/format';
import {LatencyPlot, MARKER_RADIUS} from '../charts/LatencyPlot';
import {PLOT_INSET} from '../charts/plotGeometry';
import {RttAxis, useAxisWidth} from '../charts/RttAxis';
import {usePlotSize} from '../charts/usePlotSize';
import {Card} from '../ui/Card';
import {Typography} from '../ui/Typography';
import {ChartGestures} from './ChartGestures';
import {ChartHeader} from './ChartHeader';
import {computeChartLayout, findNearestReply} from './chartLayout';
import {useChartView, type ChartAction} from './useChartView';
import {ZoomLayer} from './ZoomLayer';

const HEIGHT = 132;

/** Bounds the cost of a drawing. A bucket is one to two strokes wide on a phone. */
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

interface Props extends Pick<SessionReplies, 'timeline' | 'replies'> {
  intervalMs: number;
  subtitle: string | null;
}

/** RTT over time, with zoom, pan and a readout of the tapped reply. */
export const LatencyChart = memo(function LatencyChart({
  timeline,
  replies,
  intervalMs,
  subtitle,
}: Props) {
  const styles = useStyles();
  const marginLeft = useAxisWidth();
  const {widthClass} = useLayoutClass();
  const [size, handleLayout] = usePlotSize();
  const [selectedReply, setSelectedReply] = useState<Reply | null>(null);
  const fullRange = getFullRange(replies, intervalMs);
  const view = useChartView(fullRange, intervalMs);
  const {drawnRange: range, applyAction} = view;

  const bucketMs = getBucketMs(range.spanMs, MAX_BUCKET_COUNT);
  const entries = useMemo(
    () => downsampleTimeline(timeline, bucketMs),
    [timeline, bucketMs],
  );
  const layout = size && computeChartLayout(entries, range, size);
  const marker = selectedReply ? layout?.placeReply(selectedReply) : undefined;

  function resetChart() {
    setSelectedReply(null);
    applyAction({type: 'reset'});
  }

  function handleAction({nativeEvent}: AccessibilityActionEvent) {
    const [, action] = SCREEN_READER_ACTIONS[nativeEvent.actionName] ?? [];
    if (action) {
      applyAction(action);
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
        isZoomed={view.isZoomed}
        onReset={resetChart}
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
          style={[styles.viewport, {marginLeft}]}>
          <View onLayout={handleLayout} style={styles.plot}>
            {layout && (
              <>
                <ZoomLayer view={view} fullRange={fullRange} width={size.width}>
                  <View style={[styles.canvas, {left: -size.width}]}>
                    {marker && (
                      <View style={[styles.cursor, {left: marker.x - 0.5}]} />
                    )}
                    <LatencyPlot
                      width={3 * size.width}
                      height={size.height}
                      points={layout.points}
                      axisMaxMs={layout.axisMaxMs}
                      lossWidth={Math.max(
                        (size.width * Math.max(intervalMs, bucketMs)) /
                          range.spanMs,
                        MIN_LOSS_WIDTH,
                      )}
                      strokeWidth={bucketMs > intervalMs ? 1.5 : 2}
                      marker={marker}
                    />
                  </View>
                </ZoomLayer>
                <ChartGestures
                  width={size.width}
                  view={view}
                  onTap={({x, y}) =>
                    setSelectedReply(
                      findNearestReply(layout.points, {x: x + size.width, y}),
                    )
                  }
                  onDoubleTap={resetChart}
                />
              </>
            )}
          </View>
        </View>
      </View>
      <View aria-hidden style={[styles.times, {marginLeft}]}>
        {times.map((text, index) => (
          <Typography key={index} size="caption" color="textSecondary" isMono>
            {text}
          </Typography>
        ))}
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {gap: 2, paddingTop: 2, paddingBottom: 12},
  viewport: {paddingHorizontal: MARKER_RADIUS, overflow: 'hidden'},
  plot: {height: HEIGHT},
  canvas: {position: 'absolute', top: 0},
  cursor: {
    position: 'absolute',
    top: PLOT_INSET,
    bottom: PLOT_INSET,
    width: 1,
    backgroundColor: colors.textSecondary,
  },
  times: {flexDirection: 'row', justifyContent: 'space-between'},
}));
