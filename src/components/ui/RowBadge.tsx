import type {JSX, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../hooks/useTheme';

interface Props {
  isError?: boolean;
  children: ReactNode;
}

/** The tile at the start of a row. */
export function RowBadge({isError, children}: Props): JSX.Element {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isError && styles.errorBadge]}>{children}</View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.controlBackground,
  },
  errorBadge: {backgroundColor: colors.errorBackground},
}));
