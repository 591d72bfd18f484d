import {memo, type JSX} from 'react';
import {View} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {formatRtt} from '../../../domain/latency';
import {
  getGrade,
  getGradeBand,
  type QualityScore,
  type SubScores,
} from '../../../domain/score';
import {useLayoutClass} from '../../../hooks/useLayoutClass';
import {createThemedStyles, useColors} from '../../../hooks/useTheme';
import {useLiveSession} from '../../../hooks/useVisibleStore';
import {MOTION_DURATION_MS} from '../../../styles/theme';
import {formatLossPct, NO_VALUE} from '../../../utils/format';
import {Card} from '../../ui/Card';
import {Typography} from '../../ui/Typography';

interface Factor {
  label: string;
  scoreKey: keyof SubScores;
  formatMeasurement: (quality: QualityScore) => string | null;
}

function formatMs(valueMs: number | null): string | null {
  return valueMs === null ? null : `${formatRtt(valueMs)} ms`;
}

const FACTORS: readonly Factor[] = [
  {
    label: 'Latency',
    scoreKey: 'latencyScore',
    formatMeasurement: ({avgMs}) => formatMs(avgMs),
  },
  {
    label: 'Jitter',
    scoreKey: 'jitterScore',
    formatMeasurement: ({jitterMs}) => formatMs(jitterMs),
  },
  {
    label: 'Loss',
    scoreKey: 'lossScore',
    formatMeasurement: ({lossPct}) => `${formatLossPct(lossPct)} %`,
  },
  {
    label: 'Stability',
    scoreKey: 'stabilityScore',
    formatMeasurement: ({avgMs, stabilityScore}) =>
      avgMs === null ? null : `${Math.round(stabilityScore)} %`,
  },
];

/** Column widths at the default text size. */
const WIDTHS = {label: 56, measurement: 64, score: 25};

/** The fill slides inside its track: unlike a width, that needs no layout. */
const ScoreBar = memo(function ScoreBar({score}: {score: number}) {
  const styles = useStyles();
  const backgroundColor = useColors()[`${getGradeBand(getGrade(score))}Fill`];
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.track}>
      <Animated.View
        style={[
          styles.fill,
          !isMotionReduced && animations.ease,
          {backgroundColor, transform: [{translateX: `${score - 100}%`}]},
        ]}
      />
    </View>
  );
});

function SubScoreRow({
  label,
  scoreKey,
  formatMeasurement,
}: Factor): JSX.Element {
  const styles = useStyles();
  const {denseFontScale, widthClass} = useLayoutClass();
  const score = useLiveSession(
    ({quality}) => quality && Math.round(quality[scoreKey]),
  );
  const measurement = useLiveSession(
    ({quality}) => quality && formatMeasurement(quality),
  );
  const isStacked = widthClass === 'narrow';
  const bar = <ScoreBar score={score ?? 0} />;
  return (
    <View
      accessible
      aria-label={`${label}: ${measurement ?? 'none'}, ${score === null ? 'no score' : `score ${score} of 100`}`}
      style={styles.factor}>
      <View style={styles.row}>
        <Typography
          size="small"
          isDense
          style={
            isStacked ? styles.grow : {width: WIDTHS.label * denseFontScale}
          }>
          {label}
        </Typography>
        <Typography
          size="small"
          color="textSecondary"
          isMono
          style={[styles.number, {width: WIDTHS.measurement * denseFontScale}]}>
          {measurement ?? NO_VALUE}
        </Typography>
        {!isStacked && <View style={styles.inlineBar}>{bar}</View>}
        <Typography
          testID={`sub-score-${label.toLowerCase()}`}
          size="small"
          color={score === null ? 'textSecondary' : 'textPrimary'}
          isMono
          isBold
          style={[styles.number, {width: WIDTHS.score * denseFontScale}]}>
          {score ?? NO_VALUE}
        </Typography>
      </View>
      {isStacked && bar}
    </View>
  );
}

/** The four sub-scores, each with the measurement behind it. */
export function SubScoreCard(): JSX.Element {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {FACTORS.map(factor => (
        <SubScoreRow key={factor.scoreKey} {...factor} />
      ))}
    </Card>
  );
}

const animations = css.create({
  ease: {
    transitionProperty: 'transform',
    transitionDuration: MOTION_DURATION_MS,
    transitionTimingFunction: 'ease-out',
  },
});

const useStyles = createThemedStyles(colors => ({
  card: {gap: 11},
  factor: {gap: 4},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  grow: {flex: 1},
  number: {textAlign: 'right'},
  inlineBar: {flex: 1, marginLeft: 6},
  track: {
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.separator,
  },
  fill: {height: 6, borderRadius: 3},
}));
