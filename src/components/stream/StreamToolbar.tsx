import {memo} from 'react';
import {View} from 'react-native';
import type {RowFilter} from '../../domain/streamRows';
import {createThemedStyles} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';
import {SegmentedControl} from '../ui/SegmentedControl';
import {Typography} from '../ui/Typography';
import type {ColumnLayout} from './useColumnLayout';

interface Props {
  filter: RowFilter;
  slowCount: number;
  lostCount: number;
  columns: ColumnLayout;
  onFilterChange: (filter: RowFilter) => void;
}

const HEADING = {
  size: 'caption',
  color: 'textSecondary',
  isDense: true,
} as const;

function formatBadge(count: number): string {
  return count < 10_000 ? String(count) : `${Math.floor(count / 1000)}k`;
}

/** The top of the replies card: title, filters and column headings. */
export const StreamToolbar = memo(function StreamToolbar({
  filter,
  slowCount,
  lostCount,
  columns,
  onFilterChange,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <View style={styles.titleRow}>
        {columns.hasTimeColumn && (
          <Typography
            role="heading"
            isBold
            isDense
            numberOfLines={1}
            style={styles.title}>
            Replies
          </Typography>
        )}
        <SegmentedControl
          label="Filter replies"
          isCompact
          value={filter}
          onChange={onFilterChange}
          segments={[
            {value: 'all', label: 'All'},
            {value: 'slow', label: 'Slow', badge: formatBadge(slowCount)},
            {value: 'lost', label: 'Lost', badge: formatBadge(lostCount)},
          ]}
        />
      </View>
      <View aria-hidden style={styles.headings}>
        <Typography {...HEADING} style={columns.seq}>
          Seq
        </Typography>
        {columns.hasTimeColumn && (
          <Typography {...HEADING} style={columns.time}>
            Time
          </Typography>
        )}
        <Typography {...HEADING} style={styles.fill}>
          Bytes
        </Typography>
        <Typography {...HEADING}>Round trip</Typography>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    borderTopLeftRadius: METRICS.radius,
    borderTopRightRadius: METRICS.radius,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingTop: 1,
  },
  title: {flex: 1, marginLeft: METRICS.cardPadding - 8},
  headings: {
    flexDirection: 'row',
    paddingHorizontal: METRICS.cardPadding,
    paddingTop: 2,
    paddingBottom: 5,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  fill: {flex: 1},
}));
