import type {JSX} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {useColors} from '../../hooks/useTheme';
import {MOTION_DURATION_MS} from '../../styles/theme';

/** Fades in the row beneath it on mount, so recycled rows need no animation. */
export function FadeInCover(): JSX.Element | null {
  const backgroundColor = useColors().surface;
  return useReducedMotion() ? null : (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.cover, {backgroundColor}]}
    />
  );
}

const styles = css.create({
  cover: {
    opacity: 0,
    pointerEvents: 'none',
    animationName: css.keyframes({from: {opacity: 0.8}, to: {opacity: 0}}),
    animationDuration: MOTION_DURATION_MS,
  },
});
