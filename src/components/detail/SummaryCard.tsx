import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Session} from '../../domain/session';
import {useAppStores} from '../../hooks/useAppStores';
import {useLayoutClass} from '../../hooks/useLayoutClass';
import {ScoreRing} from '../charts/ScoreRing';
import {Card} from '../ui/Card';
import {Typography} from '../ui/Typography';
import {
  describePeriod,
  describeScoreBasis,
  describeSettings,
} from './sessionText';

/** The score, when the session ran, and the settings that it used. */
export function SummaryCard({session}: {session: Session}): JSX.Element {
  const {clock} = useAppStores().services;
  const isStacked = useLayoutClass().widthClass !== 'regular';
  const hasScore = session.state !== 'failed' || session.finalScore !== null;
  const textStyle = isStacked && styles.centered;
  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      {hasScore && <ScoreRing score={session.finalScore} size="small" />}
      <View style={styles.text}>
        <Typography isBold style={textStyle}>
          {describePeriod(session, clock.getWallTimeMs())}
        </Typography>
        <Typography size="small" color="textSecondary" style={textStyle}>
          {describeSettings(session)}
        </Typography>
        {hasScore && (
          <Typography size="small" color="textSecondary" style={textStyle}>
            {describeScoreBasis(session)}
          </Typography>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', columnGap: 16, rowGap: 10},
  row: {flexDirection: 'row'},
  text: {flexShrink: 1, gap: 2},
  centered: {textAlign: 'center'},
});
