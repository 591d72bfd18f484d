import {useMemo, type JSX} from 'react';
import {StyleSheet} from 'react-native';
import {computePercentiles} from '../../domain/percentiles';
import type {Reply} from '../../domain/reply';
import {getCompletedCount, type Session} from '../../domain/session';
import {useLayoutClass, type WidthClass} from '../../hooks/useLayoutClass';
import {
  buildRttCell,
  buildStatCells,
  type StatCell,
} from '../session/statCells';
import {StatsGrid} from '../session/StatsGrid';
import {Typography} from '../ui/Typography';
import {describeRetention} from './sessionText';

/** In the largest unit that leaves at least two of it. */
function formatOutage(durationMs: number): {value: string; unit: string} {
  const units = [
    ['h', 3_600_000],
    ['min', 60_000],
  ] as const;
  const [unit, unitMs] = units.find(([, ms]) => durationMs >= 2 * ms) ?? [
    's',
    1000,
  ];
  return {value: String(Number((durationMs / unitMs).toFixed(1))), unit};
}

function buildSteadinessCells(
  {stats, longestOutageMs}: Session,
  widthClass: WidthClass,
): StatCell[] {
  const outage = formatOutage(longestOutageMs);
  return [
    {
      id: 'stability',
      label: 'Stability',
      value: stats.received > 0 ? stats.stabilityPct.toFixed(0) : null,
      unit: '%',
    },
    {
      id: 'longest-outage',
      label: widthClass === 'compact' ? 'Max drop' : 'Longest drop',
      value: getCompletedCount(stats) > 0 ? outage.value : null,
      unit: outage.unit,
      color: longestOutageMs > 0 ? 'criticalText' : 'textPrimary',
    },
  ];
}

interface Props {
  session: Session;
  /** Null until they have loaded. */
  replies: readonly Reply[] | null;
}

/** The running statistics, and four that describe a whole session. */
export function DetailStats({session, replies}: Props): JSX.Element {
  const {medianMs, p95Ms} = useMemo(
    () => computePercentiles(replies ?? []),
    [replies],
  );
  const {widthClass} = useLayoutClass();
  const retention = describeRetention(session);
  return (
    <>
      <StatsGrid
        cells={[
          ...buildStatCells(session.stats),
          buildRttCell('median', 'Median', medianMs),
          buildRttCell('p95', '95th pct', p95Ms),
          ...buildSteadinessCells(session, widthClass),
        ]}
      />
      {retention !== null && (
        <Typography size="small" color="textSecondary" style={styles.note}>
          Median and 95th pct cover the {retention} replies.
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {paddingHorizontal: 4},
});
