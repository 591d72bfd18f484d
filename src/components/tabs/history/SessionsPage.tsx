import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import History from 'lucide-react-native/icons/history';
import {useEffect, type JSX} from 'react';
import {useAppStores} from '../../../hooks/useAppStores';
import {formatQuantity} from '../../../utils/format';
import {StorageBanner} from '../../session/StorageBanner';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {EmptyState} from '../../ui/EmptyState';
import {PlaceholderPage} from '../../ui/PlaceholderPage';
import {LoadingPage} from '../../ui/LoadingPage';
import {SessionList} from './SessionList';
import {useHistory} from './useHistory';

const READ_FAILURE_TITLE = "Couldn't read your history";

function HistoryBanners(): JSX.Element {
  const {retry} = useAppStores().storageStatusStore.getState();
  const hasFailed = useHistory(state => state.status === 'failed');
  const unreadableCount = useHistory(state => state.unreadableCount);
  if (hasFailed) {
    return (
      <Banner
        glyph={HardDrive}
        title={READ_FAILURE_TITLE}
        detail="Earlier sessions are still on your phone."
        action={{label: 'Retry', onPress: retry}}
      />
    );
  }
  return (
    <>
      <StorageBanner />
      {unreadableCount > 0 && (
        <Banner
          glyph={FileX}
          tone="neutral"
          title={`${formatQuantity(unreadableCount, 'session', 'sessions')} couldn't be read`}
          detail="Damaged sessions stay hidden. Clear all removes them along with the rest."
        />
      )}
    </>
  );
}

interface Props {
  onSelect: (sessionId: string) => void;
  onShowPing: () => void;
}

export function SessionsPage({onSelect, onShowPing}: Props): JSX.Element {
  const {historyStore, storageStatusStore} = useAppStores();
  const status = useHistory(state => state.status);
  const sessions = useHistory(state => state.sessions);

  useEffect(() => {
    void historyStore.getState().loadSessions();
  }, [historyStore]);

  if (sessions.length > 0) {
    return (
      <SessionList
        sessions={sessions}
        banners={<HistoryBanners />}
        onSelect={onSelect}
      />
    );
  }
  if (status === 'idle' || status === 'loading') {
    return <LoadingPage title="Loading sessions" />;
  }
  if (status === 'failed') {
    return (
      <PlaceholderPage>
        <EmptyState
          glyph={HardDrive}
          title={READ_FAILURE_TITLE}
          message="Your sessions are still on your phone. If trying again doesn't help, restart Pingtone.">
          <Button
            label="Try again"
            onPress={storageStatusStore.getState().retry}
          />
        </EmptyState>
      </PlaceholderPage>
    );
  }
  return (
    <PlaceholderPage header={<HistoryBanners />}>
      <EmptyState
        glyph={History}
        title="No sessions yet"
        message="Every ping you run is saved here, with its chart and statistics.">
        <Button label="Ping a host" onPress={onShowPing} />
      </EmptyState>
    </PlaceholderPage>
  );
}
