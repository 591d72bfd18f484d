import type {JSX} from 'react';
import {StyleSheet} from 'react-native';
import {Typography} from './Typography';

/** The caption above a card of rows. */
export function GroupHeading({title}: {title: string}): JSX.Element {
  return (
    <Typography
      role="heading"
      size="small"
      color="textSecondary"
      style={styles.heading}>
      {title}
    </Typography>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: 4, paddingVertical: 6},
});
