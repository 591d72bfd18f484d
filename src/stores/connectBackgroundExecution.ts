import {shallow} from 'zustand/vanilla/shallow';
import {formatRtt} from '../domain/latency';
import type {Reply} from '../domain/reply';
import {
  getPendingCount,
  isSessionActive,
  isSessionResolving,
  type Session,
  type SessionEvent,
} from '../domain/session';
import type {
  BackgroundActivity,
  BackgroundCommand,
  BackgroundExecution,
} from '../services/BackgroundExecution';
import type {Subscribable} from '../utils/Emitter';
import {formatLossPct} from '../utils/format';
import type {SettingsStore} from './settingsStore';
import type {StorageStatusStore} from './storageStatusStore';

interface Dependencies {
  sessionEvents: Subscribable<SessionEvent>;
  sessionControls: Record<BackgroundCommand, () => void>;
  settingsStore: SettingsStore;
  /** `isSaving` must turn true in the event that starts a save. */
  storageStatusStore: StorageStatusStore;
  backgroundExecution: BackgroundExecution;
}

function getStatusText(session: Session, latestReply: Reply | null): string {
  if (!isSessionActive(session)) {
    return 'Saving…';
  }
  const lossText = `${formatLossPct(session.stats.lossPct)}% loss`;
  if (session.state === 'paused') {
    return latestReply ? `Paused · ${lossText}` : 'Paused';
  }
  if (!latestReply) {
    return isSessionResolving(session) ? 'Resolving…' : 'Waiting for a reply…';
  }
  return latestReply.status === 'ok'
    ? `${formatRtt(latestReply.rttMs)} ms · ${lossText}`
    : `No reply · ${lossText}`;
}

/** Tells the platform what to hold for the session, and forwards its commands. */
export function connectBackgroundExecution({
  sessionEvents,
  sessionControls,
  settingsStore,
  storageStatusStore,
  backgroundExecution,
}: Dependencies): void {
  let session: Session | null = null;
  /** The reply with the highest `seq`; probes complete out of order. */
  let latestReply: Reply | null = null;
  let publishedActivity: BackgroundActivity | null = null;

  function deriveActivity(): BackgroundActivity | null {
    if (!session) {
      return null;
    }
    const {isSaving} = storageStatusStore.getState();
    const details = {
      host: session.host,
      sonarOn: settingsStore.getState().settings.sonarOn,
      statusText: getStatusText(session, latestReply),
    };
    if (session.state === 'running') {
      return {...details, state: 'running', needsCpu: true};
    }
    if (session.state === 'paused') {
      const needsCpu = isSaving || getPendingCount(session.stats) > 0;
      return {...details, state: 'paused', needsCpu};
    }
    // After the release, a write such as a deletion must not restart the service.
    return isSaving && publishedActivity
      ? {...details, state: 'finishing', needsCpu: true}
      : null;
  }

  function publishActivity() {
    const activity = deriveActivity();
    if (!shallow(activity, publishedActivity)) {
      publishedActivity = activity;
      backgroundExecution.setActivity(activity);
    }
  }

  function handleChange() {
    if (session && isSessionActive(session)) {
      publishActivity();
    } else {
      // A target change starts the next session before this microtask runs, so
      // the platform keeps its service and audio output between the two.
      void Promise.resolve().then(publishActivity);
    }
  }

  sessionEvents.subscribe(event => {
    if (event.session.id !== session?.id) {
      latestReply = null;
    }
    session = event.session;
    if (
      event.type === 'probeCompleted' &&
      event.reply.seq > (latestReply?.seq ?? 0)
    ) {
      latestReply = event.reply;
    }
    handleChange();
  });
  settingsStore.subscribe(handleChange);
  storageStatusStore.subscribe(handleChange);
  backgroundExecution.commands.subscribe(command => sessionControls[command]());
}
