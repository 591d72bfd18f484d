import type {JSX} from 'react';
import {View} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {createThemedStyles} from '../../hooks/useTheme';
import {useIsVisible} from '../../hooks/useVisibleStore';

export function LiveDot(): JSX.Element {
  const styles = useStyles();
  const isVisible = useIsVisible();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.container}>
      <Animated.View
        style={[styles.halo, isVisible && !isMotionReduced && animations.pulse]}
      />
      <View style={styles.dot} />
    </View>
  );
}

const animations = css.create({
  pulse: {
    animationName: {
      from: {opacity: 0.5, transform: [{scale: 0.5}]},
      to: {opacity: 0, transform: [{scale: 1.25}]},
    },
    animationDuration: 1600,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-out',
  },
});

const useStyles = createThemedStyles(colors => ({
  container: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    position: 'absolute',
    width: 16,
    height: 16,
    borderRadius: 8,
    opacity: 0.2,
    backgroundColor: colors.lowFill,
  },
  dot: {width: 8, height: 8, borderRadius: 4, backgroundColor: colors.lowFill},
}));
