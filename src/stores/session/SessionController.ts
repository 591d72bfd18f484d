import {createStore} from 'zustand/vanilla';
import {isSessionActive, type SessionEvent} from '../../domain/session';
import type {ProbeSettings} from '../../domain/settings';
import {Emitter} from '../../utils/Emitter';
import type {LiveSession} from './LiveSession';
import type {ProbeServices} from './openTarget';
import {SessionRun} from './SessionRun';

export interface SessionStoreState {
  /** The latest session. It stays after Stop, until the next one starts. */
  live: LiveSession | null;
  isOnline: boolean;
}

/**
 * Runs one session at a time. It lives outside React, because Android can
 * unmount the React tree while a session runs.
 */
export class SessionController {
  readonly store = createStore<SessionStoreState>(() => ({
    live: null,
    isOnline: true,
  }));
  readonly events = new Emitter<SessionEvent>();
  private run?: SessionRun;

  constructor(
    private readonly services: ProbeServices,
    private readonly getSettings: () => ProbeSettings,
  ) {
    services.networkMonitor.subscribe(({isOnline}) => {
      this.store.setState({isOnline});
      services.pingProbe.handleNetworkChange();
    });
  }

  /**
   * Ends the active session and starts one for `host`, which is normalized, unless
   * it is already the active target. Returns false, and does nothing, offline.
   */
  start(host: string): boolean {
    const {live, isOnline} = this.store.getState();
    const isActiveTarget =
      live?.session.host === host && isSessionActive(live.session);
    if (!isOnline || isActiveTarget) {
      return isOnline;
    }
    this.stop();
    this.run = new SessionRun({
      services: this.services,
      host,
      settings: this.getSettings(),
      isOnline: () => this.store.getState().isOnline,
      onSnapshot: snapshot => this.store.setState({live: snapshot}),
      onEvent: event => this.events.emit(event),
    });
    void this.run.start();
    return true;
  }

  pause(): void {
    this.run?.pause();
  }

  resume(): void {
    this.run?.resume();
  }

  stop(): void {
    this.run?.finish(null);
  }
}
