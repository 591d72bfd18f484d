import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useStore, type StoreApi} from 'zustand';
import {isSessionActive} from '../domain/session';
import type {LiveSession} from '../stores/session/LiveSession';
import {useAppStores} from './useAppStores';

/** Whether the enclosing screen is focused and the app is on screen. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  const {deviceStore} = useAppStores();
  return useStore(deviceStore, state => state.isForeground) && isFocused;
}

function ignoreChanges(): () => void {
  return () => {};
}

/**
 * Like `useStore`, but a hidden screen does not render until it is shown again.
 * `selector` must return a primitive or an object that the store holds.
 */
export function useVisibleStore<State, Value>(
  store: StoreApi<State>,
  selector: (state: State) => Value,
): Value {
  return useSyncExternalStore(
    useIsVisible() ? store.subscribe : ignoreChanges,
    () => selector(store.getState()),
  );
}

/** Selects from the latest session; null before the first one. */
export function useLiveSession<Value>(
  selector: (live: LiveSession) => Value,
): Value | null {
  const {store} = useAppStores().sessionController;
  return useVisibleStore(store, ({live}) => live && selector(live));
}

export function useIsOnline(): boolean {
  const {store} = useAppStores().sessionController;
  return useStore(store, state => state.isOnline);
}

/** The host of the running or paused session, or null. */
export function useActiveHost(): string | null {
  return useLiveSession(({session}) =>
    isSessionActive(session) ? session.host : null,
  );
}
