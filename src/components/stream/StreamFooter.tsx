import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {MAX_RETAINED_REPLIES} from '../../domain/reply';
import type {RowFilter} from '../../domain/streamRows';
import {formatCount} from '../../utils/format';
import {Typography} from '../ui/Typography';

const EMPTY_MESSAGES: Record<RowFilter, string> = {
  all: 'No replies.',
  slow: 'No slow replies.\nAny of 50 ms or more appear here.',
  lost: 'Nothing lost.\nTimeouts and errors appear here.',
};

interface Props {
  filter: RowFilter;
  isEmpty: boolean;
  completedCount: number;
}

export const StreamFooter = memo(function StreamFooter({
  filter,
  isEmpty,
  completedCount,
}: Props) {
  let message = isEmpty ? EMPTY_MESSAGES[filter] : null;
  if (completedCount > MAX_RETAINED_REPLIES) {
    const range = `last ${formatCount(MAX_RETAINED_REPLIES)} of ${formatCount(completedCount)} replies`;
    message = isEmpty ? `None in the ${range}.` : `Showing the ${range}.`;
  }
  return (
    message && (
      <Typography size="small" color="textSecondary" style={styles.message}>
        {message}
      </Typography>
    )
  );
});

const styles = StyleSheet.create({
  message: {paddingVertical: 20, paddingHorizontal: 14, textAlign: 'center'},
});
