import type {JSX, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {EMPTY_STATS} from '../../../domain/totals';
import {useLiveSession} from '../../../hooks/useVisibleStore';
import {METRICS} from '../../../styles/theme';
import {SessionBanners} from '../../session/SessionBanners';
import {SonarStrip} from '../../session/SonarStrip';
import {buildStatCells} from '../../session/statCells';
import {StatsGrid} from '../../session/StatsGrid';
import {ReplyStream} from '../../stream/ReplyStream';
import {PlaceholderPage} from '../../ui/PlaceholderPage';
import {StreamPlaceholder} from './StreamPlaceholder';

function LiveStatsGrid(): JSX.Element {
  const stats = useLiveSession(({session}) => session.stats) ?? EMPTY_STATS;
  return <StatsGrid cells={buildStatCells(stats)} />;
}

function LiveReplyStream({header}: {header: ReactNode}): JSX.Element | null {
  const sessionId = useLiveSession(({session}) => session.id);
  const rows = useLiveSession(live => live.rows);
  return (
    rows && (
      <ReplyStream
        key={sessionId}
        source={rows}
        completedCount={rows.replyCounts.all}
        header={header}
      />
    )
  );
}

/** With `isShort`, the statistics and the strip scroll away with the replies. */
export function PingBody({isShort}: {isShort: boolean}): JSX.Element {
  const hasRows = useLiveSession(({rows}) => rows.getRows('all', 1).length > 0);
  const summary = (
    <>
      <SessionBanners />
      <LiveStatsGrid />
      <SonarStrip />
    </>
  );

  if (!hasRows) {
    return (
      <PlaceholderPage header={isShort ? <SessionBanners /> : summary}>
        <StreamPlaceholder />
      </PlaceholderPage>
    );
  }
  return (
    <View style={styles.page}>
      {!isShort && summary}
      <LiveReplyStream header={isShort && summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    gap: METRICS.cardGap,
    paddingHorizontal: METRICS.pageMargin,
    paddingVertical: METRICS.cardGap,
  },
});
