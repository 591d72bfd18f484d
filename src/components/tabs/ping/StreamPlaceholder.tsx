import Pause from 'lucide-react-native/icons/pause';
import Radio from 'lucide-react-native/icons/radio';
import Square from 'lucide-react-native/icons/square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {JSX} from 'react';
import {ROUTER_HOST} from '../../../domain/host';
import {useSessionPhase} from '../../../hooks/useSessionPhase';
import {useIsOnline, useLiveSession} from '../../../hooks/useVisibleStore';
import {FailureState} from '../../session/FailureState';
import {EmptyState} from '../../ui/EmptyState';

/** What the replies card shows before its first row. */
export function StreamPlaceholder(): JSX.Element {
  const phase = useSessionPhase();
  const isOnline = useIsOnline();
  const host = useLiveSession(({session}) => session.host);
  const errorCode = useLiveSession(({session}) => session.errorCode);

  if (host !== null && errorCode !== null) {
    return <FailureState host={host} errorCode={errorCode} />;
  }
  switch (phase) {
    case 'resolving':
      return (
        <EmptyState
          title={
            host === ROUTER_HOST ? 'Finding your router' : 'Looking up the host'
          }
          message="Pings start as soon as it has an address."
        />
      );
    case 'running':
      return (
        <EmptyState
          title="Waiting for the first reply"
          message="The first ping is on its way."
        />
      );
    case 'paused':
      return (
        <EmptyState
          glyph={Pause}
          title="Paused"
          message="Resume to send more pings."
        />
      );
    case 'ended':
      return (
        <EmptyState
          glyph={Square}
          title="Stopped before any reply"
          message="Tap Start to try again."
        />
      );
    default:
      return isOnline ? (
        <EmptyState
          glyph={Radio}
          title="Ready when you are"
          message="Enter a host or pick one above. Replies appear here, newest first."
        />
      ) : (
        <EmptyState
          glyph={WifiOff}
          title="You're offline"
          message="Join Wi-Fi or turn on mobile data to start a ping."
        />
      );
  }
}
