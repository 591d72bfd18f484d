import type {JSX, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';
import {Typography} from './Typography';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
}

/** A header below the status bar and a body, both limited in width on tablets. */
export function Screen({header, children}: ScreenProps): JSX.Element {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const sideInsets = {paddingLeft: left, paddingRight: right};
  return (
    <View style={styles.screen}>
      <View style={[styles.header, sideInsets, {paddingTop: top}]}>
        <View style={[styles.column, styles.headerContent]}>{header}</View>
      </View>
      <View style={[styles.fill, sideInsets]}>
        <View style={[styles.column, styles.fill]}>{children}</View>
      </View>
    </View>
  );
}

interface TitleRowProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TitleRow({
  title,
  leading,
  trailing,
}: TitleRowProps): JSX.Element {
  const styles = useStyles();
  return (
    <View style={styles.titleRow}>
      {leading}
      <Typography
        role="heading"
        size="title"
        isBold
        isDense
        numberOfLines={1}
        style={styles.fill}>
        {title}
      </Typography>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {
    backgroundColor: colors.navigationBackground,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  column: {
    width: '100%',
    maxWidth: METRICS.maxContentWidth,
    alignSelf: 'center',
  },
  headerContent: {paddingHorizontal: METRICS.pageMargin, paddingVertical: 4},
  fill: {flex: 1},
  titleRow: {
    minHeight: METRICS.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
  },
}));
