import {memo, type JSX} from 'react';
import {View} from 'react-native';
import {
  getDurationMs,
  isSessionActive,
  type Session,
} from '../../../domain/session';
import {useElapsedMs} from '../../../hooks/useElapsedMs';
import {createThemedStyles} from '../../../hooks/useTheme';
import {useLiveSession} from '../../../hooks/useVisibleStore';
import {METRICS} from '../../../styles/theme';
import {Touchable} from '../../ui/Touchable';
import {ROW_STYLE} from './rowStyle';
import {SessionSummary} from './SessionSummary';
import {describeSession} from './sessionText';
import {SwipeRow} from './SwipeRow';

interface Props {
  session: Session;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  isOpen: boolean;
  onOpen: (sessionId: string) => void;
  onClose: (sessionId: string) => void;
  onSelect: (sessionId: string) => void;
  onDelete: (session: Session) => void;
}

/** Follows every reply, and cannot be swiped. */
function ActiveRow({
  session: savedSession,
  onSelect,
}: Pick<Props, 'session' | 'onSelect'>): JSX.Element {
  const session = useLiveSession(live => live.session) ?? savedSession;
  const durationMs = useElapsedMs();
  return (
    <Touchable
      testID={`session-row-${session.id}`}
      aria-label={describeSession(session, durationMs)}
      onPress={() => onSelect(session.id)}
      style={ROW_STYLE}>
      <SessionSummary session={session} durationMs={durationMs} />
    </Touchable>
  );
}

/** One slice of a day's card. */
export const SessionRow = memo(function SessionRow({
  session,
  isFirstOfDay,
  isLastOfDay,
  onSelect,
  onDelete,
  ...swipeProps
}: Props) {
  const styles = useStyles();
  const durationMs = getDurationMs(session);
  return (
    <View
      style={[
        styles.slice,
        isFirstOfDay ? styles.firstSlice : styles.laterSlice,
        isLastOfDay && styles.lastSlice,
      ]}>
      {isSessionActive(session) ? (
        <ActiveRow session={session} onSelect={onSelect} />
      ) : (
        <SwipeRow
          testID={`session-row-${session.id}`}
          aria-label={describeSession(session, durationMs)}
          itemId={session.id}
          actionLabel="Delete"
          onAction={() => onDelete(session)}
          onPress={() => onSelect(session.id)}
          style={ROW_STYLE}
          {...swipeProps}>
          <SessionSummary session={session} durationMs={durationMs} />
        </SwipeRow>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  slice: {overflow: 'hidden', backgroundColor: colors.surface},
  firstSlice: {
    borderTopLeftRadius: METRICS.radius,
    borderTopRightRadius: METRICS.radius,
  },
  laterSlice: {borderTopWidth: 1, borderTopColor: colors.separator},
  lastSlice: {
    marginBottom: METRICS.cardGap,
    borderBottomLeftRadius: METRICS.radius,
    borderBottomRightRadius: METRICS.radius,
  },
}));
