import {useState, type JSX} from 'react';
import {useAppStores} from '../../../hooks/useAppStores';
import {useActiveHost} from '../../../hooks/useVisibleStore';
import {formatQuantity} from '../../../utils/format';
import {ConfirmDialog} from '../../ui/ConfirmDialog';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {useHistory} from './useHistory';

export function ClearAllButton(): JSX.Element | null {
  const {historyStore} = useAppStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const isReady = useHistory(state => state.status === 'ready');
  const hasActiveSession = useActiveHost() !== null;
  const deletableCount =
    useHistory(state => state.sessionCount) - (hasActiveSession ? 1 : 0);
  if (!isReady || deletableCount <= 0) {
    return null;
  }

  const keptData = hasActiveSession
    ? 'The current session and your favourites'
    : 'Your favourites';
  return (
    <>
      <Touchable onPress={() => setIsConfirming(true)}>
        <Typography color="textSecondary" isBold isDense>
          Clear all
        </Typography>
      </Touchable>
      {isConfirming && (
        <ConfirmDialog
          title="Clear all history?"
          message={`${formatQuantity(deletableCount, 'session', 'sessions')} will be deleted. This can't be undone. ${keptData} are kept.`}
          confirmLabel="Clear all"
          onConfirm={() => {
            setIsConfirming(false);
            historyStore.getState().clearSessions();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
