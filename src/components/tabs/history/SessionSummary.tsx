import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import {memo, type JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatRtt, getLatencyBand} from '../../../domain/latency';
import {getGradeBand} from '../../../domain/score';
import type {Session} from '../../../domain/session';
import {useLayoutClass} from '../../../hooks/useLayoutClass';
import {formatDuration, NO_VALUE} from '../../../utils/format';
import {Sparkline} from '../../charts/Sparkline';
import {FAILURES} from '../../session/failures';
import {LiveDot} from '../../session/LiveDot';
import {Icon} from '../../ui/Icon';
import {Measurement} from '../../ui/Measurement';
import {Typography} from '../../ui/Typography';
import {RowBadge} from '../../ui/RowBadge';
import {formatLoss, formatStatus} from './sessionText';

/** Fits "12.5% loss" at the normal text size. */
const RESULTS_WIDTH = 67;

const SPARKLINE_SIZES = {
  regular: {width: 60, height: 28},
  compact: {width: 36, height: 18},
  narrow: {width: 100, height: 20},
};

function renderBadgeContent({state, finalGrade}: Session): JSX.Element {
  switch (state) {
    case 'running':
      return <LiveDot />;
    case 'paused':
      return <Icon glyph={Pause} size={15} isFilled />;
    case 'failed':
      return <Icon glyph={CircleAlert} size={18} color="criticalText" />;
    case 'ended':
      return (
        <Typography
          color={
            finalGrade ? `${getGradeBand(finalGrade)}Text` : 'textSecondary'
          }
          isMono
          isBold>
          {finalGrade ?? NO_VALUE}
        </Typography>
      );
  }
}

interface Props {
  session: Session;
  durationMs: number;
}

function SessionFacts({session, durationMs}: Props): JSX.Element {
  const {widthClass, denseFontScale} = useLayoutClass();
  const {avgMs, lost} = session.stats;
  const band = getLatencyBand(avgMs ?? 0);
  const resultsStyle = {minWidth: RESULTS_WIDTH * denseFontScale};

  const host = (
    <Typography isMono isBold numberOfLines={1} style={styles.shrink}>
      {session.host}
    </Typography>
  );
  if (session.errorCode) {
    return (
      <View style={styles.fill}>
        {host}
        <Typography size="small" color="textSecondary" isDense>
          {formatStatus(session)} ·{' '}
          <Typography size="small" color="criticalText" isDense>
            Failed: {FAILURES[session.errorCode].summary.toLowerCase()}
          </Typography>
        </Typography>
      </View>
    );
  }

  const time = (
    <Typography
      size="small"
      color="textSecondary"
      isDense
      numberOfLines={1}
      style={styles.time}>
      {formatStatus(session)} · {formatDuration(durationMs)}
    </Typography>
  );
  const sparkline = (
    <Sparkline
      points={session.sparkline}
      band={band}
      {...SPARKLINE_SIZES[widthClass]}
    />
  );
  const average =
    avgMs === null ? (
      <Measurement value={NO_VALUE} color="textSecondary" />
    ) : (
      <Measurement value={formatRtt(avgMs)} unit="ms" color={`${band}Text`} />
    );
  const loss = (
    <Typography
      size="caption"
      color={lost > 0 ? 'criticalText' : 'textSecondary'}
      isMono
      style={[styles.loss, resultsStyle]}>
      {formatLoss(session)}
    </Typography>
  );

  switch (widthClass) {
    case 'regular':
      return (
        <View style={[styles.fill, styles.line]}>
          <View style={styles.fill}>
            {host}
            {time}
          </View>
          {sparkline}
          <View style={styles.results}>
            {average}
            {loss}
          </View>
        </View>
      );
    case 'compact':
      return (
        <View style={styles.fill}>
          <View style={styles.line}>
            {host}
            {average}
          </View>
          <View style={styles.line}>
            {time}
            {sparkline}
            {loss}
          </View>
        </View>
      );
    case 'narrow':
      return (
        <View style={styles.fill}>
          {host}
          <View style={styles.line}>
            {time}
            {average}
          </View>
          <View style={styles.line}>
            {sparkline}
            {loss}
          </View>
        </View>
      );
  }
}

/** The visible content of a session's row. */
export const SessionSummary = memo(function SessionSummary(props: Props) {
  return (
    <>
      <RowBadge isError={props.session.state === 'failed'}>
        {renderBadgeContent(props.session)}
      </RowBadge>
      <SessionFacts {...props} />
    </>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  time: {flexGrow: 1, flexShrink: 1, fontVariant: ['tabular-nums']},
  results: {alignItems: 'flex-end', gap: 2},
  loss: {textAlign: 'right'},
});
