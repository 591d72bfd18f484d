import CircleStop from 'lucide-react-native/icons/circle-stop';
import Gauge from 'lucide-react-native/icons/gauge';
import type {JSX} from 'react';
import {useAppStores} from '../../../hooks/useAppStores';
import {useSessionPhase} from '../../../hooks/useSessionPhase';
import {useIsOnline, useLiveSession} from '../../../hooks/useVisibleStore';
import {FailureState} from '../../session/FailureState';
import {SessionBanners} from '../../session/SessionBanners';
import {SonarStrip} from '../../session/SonarStrip';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {PlaceholderPage} from '../../ui/PlaceholderPage';
import {ScrollPage} from '../../ui/ScrollPage';
import {ScoreCard} from './ScoreCard';
import {SignalCard} from './SignalCard';
import {SubScoreCard} from './SubScoreCard';

function StoppedBanner({host}: {host: string}): JSX.Element | false {
  const {sessionController} = useAppStores();
  const isEnded = useSessionPhase() === 'ended';
  const isOnline = useIsOnline();
  return (
    isEnded &&
    isOnline && (
      <Banner
        glyph={CircleStop}
        tone="neutral"
        title="Final result"
        action={{
          label: 'Ping again',
          onPress: () => sessionController.start(host),
        }}
      />
    )
  );
}

interface Props {
  onChooseTarget: () => void;
}

export function MonitorBody({onChooseTarget}: Props): JSX.Element {
  const host = useLiveSession(({session}) => session.host);
  const errorCode = useLiveSession(({session}) => session.errorCode);
  if (host === null || errorCode !== null) {
    return (
      <PlaceholderPage header={<SessionBanners />}>
        {host !== null && errorCode !== null ? (
          <FailureState host={host} errorCode={errorCode} />
        ) : (
          <EmptyState
            glyph={Gauge}
            title="Start a ping to see quality."
            message="Your score appears after five pings.">
            <Button label="Choose a target" onPress={onChooseTarget} />
          </EmptyState>
        )}
      </PlaceholderPage>
    );
  }
  return (
    <ScrollPage>
      <SessionBanners />
      <StoppedBanner host={host} />
      <ScoreCard />
      <SubScoreCard />
      <SignalCard />
      <SonarStrip />
    </ScrollPage>
  );
}
