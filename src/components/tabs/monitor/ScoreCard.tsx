import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_SCORED_PROBES} from '../../../domain/score';
import {
  getCompletedCount,
  isSessionActive,
  isSessionResolving,
} from '../../../domain/session';
import {getSummary} from '../../../domain/summary';
import {useLayoutClass} from '../../../hooks/useLayoutClass';
import {useLiveSession} from '../../../hooks/useVisibleStore';
import type {LiveSession} from '../../../stores/session/LiveSession';
import {TEXT_SIZES} from '../../../styles/theme';
import {ScoreRing} from '../../charts/ScoreRing';
import {Card} from '../../ui/Card';
import {Typography} from '../../ui/Typography';

function describeQuality({quality, session}: LiveSession): string {
  if (quality) {
    return getSummary(quality);
  }
  if (!isSessionActive(session)) {
    return 'Too few pings for a score.';
  }
  return isSessionResolving(session)
    ? 'Looking up the address…'
    : `Measuring — ${getCompletedCount(session.stats)} of ${MIN_SCORED_PROBES} pings`;
}

function LiveScoreRing(): JSX.Element {
  const score = useLiveSession(({session}) => session.finalScore);
  return <ScoreRing score={score} size="large" />;
}

function Summary(): JSX.Element {
  const {widthClass, denseFontScale} = useLayoutClass();
  const summary = useLiveSession(describeQuality);
  const hasScore = useLiveSession(({quality}) => quality !== null);
  // Room for the longest sentence, so that the cards below do not move.
  const lineCount = widthClass === 'regular' ? 1 : 2;
  const minHeight = lineCount * TEXT_SIZES.body.lineHeight * denseFontScale;
  return (
    <View style={[styles.summary, {minHeight}]}>
      <Typography
        testID="quality-summary"
        color={hasScore ? 'textPrimary' : 'textSecondary'}
        isBold
        style={styles.summaryText}>
        {summary}
      </Typography>
    </View>
  );
}

export function ScoreCard(): JSX.Element {
  return (
    <Card style={styles.card}>
      <LiveScoreRing />
      <Summary />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 10, paddingTop: 16},
  summary: {alignSelf: 'stretch', justifyContent: 'center'},
  summaryText: {textAlign: 'center'},
});
