import Radio from 'lucide-react-native/icons/radio';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState, type JSX} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {isSessionActive, type Session} from '../../domain/session';
import {useAppStores} from '../../hooks/useAppStores';
import {useLayoutClass} from '../../hooks/useLayoutClass';
import {createThemedStyles} from '../../hooks/useTheme';
import {useIsOnline} from '../../hooks/useVisibleStore';
import {METRICS} from '../../styles/theme';
import {Button} from '../ui/Button';
import {ConfirmDialog} from '../ui/ConfirmDialog';

interface Props {
  session: Session;
  onShowPing: () => void;
  onDeleted: () => void;
}

/** The bar below the page. The active session cannot be deleted or repeated. */
export function DetailActions({
  session,
  onShowPing,
  onDeleted,
}: Props): JSX.Element {
  const styles = useStyles();
  const {sessionController, historyStore} = useAppStores();
  const {bottom, left, right} = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const hasGlyphs = useLayoutClass().widthClass !== 'narrow';
  const [isConfirming, setIsConfirming] = useState(false);

  function pingAgain() {
    if (sessionController.start(session.host)) {
      onShowPing();
    }
  }

  function deleteSession() {
    setIsConfirming(false);
    historyStore.getState().deleteSession(session.id);
    onDeleted();
  }

  const insets = {
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.bar, insets]}>
      <View style={styles.buttons}>
        {isSessionActive(session) ? (
          <Button
            label="Open in Ping"
            glyph={Radio}
            onPress={onShowPing}
            style={styles.mainButton}
          />
        ) : (
          <>
            <Button
              label="Ping again"
              glyph={hasGlyphs ? RotateCw : undefined}
              disabled={!isOnline}
              onPress={pingAgain}
              style={styles.mainButton}
            />
            <Button
              testID="delete-session-button"
              label="Delete"
              variant="warning"
              glyph={hasGlyphs ? Trash : undefined}
              onPress={() => setIsConfirming(true)}
            />
          </>
        )}
      </View>
      {isConfirming && (
        <ConfirmDialog
          title="Delete this session?"
          message="Its statistics and replies will be deleted. This can't be undone."
          confirmLabel="Delete"
          onConfirm={deleteSession}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.navigationBackground,
  },
  buttons: {
    width: '100%',
    maxWidth: METRICS.maxContentWidth,
    flexDirection: 'row',
    gap: METRICS.cardGap,
    paddingHorizontal: METRICS.pageMargin,
    paddingVertical: METRICS.cardGap,
  },
  mainButton: {flex: 1},
}));
