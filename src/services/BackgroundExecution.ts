import type {Subscribable} from '../utils/Emitter';

export interface BackgroundActivity {
  host: string;
  /** `finishing`: the session is over, and its last save is in progress. */
  state: 'running' | 'paused' | 'finishing';
  /** True while running, and until pending probes and saves have completed. */
  needsCpu: boolean;
  sonarOn: boolean;
  /** One line for the user, such as "21.4 ms · 0.0% loss". */
  statusText: string;
}

export type BackgroundCommand = 'pause' | 'resume' | 'stop';

/** Keeps a session running with the screen off. */
export interface BackgroundExecution {
  /** Notification buttons. Removing the app's task emits `stop`. */
  readonly commands: Subscribable<BackgroundCommand>;
  /**
   * Called on every change, up to several times per probe. There is no null
   * between the two sessions of a target change. Null releases everything.
   */
  setActivity(activity: BackgroundActivity | null): void;
}
