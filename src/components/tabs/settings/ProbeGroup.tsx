import type {JSX} from 'react';
import type {ProbeSettings} from '../../../domain/settings';
import {useSetting} from '../../../hooks/useAppStores';
import {NumericRow} from './NumericRow';
import {SettingsGroup} from './SettingsGroup';
import {useUpdateSettings} from './useUpdateSettings';

function ProbeRow({
  settingKey,
}: {
  settingKey: keyof ProbeSettings;
}): JSX.Element {
  const updateSettings = useUpdateSettings();
  return (
    <NumericRow
      settingKey={settingKey}
      value={useSetting(settingKey)}
      onChange={value => updateSettings({[settingKey]: value})}
    />
  );
}

export function ProbeGroup(): JSX.Element {
  return (
    <SettingsGroup title="Pings · changes apply to the next session">
      <ProbeRow settingKey="intervalMs" />
      <ProbeRow settingKey="packetBytes" />
      <ProbeRow settingKey="timeoutMs" />
    </SettingsGroup>
  );
}
