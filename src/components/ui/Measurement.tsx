import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName, TextSize} from '../../styles/theme';
import {Typography} from './Typography';

interface Props {
  value: string;
  unit?: string;
  size?: TextSize;
  color?: ColorName;
  testID?: string;
}

/** A number in tabular digits, followed by its unit. */
export function Measurement({
  value,
  unit,
  size,
  color,
  testID,
}: Props): JSX.Element {
  return (
    <View style={styles.row}>
      <Typography testID={testID} size={size} color={color} isMono isBold>
        {value}
      </Typography>
      {unit !== undefined && (
        <Typography size="caption" color="textSecondary" isMono>
          {unit}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'baseline', gap: 3},
});
