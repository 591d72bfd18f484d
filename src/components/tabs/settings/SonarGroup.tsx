import Slider from '@react-native-community/slider';
import Volume from 'lucide-react-native/icons/volume';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {JSX} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {useStore} from 'zustand';
import type {Voice} from '../../../domain/settings';
import {useAppStores, useSetting} from '../../../hooks/useAppStores';
import {useColors} from '../../../hooks/useTheme';
import {METRICS} from '../../../styles/theme';
import {Icon} from '../../ui/Icon';
import {SegmentedControl, type Segment} from '../../ui/SegmentedControl';
import {Touchable} from '../../ui/Touchable';
import {SettingLabel} from './SettingLabel';
import {SettingsGroup} from './SettingsGroup';
import {useUpdateSettings} from './useUpdateSettings';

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

function VolumeSlider(): JSX.Element {
  const colors = useColors();
  const {sonar} = useAppStores();
  const updateSettings = useUpdateSettings();
  const volumePct = Math.round(useSetting('volume') * 100);
  const setVolumePct = (value: number) => updateSettings({volume: value / 100});
  return (
    <View style={styles.row}>
      <Icon glyph={Volume} size={18} color="textSecondary" />
      <Slider
        testID="volume-slider"
        accessibilityLabel="Volume"
        value={volumePct}
        maximumValue={100}
        step={5}
        tapToSeek
        onValueChange={setVolumePct}
        onSlidingComplete={value => {
          setVolumePct(value);
          sonar.playSample();
        }}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Icon glyph={Volume2} size={18} color="textSecondary" />
    </View>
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
  slider: {flex: 1, height: METRICS.touchTarget},
});
