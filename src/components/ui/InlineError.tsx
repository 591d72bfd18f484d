import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Icon} from './Icon';
import {Typography} from './Typography';

export function InlineError({message}: {message: string}): JSX.Element {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon glyph={CircleAlert} size={15} color="criticalText" />
      <Typography size="small" color="criticalText" style={styles.message}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  message: {flexShrink: 1},
});
