import type {JSX} from 'react';
import {View, type ViewProps} from 'react-native';
import {createThemedStyles} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';

interface Props extends ViewProps {
  /** For cards whose rows reach the edges. */
  isFlush?: boolean;
}

export function Card({isFlush, style, ...props}: Props): JSX.Element {
  const styles = useStyles();
  return (
    <View style={[styles.card, !isFlush && styles.padded, style]} {...props} />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: METRICS.radius,
    overflow: 'hidden',
  },
  padded: {padding: METRICS.cardPadding},
}));
