import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import Search from 'lucide-react-native/icons/search';
import Square from 'lucide-react-native/icons/square';
import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {useElapsedMs} from '../../hooks/useElapsedMs';
import {useSessionPhase} from '../../hooks/useSessionPhase';
import {formatElapsed} from '../../utils/format';
import {Icon} from '../ui/Icon';
import {Typography} from '../ui/Typography';
import {LiveDot} from './LiveDot';

const STATUS_BY_PHASE = {
  resolving: {label: 'Looking up', icon: <Icon glyph={Search} size={13} />},
  running: {label: 'Live', icon: <LiveDot />},
  paused: {label: 'Paused', icon: <Icon glyph={Pause} size={12} isFilled />},
  ended: {
    label: 'Stopped',
    icon: <Icon glyph={Square} size={10} color="textSecondary" isFilled />,
  },
  failed: {
    label: 'Failed',
    icon: <Icon glyph={CircleAlert} size={14} color="criticalText" />,
  },
};

function ElapsedTime(): JSX.Element {
  return (
    <Typography size="small" color="textSecondary" isMono>
      {formatElapsed(useElapsedMs())}
    </Typography>
  );
}

/** "Live 02:08" */
export function SessionStatus(): JSX.Element | null {
  const phase = useSessionPhase();
  if (phase === 'idle') {
    return null;
  }
  const {label, icon} = STATUS_BY_PHASE[phase];
  return (
    <View accessible style={styles.row}>
      {icon}
      <Typography size="small" isBold isDense>
        {label}
      </Typography>
      {phase !== 'failed' && phase !== 'resolving' && <ElapsedTime />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
