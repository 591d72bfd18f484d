import {memo, type JSX} from 'react';
import {View} from 'react-native';
import {formatRtt, getLatencyBand} from '../../domain/latency';
import type {PendingProbe, Reply, SuccessfulReply} from '../../domain/reply';
import {createThemedStyles, useColors} from '../../hooks/useTheme';
import {formatTime, NO_VALUE} from '../../utils/format';
import {Measurement} from '../ui/Measurement';
import {Typography} from '../ui/Typography';
import {describeProbe, ERROR_REASON_LABELS} from './rowText';
import type {ColumnLayout} from './useColumnLayout';

const FULL_BAR_RTT_MS = 500;

interface Props<Probe> {
  probe: Probe;
  columns: ColumnLayout;
}

function SuccessCells({probe, columns}: Props<SuccessfulReply>): JSX.Element {
  const styles = useStyles();
  const band = getLatencyBand(probe.rttMs);
  const backgroundColor = useColors()[`${band}Fill`];
  // The square root keeps differences visible among fast replies.
  const barPct = 100 * Math.sqrt(Math.min(probe.rttMs / FULL_BAR_RTT_MS, 1));
  return (
    <>
      <Typography
        size="small"
        color="textSecondary"
        isMono
        style={columns.bytes}>
        {probe.bytes}
      </Typography>
      <View style={styles.fill}>
        <View style={[styles.bar, {width: `${barPct}%`, backgroundColor}]} />
      </View>
      <View style={columns.result}>
        <Measurement
          testID={`reply-result-${probe.seq}`}
          value={formatRtt(probe.rttMs)}
          unit="ms"
          color={`${band}Text`}
        />
      </View>
    </>
  );
}

function LossCells({
  probe,
  columns,
}: Props<Exclude<Reply, SuccessfulReply>>): JSX.Element {
  const styles = useStyles();
  return (
    <>
      <Typography size="small" color="textSecondary" isMono>
        {NO_VALUE}
      </Typography>
      <Typography
        size={columns.reasonSize}
        color="textSecondary"
        isDense
        numberOfLines={1}
        style={styles.reason}>
        {probe.status === 'error' && ERROR_REASON_LABELS[probe.reason]}
      </Typography>
      <Measurement
        testID={`reply-result-${probe.seq}`}
        value={probe.status}
        color="criticalText"
      />
    </>
  );
}

export const ProbeRow = memo(function ProbeRow({
  probe,
  columns,
}: Props<Reply | PendingProbe>) {
  const styles = useStyles();
  const isLost = probe.status === 'timeout' || probe.status === 'error';
  return (
    <View
      accessible
      aria-label={describeProbe(probe)}
      testID={`reply-row-${probe.seq}`}
      style={[columns.row, styles.row, isLost && styles.lostRow]}>
      <Typography
        size="small"
        color={probe.status === 'pending' ? 'textSecondary' : 'textPrimary'}
        isMono
        style={columns.seq}>
        {probe.seq}
      </Typography>
      {columns.hasTimeColumn && (
        <Typography
          size="small"
          color="textSecondary"
          isMono
          style={columns.time}>
          {formatTime(probe.sentAt)}
        </Typography>
      )}
      {probe.status === 'ok' && (
        <SuccessCells probe={probe} columns={columns} />
      )}
      {isLost && <LossCells probe={probe} columns={columns} />}
      {probe.status === 'pending' && (
        <Typography
          testID={`reply-result-${probe.seq}`}
          size="small"
          color="textSecondary"
          isMono
          style={styles.waiting}>
          waiting…
        </Typography>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {borderBottomWidth: 1, borderBottomColor: colors.separator},
  lostRow: {backgroundColor: colors.errorBackground},
  fill: {flex: 1},
  bar: {minWidth: 4, height: 4, borderRadius: 2},
  reason: {flex: 1, textAlign: 'right', marginRight: 6},
  waiting: {flex: 1, textAlign: 'right'},
}));
