import type {JSX, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from './Card';
import {ScrollPage} from './ScrollPage';

interface Props {
  /** Banners and cards above the placeholder. */
  header?: ReactNode;
  /** Usually an `EmptyState`. */
  children: ReactNode;
}

/** A page whose main content is missing, with a card in its place. */
export function PlaceholderPage({header, children}: Props): JSX.Element {
  return (
    <ScrollPage>
      {header}
      <Card isFlush style={styles.card}>
        {children}
      </Card>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
});
