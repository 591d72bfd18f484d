import {useState, type JSX, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {useIsVisible} from '../../hooks/useVisibleStore';
import {MOTION_DURATION_MS} from '../../styles/theme';

interface Props {
  /** The number of items so far. Each increment slides left by `stepWidth`. */
  itemCount: number;
  stepWidth: number;
  /** Aligned to the right edge, with the newest item last. */
  children: ReactNode;
}

/**
 * Content moves right by one step in the commit that draws a new item, and its
 * parent then eases left by the same step, so no frame shows a jump.
 */
function Slide({itemCount, stepWidth, children}: Props): JSX.Element {
  const isMotionReduced = useReducedMotion();
  const [initialCount] = useState(itemCount);
  const offset = (itemCount - initialCount) * stepWidth;
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        !isMotionReduced && animations.slide,
        {transform: [{translateX: -offset}]},
      ]}>
      <View style={[styles.content, {transform: [{translateX: offset}]}]}>
        {children}
      </View>
    </Animated.View>
  );
}

/** Slides its children left on the UI thread. The parent must clip it. */
export function SlidingLayer(props: Props): JSX.Element {
  // Remounting skips the slide over items that arrived while it was hidden.
  const key = `${String(useIsVisible())}-${props.stepWidth}`;
  return <Slide key={key} {...props} />;
}

const animations = css.create({
  slide: {
    transitionProperty: 'transform',
    transitionDuration: MOTION_DURATION_MS,
    transitionTimingFunction: 'ease-out',
  },
});

const styles = StyleSheet.create({
  content: {position: 'absolute', top: 0, right: 0, bottom: 0},
});
