import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Reply} from '../../domain/reply';
import {useLayoutClass} from '../../hooks/useLayoutClass';
import {METRICS} from '../../styles/theme';
import {formatTime} from '../../utils/format';
import {ReplyValue} from '../charts/ReplyValue';
import {describeProbe} from '../stream/rowText';
import {Touchable} from '../ui/Touchable';
import {Typography} from '../ui/Typography';

/** Two lines of text, so that selecting a reply does not move the plot. */
const HEIGHT = 48;

interface Props {
  /** Says which replies the chart covers, when it does not cover all. */
  subtitle: string | null;
  selectedReply: Reply | null;
  isZoomable: boolean;
  isZoomed: boolean;
  onReset: () => void;
}

export function ChartHeader({
  subtitle,
  selectedReply,
  isZoomable,
  isZoomed,
  onReset,
}: Props): JSX.Element {
  const minHeight = HEIGHT * useLayoutClass().denseFontScale;
  return (
    <View style={[styles.row, {minHeight}]}>
      {selectedReply ? (
        <View
          testID="selected-reply"
          accessible
          aria-label={describeProbe(selectedReply)}
          style={styles.fill}>
          <ReplyValue reply={selectedReply} />
          <Typography size="caption" color="textSecondary" isMono>
            #{selectedReply.seq} · {formatTime(selectedReply.sentAt)}
          </Typography>
        </View>
      ) : (
        <View style={styles.fill}>
          <Typography role="heading" isBold isDense>
            Latency
          </Typography>
          {subtitle !== null && (
            <Typography size="caption" color="textSecondary" isDense>
              {subtitle}
            </Typography>
          )}
        </View>
      )}
      {isZoomed || selectedReply ? (
        <Touchable
          aria-label="Reset chart"
          onPress={onReset}
          style={styles.reset}>
          <Typography size="small" isBold isDense>
            Reset
          </Typography>
        </Touchable>
      ) : (
        isZoomable && (
          <Typography aria-hidden size="small" color="textSecondary" isDense>
            Pinch to zoom
          </Typography>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: METRICS.cardGap},
  fill: {flex: 1},
  reset: {alignItems: 'flex-end'},
});
