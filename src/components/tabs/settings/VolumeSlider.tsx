import Slider from '@react-native-community/slider';
import Volume from 'lucide-react-native/icons/volume';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {JSX} from 'react';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {useAppStores, useSetting} from '../../../hooks/useAppStores';
import {useColors} from '../../../hooks/useTheme';
import {METRICS} from '../../../styles/theme';
import {clamp} from '../../../utils/clamp';
import {Icon} from '../../ui/Icon';
import {useUpdateSettings} from './useUpdateSettings';

const STEP_PCT = 5;
const SCREEN_READER_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export function VolumeSlider(): JSX.Element {
  const colors = useColors();
  const {sonar} = useAppStores();
  const updateSettings = useUpdateSettings();
  const volumePct = Math.round(useSetting('volume') * 100);
  const setVolumePct = (value: number) => updateSettings({volume: value / 100});

  function commitVolumePct(value: number) {
    setVolumePct(value);
    sonar.playSample();
  }

  function handleAction({nativeEvent}: AccessibilityActionEvent) {
    const change =
      nativeEvent.actionName === 'increment' ? STEP_PCT : -STEP_PCT;
    commitVolumePct(clamp(volumePct + change, 0, 100));
  }

  // The row is the screen reader's control, because iOS drops the slider's label.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Volume"
      aria-valuetext={`${volumePct}%`}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={handleAction}
      style={styles.row}>
      <Icon glyph={Volume} size={18} color="textSecondary" />
      <Slider
        testID="volume-slider"
        importantForAccessibility="no"
        value={volumePct}
        maximumValue={100}
        step={STEP_PCT}
        tapToSeek
        onValueChange={setVolumePct}
        onSlidingComplete={commitVolumePct}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Icon glyph={Volume2} size={18} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  slider: {flex: 1, height: METRICS.touchTarget},
});
