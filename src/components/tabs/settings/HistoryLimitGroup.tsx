import {useState, type JSX} from 'react';
import {useStore} from 'zustand';
import {useAppStores, useSetting} from '../../../hooks/useAppStores';
import {formatCount, formatQuantity} from '../../../utils/format';
import {ConfirmDialog} from '../../ui/ConfirmDialog';
import {NumericRow} from './NumericRow';
import {SettingsGroup} from './SettingsGroup';
import {useUpdateSettings} from './useUpdateSettings';

/** Asks before applying a limit that deletes sessions. */
export function HistoryLimitGroup(): JSX.Element {
  const {historyStore} = useAppStores();
  const updateSettings = useUpdateSettings();
  const historyLimit = useSetting('historyLimit');
  const sessionCount = useStore(historyStore, state => state.sessionCount);
  const [proposedLimit, setProposedLimit] = useState<number | null>(null);

  function applyLimit(limit: number) {
    setProposedLimit(null);
    updateSettings({historyLimit: limit});
  }

  function requestLimit(limit: number) {
    if (limit < sessionCount) {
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
          title={`Delete ${formatQuantity(sessionCount - proposedLimit, 'session', 'sessions')}?`}
          message={`You have ${formatCount(sessionCount)} saved sessions. A limit of ${formatCount(proposedLimit)} keeps the newest and deletes the rest. This can't be undone.`}
          confirmLabel="Delete"
          onConfirm={() => applyLimit(proposedLimit)}
          onCancel={() => setProposedLimit(null)}
        />
      )}
    </>
  );
}
