import {useEffect, useReducer} from 'react';
import {getDurationMs, isSessionActive} from '../domain/session';
import {useAppStores} from './useAppStores';
import {useIsVisible, useLiveSession} from './useVisibleStore';

/** The latest session's duration. Renders once a second while it is active. */
export function useElapsedMs(): number {
  const {clock} = useAppStores().services;
  const isVisible = useIsVisible();
  const startMs = useLiveSession(live => live.startedAtMonotonicMs) ?? 0;
  const finalMs = useLiveSession(({session}) =>
    isSessionActive(session) ? null : getDurationMs(session),
  );
  const [tickCount, tick] = useReducer((count: number) => count + 1, 0);
  const isTicking = isVisible && finalMs === null;

  useEffect(() => {
    if (!isTicking) {
      return;
    }
    const timer = new AbortController();
    const seconds = Math.floor((clock.getMonotonicTimeMs() - startMs) / 1000);
    void clock
      .waitUntil(startMs + (seconds + 1) * 1000, timer.signal)
      .then(isDue => isDue && tick());
    return () => timer.abort();
  }, [clock, isTicking, startMs, tickCount]);

  return finalMs ?? clock.getMonotonicTimeMs() - startMs;
}
