import type {JSX} from 'react';
import {View, type ViewProps} from 'react-native';
import {createThemedStyles} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';

interface Props extends ViewProps {
  isFocused: boolean;
  hasError: boolean;
}

/** The background and outline of a row that holds a `TextField`. */
export function FieldFrame({
  isFocused,
  hasError,
  style,
  ...props
}: Props): JSX.Element {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.controlBackground,
    borderRadius: METRICS.radius,
    backgroundColor: colors.controlBackground,
  },
  focused: {borderColor: colors.textSecondary},
  invalid: {borderColor: colors.criticalText},
}));
