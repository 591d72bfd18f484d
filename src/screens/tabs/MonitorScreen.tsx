import {useState, type JSX} from 'react';
import {HostSheet} from '../../components/tabs/monitor/HostSheet';
import {MonitorBody} from '../../components/tabs/monitor/MonitorBody';
import {MonitorHeader} from '../../components/tabs/monitor/MonitorHeader';
import {BottomSheet} from '../../components/ui/BottomSheet';
import {Screen} from '../../components/ui/Screen';

export function MonitorScreen(): JSX.Element {
  const [sheetTitle, setSheetTitle] = useState<string | null>(null);
  return (
    <Screen
      header={
        <MonitorHeader onChangeTarget={() => setSheetTitle('Change target')} />
      }>
      <MonitorBody onChooseTarget={() => setSheetTitle('Choose a target')} />
      {sheetTitle !== null && (
        <BottomSheet title={sheetTitle} onClosed={() => setSheetTitle(null)}>
          {close => <HostSheet onStarted={close} />}
        </BottomSheet>
      )}
    </Screen>
  );
}
