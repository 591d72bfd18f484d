import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {useRef, type JSX} from 'react';
import {StyleSheet} from 'react-native';
import {useAppStores} from '../../../hooks/useAppStores';
import {useLayoutClass} from '../../../hooks/useLayoutClass';
import {useActiveHost, useIsOnline} from '../../../hooks/useVisibleStore';
import {Button} from '../../ui/Button';

/** The second tap of a double tap would undo the first, or clear the results. */
const DOUBLE_TAP_WINDOW_MS = 300;

export function StartStopButton({onStart}: {onStart: () => void}): JSX.Element {
  const {sessionController, services} = useAppStores();
  const {widthClass} = useLayoutClass();
  const isOnline = useIsOnline();
  const isActive = useActiveHost() !== null;
  const lastPressMs = useRef(-Infinity);

  function handlePress() {
    const nowMs = services.clock.getMonotonicTimeMs();
    if (nowMs - lastPressMs.current < DOUBLE_TAP_WINDOW_MS) {
      return;
    }
    lastPressMs.current = nowMs;
    if (isActive) {
      sessionController.stop();
    } else {
      onStart();
    }
  }

  const glyph = isActive ? Square : Play;
  return (
    <Button
      testID="start-stop-button"
      label={isActive ? 'Stop' : 'Start'}
      glyph={widthClass === 'regular' ? glyph : undefined}
      isGlyphFilled
      disabled={!isActive && !isOnline}
      onPress={handlePress}
      style={widthClass === 'regular' ? styles.regular : styles.compact}
    />
  );
}

// One width for both labels keeps the field beside the button still.
const styles = StyleSheet.create({
  regular: {width: 88, paddingHorizontal: 0},
  compact: {width: 68, paddingHorizontal: 0},
});
