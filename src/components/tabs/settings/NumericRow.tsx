import {useState, type JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  NUMERIC_SETTINGS,
  type NumericSettingKey,
} from '../../../domain/settingsInput';
import {useLayoutClass} from '../../../hooks/useLayoutClass';
import {FormRow} from '../../ui/FormPage';
import {InlineError} from '../../ui/InlineError';
import {SettingLabel} from './SettingLabel';
import {Stepper} from './Stepper';
import {useNumericField} from './useNumericField';

const FIELDS: Record<NumericSettingKey, {label: string; testID: string}> = {
  intervalMs: {label: 'Interval', testID: 'interval-input'},
  packetBytes: {label: 'Packet size', testID: 'packet-bytes-input'},
  timeoutMs: {label: 'Timeout', testID: 'timeout-input'},
  historyLimit: {label: 'Sessions to keep', testID: 'history-limit-input'},
};

interface Props {
  settingKey: NumericSettingKey;
  value: number;
  /** Receives valid values only. */
  onChange: (value: number) => void;
}

export function NumericRow({settingKey, value, onChange}: Props): JSX.Element {
  const isStacked = useLayoutClass().widthClass === 'narrow';
  const field = useNumericField(settingKey, value, onChange);
  const [isFocused, setIsFocused] = useState(false);
  const {label, testID} = FIELDS[settingKey];
  const {hint, unit} = NUMERIC_SETTINGS[settingKey];
  return (
    <FormRow isActive={isFocused}>
      <View style={isStacked ? styles.stacked : styles.inline}>
        <SettingLabel label={label} hint={hint} />
        <Stepper
          testID={testID}
          label={label}
          unit={unit}
          field={field}
          isFocused={isFocused}
          onFocusChange={setIsFocused}
        />
      </View>
      {field.error !== null && (
        <FormRow isActive style={styles.error}>
          <InlineError message={field.error} />
        </FormRow>
      )}
    </FormRow>
  );
}

const styles = StyleSheet.create({
  inline: {flexDirection: 'row', alignItems: 'center', gap: 8},
  stacked: {gap: 2, paddingBottom: 6},
  error: {paddingTop: 6, paddingBottom: 2},
});
