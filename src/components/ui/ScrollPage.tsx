import type {JSX} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {METRICS} from '../../styles/theme';

/** A column of cards that fills the screen and scrolls when it overflows. */
export function ScrollPage(props: ScrollViewProps): JSX.Element {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: METRICS.cardGap,
    paddingHorizontal: METRICS.pageMargin,
    paddingVertical: METRICS.cardGap,
  },
});
