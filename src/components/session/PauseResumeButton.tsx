import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type {JSX} from 'react';
import {useAppStores} from '../../hooks/useAppStores';
import {useSessionPhase} from '../../hooks/useSessionPhase';
import {createThemedStyles} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';
import {IconButton} from '../ui/IconButton';

export function PauseResumeButton(): JSX.Element {
  const styles = useStyles();
  const {sessionController} = useAppStores();
  const phase = useSessionPhase();
  const isPaused = phase === 'paused';
  return (
    <IconButton
      testID="pause-resume-button"
      label={isPaused ? 'Resume' : 'Pause'}
      glyph={isPaused ? Play : Pause}
      size={18}
      isFilled
      disabled={!isPaused && phase !== 'running'}
      onPress={() =>
        isPaused ? sessionController.resume() : sessionController.pause()
      }
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: METRICS.controlHeight,
    borderRadius: METRICS.radius,
    backgroundColor: colors.controlBackground,
  },
}));
