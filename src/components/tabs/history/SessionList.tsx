import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {startOfDay} from 'date-fns/startOfDay';
import {
  useCallback,
  useMemo,
  useState,
  type JSX,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  buildHistoryItems,
  type HistoryItem,
} from '../../../domain/historyItems';
import {isSessionActive, type Session} from '../../../domain/session';
import {useAppStores} from '../../../hooks/useAppStores';
import {METRICS} from '../../../styles/theme';
import {formatDay} from '../../../utils/formatDay';
import {ConfirmDialog} from '../../ui/ConfirmDialog';
import {GroupHeading} from '../../ui/GroupHeading';
import {SessionRow} from './SessionRow';
import {formatStartTime} from './sessionText';
import {useOpenRow} from './useOpenRow';

// Offset correction would keep a new session hidden above the first row.
const NO_OFFSET_CORRECTION = {disabled: true};

// The default of 2 rows per pass takes six layout passes to fill a screen.
const FIRST_DRAW = {initialDrawBatchSize: 12};
const DRAW_DISTANCE = 200;

function getItemKey(item: HistoryItem): string {
  return item.key;
}

function getItemType(item: HistoryItem): string {
  return item.type === 'session' && isSessionActive(item.session)
    ? 'active'
    : item.type;
}

interface Props {
  sessions: readonly Session[];
  banners: ReactElement;
  onSelect: (sessionId: string) => void;
}

export function SessionList({sessions, banners, onSelect}: Props): JSX.Element {
  const {historyStore, services} = useAppStores();
  const {openId, openRow, closeRow, closeAnyRow} = useOpenRow();
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);
  const items = useMemo(() => buildHistoryItems(sessions), [sessions]);
  const todayMs = startOfDay(services.clock.getWallTimeMs()).getTime();

  const renderItem = useCallback(
    ({item}: ListRenderItemInfo<HistoryItem>) =>
      item.type === 'day' ? (
        <GroupHeading title={formatDay(item.dayStartMs, todayMs)} />
      ) : (
        <SessionRow
          session={item.session}
          isFirstOfDay={item.isFirstOfDay}
          isLastOfDay={item.isLastOfDay}
          isOpen={item.session.id === openId}
          onOpen={openRow}
          onClose={closeRow}
          onSelect={onSelect}
          onDelete={setSessionToDelete}
        />
      ),
    [todayMs, openId, openRow, closeRow, onSelect],
  );

  function closeDialog() {
    setSessionToDelete(null);
    closeAnyRow();
  }

  return (
    <>
      <FlashList
        testID="session-list"
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        overrideProps={FIRST_DRAW}
        drawDistance={DRAW_DISTANCE}
        onScroll={closeAnyRow}
        maintainVisibleContentPosition={NO_OFFSET_CORRECTION}
        ListHeaderComponent={banners}
        ListHeaderComponentStyle={styles.banners}
        contentContainerStyle={styles.content}
      />
      {sessionToDelete && (
        <ConfirmDialog
          title="Delete this session?"
          message={`The ${formatStartTime(sessionToDelete)} session with ${sessionToDelete.host} and its replies will be deleted. This can't be undone.`}
          confirmLabel="Delete"
          onConfirm={() => {
            historyStore.getState().deleteSession(sessionToDelete.id);
            closeDialog();
          }}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banners: {gap: METRICS.cardGap, paddingTop: METRICS.cardGap},
  content: {
    paddingHorizontal: METRICS.pageMargin,
  },
});
