import type {JSX, ReactNode} from 'react';
import {ActivityIndicator, useWindowDimensions, View} from 'react-native';
import {createThemedStyles, useColors} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';
import {Icon, type Glyph} from './Icon';
import {Typography} from './Typography';

const MIN_HEIGHT_FOR_RINGS = 740;

export interface EmptyStateProps {
  /** Without a glyph, a spinner shows. */
  glyph?: Glyph;
  title: string;
  message?: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

/** Centers itself in its parent. Put it in a scroll view if it can overflow. */
export function EmptyState({
  glyph,
  title,
  message,
  children,
}: EmptyStateProps): JSX.Element {
  const styles = useStyles();
  const colors = useColors();
  const {height, fontScale} = useWindowDimensions();
  const badge = (
    <View style={styles.badge}>
      {glyph ? (
        <Icon glyph={glyph} size={26} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.textPrimary} />
      )}
    </View>
  );
  return (
    <View style={styles.container}>
      {height / fontScale < MIN_HEIGHT_FOR_RINGS ? (
        badge
      ) : (
        <View style={styles.ring}>
          <View style={styles.ring}>{badge}</View>
        </View>
      )}
      <Typography role="heading" size="large" isBold style={styles.title}>
        {title}
      </Typography>
      {message !== undefined && (
        <Typography size="small" color="textSecondary" style={styles.message}>
          {message}
        </Typography>
      )}
      {children ? <View style={styles.action}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
  },
  ring: {
    padding: 17,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: METRICS.pillRadius,
  },
  badge: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: METRICS.pillRadius,
    backgroundColor: colors.controlBackground,
  },
  title: {marginTop: 16, textAlign: 'center'},
  message: {marginTop: 6, maxWidth: 290, textAlign: 'center'},
  action: {marginTop: 16},
}));
