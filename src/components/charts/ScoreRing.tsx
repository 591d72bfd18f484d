import {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {getGrade, getGradeBand} from '../../domain/score';
import {useLayoutClass} from '../../hooks/useLayoutClass';
import {useColors} from '../../hooks/useTheme';
import {MOTION_DURATION_MS} from '../../styles/theme';
import {NO_VALUE} from '../../utils/format';
import {Typography} from '../ui/Typography';

const SIZES = {
  large: {
    diameter: 148,
    strokeWidth: 10,
    scoreSize: 'display',
    gradeSize: 'body',
  },
  small: {diameter: 80, strokeWidth: 7, scoreSize: 'title', gradeSize: 'small'},
} as const;

/** Easing draws the SVG on every frame, which a small step does not justify. */
const MIN_EASED_CHANGE = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  /** From 0 to 100, or null while there is none. */
  score: number | null;
  size: keyof typeof SIZES;
}

/** The score and its grade. `withTiming` skips the easing under Reduce Motion. */
export const ScoreRing = memo(function ScoreRing({score, size}: Props) {
  const colors = useColors();
  const {strokeWidth, scoreSize, gradeSize} = SIZES[size];
  const diameter = SIZES[size].diameter * useLayoutClass().denseFontScale;
  const center = diameter / 2;
  const circle = {cx: center, cy: center, r: center - strokeWidth / 2};
  const circumference = 2 * Math.PI * circle.r;
  const grade = score === null ? null : getGrade(score);
  const band = grade && getGradeBand(grade);

  const arcScore = useSharedValue(score ?? 0);
  useEffect(() => {
    const target = score ?? 0;
    const isEased = Math.abs(target - arcScore.get()) >= MIN_EASED_CHANGE;
    arcScore.set(
      isEased ? withTiming(target, {duration: MOTION_DURATION_MS}) : target,
    );
  }, [arcScore, score]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - arcScore.get() / 100),
  }));

  return (
    <View
      accessible
      aria-label={
        grade ? `Score ${String(score)} of 100, grade ${grade}` : 'No score'
      }
      style={[styles.ring, {width: diameter, height: diameter}]}>
      <View style={styles.arcs}>
        <Svg width={diameter} height={diameter} fill="none">
          <Circle
            {...circle}
            stroke={score === 0 ? colors.criticalFill : colors.separator}
            strokeOpacity={score === 0 ? 0.35 : 1}
            strokeWidth={strokeWidth}
          />
          <AnimatedCircle
            {...circle}
            animatedProps={arcProps}
            stroke={band ? colors[`${band}Fill`] : colors.separator}
            strokeWidth={strokeWidth}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Typography
        testID="quality-score"
        size={scoreSize}
        color={grade ? 'textPrimary' : 'textSecondary'}
        isMono
        isBold>
        {score ?? NO_VALUE}
      </Typography>
      {band && (
        <Typography
          testID="quality-grade"
          size={gradeSize}
          color={`${band}Text`}
          isBold
          isDense
          style={styles.grade}>
          {size === 'large' ? `Grade ${grade}` : grade}
        </Typography>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  // A circle's stroke starts at three o'clock.
  arcs: {position: 'absolute', inset: 0, transform: [{rotate: '-90deg'}]},
  grade: {marginTop: -3},
});
