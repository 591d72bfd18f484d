import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useRef,
  useState,
  type JSX,
  type ReactNode,
} from 'react';
import {
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {
  getRowKey,
  type RowFilter,
  type RowSource,
  type StreamRow,
} from '../../domain/streamRows';
import {useStreamRows} from '../../hooks/useStreamRows';
import {createThemedStyles} from '../../hooks/useTheme';
import {METRICS} from '../../styles/theme';
import {Card} from '../ui/Card';
import {FadeInCover} from './FadeInCover';
import {GapRow} from './GapRow';
import {NewRepliesButton} from './NewRepliesButton';
import {ProbeRow} from './ProbeRow';
import {StreamFooter} from './StreamFooter';
import {StreamToolbar} from './StreamToolbar';
import {useColumnLayout} from './useColumnLayout';

/** How far the first row may scroll out of view while the list still follows. */
const FOLLOW_TOLERANCE = 8;

/** Each reply moves every mounted row, so few are mounted out of view. */
const FOLLOWING_DRAW_DISTANCE = 36;

/** FlashList's first pass ignores the header, and would mount a screen of rows. */
const FIRST_ROW_COUNT = 4;

// `useStreamRows` holds the rows still, so the list must not move the offset.
const NO_OFFSET_CORRECTION = {disabled: true};

interface Props {
  source: RowSource;
  /** The session's completed probes, retained or not. */
  completedCount: number;
  /** Cards above the replies that scroll away with them. */
  header?: ReactNode;
}

/** The replies card, newest first, for a live or a saved session. */
export function ReplyStream({
  source,
  completedCount,
  header,
}: Props): JSX.Element {
  const styles = useStyles();
  const columns = useColumnLayout();
  const listRef = useRef<FlashListRef<StreamRow>>(null);
  const [filter, setFilter] = useState<RowFilter>('all');
  const {rows, isHeld, newReplyCount, setIsHeld} = useStreamRows(
    source,
    filter,
  );

  const isFirstRender = useDeferredValue(false, true);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const firstRowOffset = listRef.current?.getFirstItemOffset() ?? 0;
    const offset = event.nativeEvent.contentOffset.y;
    setIsHeld(offset > firstRowOffset + FOLLOW_TOLERANCE);
  }

  function scrollToNewest() {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    setIsHeld(false);
  }

  function changeFilter(newFilter: RowFilter) {
    setFilter(newFilter);
    if (isHeld) {
      scrollToNewest();
    }
  }

  const renderRow = useCallback(
    ({item, index}: ListRenderItemInfo<StreamRow>) => (
      <>
        {item.status === 'gap' ? (
          <GapRow gap={item} columns={columns} />
        ) : (
          <ProbeRow probe={item} columns={columns} />
        )}
        {index === 0 && <FadeInCover key={getRowKey(item)} />}
      </>
    ),
    [columns],
  );

  const toolbar = (
    <StreamToolbar
      filter={filter}
      slowCount={source.replyCounts.slow}
      lostCount={source.replyCounts.lost}
      columns={columns}
      onFilterChange={changeFilter}
    />
  );

  return (
    <Card isFlush style={styles.card}>
      {!header && toolbar}
      <FlashList
        ref={listRef}
        testID="reply-list"
        data={header && isFirstRender ? rows.slice(0, FIRST_ROW_COUNT) : rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        onScroll={handleScroll}
        drawDistance={isHeld ? undefined : FOLLOWING_DRAW_DISTANCE}
        maintainVisibleContentPosition={NO_OFFSET_CORRECTION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          header ? (
            <View style={styles.header}>
              {header}
              {toolbar}
            </View>
          ) : null
        }
        ListFooterComponent={
          <StreamFooter
            filter={filter}
            isEmpty={rows.length === 0}
            completedCount={completedCount}
          />
        }
      />
      {newReplyCount > 0 && (
        <NewRepliesButton count={newReplyCount} onPress={scrollToNewest} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {flex: 1},
  header: {gap: METRICS.cardGap, backgroundColor: colors.background},
}));
