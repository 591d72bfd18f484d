import {useState, type JSX} from 'react';
import {useStore} from 'zustand';
import {useAppStores, useSetting} from '../../../hooks/useAppStores';
import {formatCount, formatQuantity} from '../../../utils/format';
import {ConfirmDialog} from '../../ui/ConfirmDialog';
import {NumericRow} from './NumericRow';
import {SettingsGroup} from './SettingsGroup';
import {useUpdateSettings} from './useUpdateSettings';

function describeDeletion(limit: number, sessionCount: number | null) {
  const effect = `A limit of ${formatCount(limit)} keeps the newest and deletes the rest. This can't be undone.`;
  return sessionCount === null
    ? {title: 'Delete older sessions?', message: effect}
    : {
        title: `Delete ${formatQuantity(sessionCount - limit, 'session', 'sessions')}?`,
        message: `You have ${formatCount(sessionCount)} saved sessions. ${effect}`,
      };
}

/** Asks before applying a limit that deletes sessions. */
export function HistoryLimitGroup(): JSX.Element {
  const {historyStore, storageStatusStore} = useAppStores();
  const updateSettings = useUpdateSettings();
  const historyLimit = useSetting('historyLimit');
  const sessionCount = useStore(historyStore, state => state.sessionCount);
  // After a failed read, sessionCount can omit stored sessions.
  const isCountUnknown = useStore(
    storageStatusStore,
    state => state.hasReadFailure,
  );
  const [proposedLimit, setProposedLimit] = useState<number | null>(null);

  function applyLimit(limit: number) {
    setProposedLimit(null);
    updateSettings({historyLimit: limit});
  }

  function requestLimit(limit: number) {
    if (limit < (isCountUnknown ? historyLimit : sessionCount)) {
      setProposedLimit(limit);
    } else {
      applyLimit(limit);
    }
  }

  return (
    <>
      <SettingsGroup title="History">
        <NumericRow
          settingKey="historyLimit"
          value={proposedLimit ?? historyLimit}
          onChange={requestLimit}
        />
      </SettingsGroup>
      {proposedLimit !== null && (
        <ConfirmDialog
          {...describeDeletion(
            proposedLimit,
            isCountUnknown ? null : sessionCount,
          )}
          confirmLabel="Delete"
          onConfirm={() => applyLimit(proposedLimit)}
          onCancel={() => setProposedLimit(null)}
        />
      )}
    </>
  );
}
