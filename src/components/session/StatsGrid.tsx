import {memo, type JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayoutClass, type WidthClass} from '../../hooks/useLayoutClass';
import {NO_VALUE} from '../../utils/format';
import {Card} from '../ui/Card';
import {Measurement} from '../ui/Measurement';
import {Typography} from '../ui/Typography';
import type {StatCell} from './statCells';

const Cell = memo(function Cell({
  id,
  label,
  value,
  unit,
  color,
  widthClass,
}: StatCell & {widthClass: WidthClass}) {
  const spokenValue = value === null ? 'none' : [value, unit].join(' ').trim();
  return (
    <View
      accessible
      aria-label={`${label}: ${spokenValue}`}
      style={widthClass === 'narrow' ? styles.third : styles.quarter}>
      <Typography size="caption" color="textSecondary" isDense>
        {label}
      </Typography>
      <Measurement
        testID={`stat-${id}`}
        size={widthClass === 'regular' ? 'large' : 'body'}
        value={value ?? NO_VALUE}
        unit={value === null ? undefined : unit}
        color={value === null ? 'textSecondary' : color}
      />
    </View>
  );
});

export function StatsGrid({cells}: {cells: readonly StatCell[]}): JSX.Element {
  const {widthClass} = useLayoutClass();
  return (
    <Card style={styles.grid}>
      {cells.map(cell => (
        <Cell key={cell.id} {...cell} widthClass={widthClass} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    paddingVertical: 10,
    paddingRight: 6,
  },
  quarter: {width: '25%'},
  third: {width: '33.3%'},
});
