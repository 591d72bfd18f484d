import {memo} from 'react';
import {View} from 'react-native';
import {formatAxisLabel} from '../../domain/plot';
import {useLayoutClass} from '../../hooks/useLayoutClass';
import {createThemedStyles} from '../../hooks/useTheme';
import {TEXT_SIZES} from '../../styles/theme';
import {Typography} from '../ui/Typography';
import {PLOT_INSET} from './plotGeometry';

const LABEL_WIDTH = 30;

/** The width of the labels, which is the left margin of a plot. */
export function useAxisWidth(): number {
  return Math.round(LABEL_WIDTH * useLayoutClass().denseFontScale);
}

/** Labels and grid lines that fill the parent, behind a plot of its height. */
export const RttAxis = memo(function RttAxis({maxMs}: {maxMs: number}) {
  const styles = useStyles();
  const width = useAxisWidth();
  const height =
    TEXT_SIZES.caption.lineHeight * useLayoutClass().denseFontScale;
  const overhang = PLOT_INSET - height / 2;
  return (
    <View aria-hidden style={[styles.axis, {top: overhang, bottom: overhang}]}>
      {[1, 0.5, 0].map(ratio => (
        <View key={ratio} style={[styles.tick, {height}]}>
          <Typography
            size="caption"
            color="textSecondary"
            isMono
            style={{width}}>
            {formatAxisLabel(maxMs * ratio)}
          </Typography>
          <View style={styles.gridLine} />
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  axis: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'space-between',
  },
  tick: {flexDirection: 'row', alignItems: 'center'},
  gridLine: {flex: 1, height: 1, backgroundColor: colors.separator},
}));
