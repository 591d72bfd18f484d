import type {JSX, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../ui/Card';
import {EmptyState, type EmptyStateProps} from '../../ui/EmptyState';
import {ScrollPage} from '../../ui/ScrollPage';

interface Props extends EmptyStateProps {
  banners?: ReactNode;
}

/** Takes the place of a list that has no rows. */
export function EmptyPage({banners, ...props}: Props): JSX.Element {
  return (
    <ScrollPage>
      {banners}
      <Card isFlush style={styles.card}>
        <EmptyState {...props} />
      </Card>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
});
