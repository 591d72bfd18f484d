import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {Typography} from '../../ui/Typography';

interface Props {
  label: string;
  hint: string;
}

export function SettingLabel({label, hint}: Props): JSX.Element {
  return (
    <View style={styles.label}>
      <Typography>{label}</Typography>
      <Typography size="caption" color="textSecondary">
        {hint}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flexGrow: 1, flexShrink: 1, paddingVertical: 4},
});
