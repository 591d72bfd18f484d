import CircleSlash from 'lucide-react-native/icons/circle-slash';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  getCompletedCount,
  isSessionActive,
  type Session,
} from '../../domain/session';
import type {SessionRecord} from '../../hooks/useSessionRecord';
import {METRICS} from '../../styles/theme';
import {FAILURES} from '../session/failures';
import {OfflineBanner} from '../session/OfflineBanner';
import {ReplyStream} from '../stream/ReplyStream';
import {Banner} from '../ui/Banner';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import {LoadingPage} from '../ui/LoadingPage';
import {PlaceholderPage} from '../ui/PlaceholderPage';
import {DetailStats} from './DetailStats';
import {LatencyChart} from './LatencyChart';
import {describeRetention} from './sessionText';
import {SummaryCard} from './SummaryCard';

type Props = SessionRecord & {session: Session};

/** Says why there is no chart and no table. */
function MissingReplies({session, retry}: Props): JSX.Element {
  if (getCompletedCount(session.stats) === 0) {
    if (session.errorCode !== null) {
      const {glyph, title, message} = FAILURES[session.errorCode];
      return <EmptyState glyph={glyph} title={title} message={message} />;
    }
    return (
      <EmptyState
        glyph={CircleSlash}
        title={isSessionActive(session) ? 'No replies yet' : 'No replies'}
        message={
          isSessionActive(session)
            ? 'They appear here as pings complete.'
            : 'This session ended before its first ping completed.'
        }
      />
    );
  }
  return (
    <EmptyState
      glyph={HardDrive}
      title="Couldn't read the replies"
      message="The statistics above are still correct.">
      <Button label="Try again" variant="secondary" onPress={retry} />
    </EmptyState>
  );
}

export function DetailBody(props: Props): JSX.Element {
  const {session, content} = props;
  if (content === 'loading') {
    return <LoadingPage title="Loading replies" />;
  }
  const completedCount = getCompletedCount(session.stats);
  const loaded = content === 'failed' ? null : content;
  const failure = session.errorCode && FAILURES[session.errorCode];
  const overview = (
    <>
      <OfflineBanner />
      {failure && <Banner glyph={failure.glyph} title={failure.summary} />}
      <SummaryCard session={session} />
      {completedCount > 0 && (
        <DetailStats session={session} replies={loaded?.replies ?? null} />
      )}
    </>
  );

  if (!loaded?.replies.length) {
    return (
      <PlaceholderPage header={overview}>
        <MissingReplies {...props} />
      </PlaceholderPage>
    );
  }
  return (
    <View style={styles.page}>
      <ReplyStream
        source={loaded.rows}
        completedCount={completedCount}
        header={
          <>
            {overview}
            <LatencyChart
              timeline={loaded.timeline}
              replies={loaded.replies}
              intervalMs={session.intervalMs}
              subtitle={describeRetention(session)}
            />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    paddingHorizontal: METRICS.pageMargin,
    paddingVertical: METRICS.cardGap,
  },
});
