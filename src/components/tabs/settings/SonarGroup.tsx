import type {JSX} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {useStore} from 'zustand';
import type {Voice} from '../../../domain/settings';
import {useAppStores, useSetting} from '../../../hooks/useAppStores';
import {useColors} from '../../../hooks/useTheme';
import {SegmentedControl, type Segment} from '../../ui/SegmentedControl';
import {Touchable} from '../../ui/Touchable';
import {SettingLabel} from './SettingLabel';
import {SettingsGroup} from './SettingsGroup';
import {useUpdateSettings} from './useUpdateSettings';
import {VolumeSlider} from './VolumeSlider';

const VOICE_SEGMENTS: Segment<Voice>[] = [
  {value: 'sine', label: 'Sine'},
  {value: 'triangle', label: 'Triangle'},
  {value: 'square', label: 'Square'},
  {value: 'pluck', label: 'Pluck'},
];

const SWITCH_LABEL = 'Play a tone for each reply';

function getSonarHint(sonarOn: boolean, isSystemMuted: boolean): string {
  if (!sonarOn) {
    return 'Off, so pings make no sound';
  }
  return isSystemMuted
    ? 'Muted while your phone is on silent'
    : 'Faster replies sound higher';
}

function SonarSwitch(): JSX.Element {
  const colors = useColors();
  const {deviceStore} = useAppStores();
  const updateSettings = useUpdateSettings();
  const sonarOn = useSetting('sonarOn');
  const isSystemMuted = useStore(deviceStore, state => state.isSystemMuted);
  const hint = getSonarHint(sonarOn, isSystemMuted);
  // The whole row is the control, because a switch is smaller than a touch target.
  return (
    <Touchable
      role="switch"
      aria-checked={sonarOn}
      aria-label={SWITCH_LABEL}
      accessibilityHint={hint}
      onPress={() => updateSettings({sonarOn: !sonarOn})}
      style={styles.row}>
      <SettingLabel label={SWITCH_LABEL} hint={hint} />
      <View aria-hidden style={styles.switch}>
        <Switch
          value={sonarOn}
          trackColor={{false: colors.outline, true: colors.lowFill}}
          thumbColor={colors.switchThumb}
        />
      </View>
    </Touchable>
  );
}

function VoicePicker(): JSX.Element {
  const {sonar} = useAppStores();
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label="Voice"
      segments={VOICE_SEGMENTS}
      value={useSetting('voice')}
      onChange={voice => {
        updateSettings({voice});
        sonar.playSample();
      }}
    />
  );
}

export function SonarGroup(): JSX.Element {
  return (
    <SettingsGroup title="Sonar">
      <SonarSwitch />
      <VoicePicker />
      <VolumeSlider />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  switch: {pointerEvents: 'none'},
});
