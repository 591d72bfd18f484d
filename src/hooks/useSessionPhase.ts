import {isSessionResolving, type SessionState} from '../domain/session';
import {useLiveSession} from './useVisibleStore';

/** The session state as the screens distinguish it. */
export type SessionPhase = 'idle' | 'resolving' | SessionState;

export function useSessionPhase(): SessionPhase {
  const phase = useLiveSession(({session}) =>
    isSessionResolving(session) ? 'resolving' : session.state,
  );
  return phase ?? 'idle';
}
