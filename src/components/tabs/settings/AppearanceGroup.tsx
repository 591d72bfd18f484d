import type {JSX} from 'react';
import type {Appearance} from '../../../domain/settings';
import {useSetting} from '../../../hooks/useAppStores';
import {SegmentedControl, type Segment} from '../../ui/SegmentedControl';
import {SettingsGroup} from './SettingsGroup';
import {useUpdateSettings} from './useUpdateSettings';

const APPEARANCE_SEGMENTS: Segment<Appearance>[] = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export function AppearanceGroup(): JSX.Element {
  const updateSettings = useUpdateSettings();
  return (
    <SettingsGroup title="Appearance">
      <SegmentedControl
        label="Appearance"
        segments={APPEARANCE_SEGMENTS}
        value={useSetting('appearance')}
        onChange={appearance => updateSettings({appearance})}
      />
    </SettingsGroup>
  );
}
