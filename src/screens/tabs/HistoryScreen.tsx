import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useCallback, useState, type JSX} from 'react';
import {ClearAllButton} from '../../components/tabs/history/ClearAllButton';
import {FavoritesPage} from '../../components/tabs/history/FavoritesPage';
import {SessionsPage} from '../../components/tabs/history/SessionsPage';
import {KeyboardFrame} from '../../components/ui/FormPage';
import {Screen, TitleRow} from '../../components/ui/Screen';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import type {StackParams, TabParams} from '../../navigation/routes';

const PAGES = [
  {value: 'sessions', label: 'Sessions'},
  {value: 'favorites', label: 'Favourites'},
] as const;

type Page = (typeof PAGES)[number]['value'];

type Props = CompositeScreenProps<
  BottomTabScreenProps<TabParams, 'History'>,
  NativeStackScreenProps<StackParams>
>;

export function HistoryScreen({navigation}: Props): JSX.Element {
  const [page, setPage] = useState<Page>('sessions');
  const showPing = () => navigation.navigate('Ping');
  const showSession = useCallback(
    (sessionId: string) => navigation.navigate('SessionDetail', {sessionId}),
    [navigation],
  );

  const header = (
    <>
      <TitleRow
        title="History"
        trailing={page === 'sessions' && <ClearAllButton />}
      />
      <SegmentedControl
        label="History"
        segments={PAGES}
        value={page}
        onChange={setPage}
      />
    </>
  );
  return (
    <KeyboardFrame>
      <Screen header={header}>
        {page === 'sessions' ? (
          <SessionsPage onSelect={showSession} onShowPing={showPing} />
        ) : (
          <FavoritesPage onShowPing={showPing} />
        )}
      </Screen>
    </KeyboardFrame>
  );
}
