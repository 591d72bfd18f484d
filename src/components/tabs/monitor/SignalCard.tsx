import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {getAxisMaxMs, getNewestEntries} from '../../../domain/plot';
import {isReply} from '../../../domain/streamRows';
import {useLayoutClass} from '../../../hooks/useLayoutClass';
import {useLiveSession} from '../../../hooks/useVisibleStore';
import {LatencyPlot, MARKER_RADIUS} from '../../charts/LatencyPlot';
import {
  createRttScale,
  placeEntries,
  type PlotSize,
} from '../../charts/plotGeometry';
import {ReplyValue} from '../../charts/ReplyValue';
import {RttAxis, useAxisWidth} from '../../charts/RttAxis';
import {SlidingLayer} from '../../charts/SlidingLayer';
import {usePlotSize} from '../../charts/usePlotSize';
import {Card} from '../../ui/Card';
import {Typography} from '../../ui/Typography';

const VISIBLE_REPLY_COUNT = 60;

function LatestReply(): JSX.Element | null {
  const reply = useLiveSession(live => live.recentReplies.at(-1));
  return reply ? <ReplyValue reply={reply} /> : null;
}

/** Fills its parent, whose size is `width` by `height`. */
function SignalGraph({width, height}: PlotSize): JSX.Element | null {
  const axisWidth = useAxisWidth();
  const sessionId = useLiveSession(({session}) => session.id);
  const rows = useLiveSession(live => live.rows);
  if (!rows) {
    return null;
  }
  // One more reply than fits is still on screen while it slides out.
  const entries = getNewestEntries(rows, VISIBLE_REPLY_COUNT + 1);
  const axisMaxMs = getAxisMaxMs(entries);
  const step = (width - axisWidth - MARKER_RADIUS) / (VISIBLE_REPLY_COUNT - 1);
  let slotIndex = VISIBLE_REPLY_COUNT - entries.filter(isReply).length;
  const points = placeEntries(
    entries,
    entry => (isReply(entry) ? ++slotIndex : slotIndex) * step,
    createRttScale(axisMaxMs, height),
  );
  return (
    <>
      <RttAxis maxMs={axisMaxMs} />
      <View style={[styles.viewport, {left: axisWidth}]}>
        <SlidingLayer
          key={sessionId}
          itemCount={rows.replyCounts.all}
          stepWidth={step}>
          <LatencyPlot
            points={points}
            axisMaxMs={axisMaxMs}
            width={width - axisWidth + step}
            height={height}
            lossWidth={step}
            strokeWidth={2}
            marker={points.filter(({entry}) => isReply(entry)).at(-1)}
          />
        </SlidingLayer>
      </View>
    </>
  );
}

export function SignalCard(): JSX.Element {
  const [size, handleLayout] = usePlotSize();
  const {widthClass} = useLayoutClass();
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Typography role="heading" isBold isDense>
          Signal
        </Typography>
        <Typography
          size="small"
          color="textSecondary"
          isDense
          numberOfLines={1}
          style={styles.subtitle}>
          last {VISIBLE_REPLY_COUNT}
          {widthClass !== 'narrow' && ' pings'}
        </Typography>
        <LatestReply />
      </View>
      <View
        testID="signal-graph"
        accessible
        role="img"
        aria-label={`Graph of the last ${VISIBLE_REPLY_COUNT} round-trip times. The Ping tab lists them.`}
        onLayout={handleLayout}
        style={styles.graph}>
        {size && <SignalGraph {...size} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 8, paddingTop: 12, paddingBottom: 10},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  subtitle: {flex: 1},
  graph: {flexGrow: 1, minHeight: 112},
  viewport: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
  },
});
