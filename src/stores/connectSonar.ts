import {getPitchHz, TONE_DURATION_MS} from '../domain/pitch';
import type {SessionEvent} from '../domain/session';
import type {SonarPlayer} from '../services/SonarPlayer';
import type {Subscribable} from '../utils/Emitter';
import type {SettingsStore} from './settingsStore';

const SAMPLE_RTT_MS = 20;

interface Dependencies {
  sessionEvents: Subscribable<SessionEvent>;
  settingsStore: SettingsStore;
  sonarPlayer: SonarPlayer;
}

export interface SonarControls {
  /** Plays the current voice at the current volume, also with the sonar off. */
  playSample: () => void;
}

/** Plays one tone per completed probe. */
export function connectSonar({
  sessionEvents,
  settingsStore,
  sonarPlayer,
}: Dependencies): SonarControls {
  function applySettings() {
    const {voice, volume} = settingsStore.getState().settings;
    sonarPlayer.setVoice(voice);
    sonarPlayer.setVolume(volume);
  }

  function playReplyTone(rttMs: number) {
    sonarPlayer.playTone(getPitchHz(rttMs), TONE_DURATION_MS);
  }

  applySettings();
  settingsStore.subscribe(applySettings);
  sessionEvents.subscribe(event => {
    const {sonarOn} = settingsStore.getState().settings;
    if (event.type !== 'probeCompleted' || !sonarOn) {
      return;
    }
    if (event.reply.status === 'ok') {
      playReplyTone(event.reply.rttMs);
    } else {
      sonarPlayer.playLossTone();
    }
  });

  return {playSample: () => playReplyTone(SAMPLE_RTT_MS)};
}
