import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type AudioCategory = 'ambient' | 'playback';

export type AudioSessionEvent =
  | 'interruptionBegan'
  | 'interruptionEnded'
  | 'routeChanged'
  | 'configurationChanged'
  | 'mediaServicesReset';

/** Output calls take effect in order, without waiting for an earlier promise. */
export interface Spec extends TurboModule {
  /**
   * Activates the audio session in `category`, mixed with other apps, and starts
   * rendering unless the engine already runs. A change to `playback` drops the
   * unfinished tones. Rejects when the system refuses.
   */
  startOutput(category: AudioCategory, sampleRateHz: number): Promise<void>;
  /** Destroys the engine and deactivates the audio session. Idempotent. */
  stopOutput(): void;
  /** Mixes mono 16-bit PCM into the output, or drops it when none is running. */
  playSamples(pcmBase64: string): void;
  /**
   * Plays an inaudible 500 ms system sound and resolves to the milliseconds
   * until its completion. The system skips the sound in silent mode.
   */
  measureSystemSound(): Promise<number>;
  /** Defers suspension for about 30 seconds. Idempotent. */
  beginBackgroundTask(): void;
  /** Idempotent. */
  endBackgroundTask(): void;
  /** Emits after the first `startOutput` call. */
  readonly onSessionEvent: CodegenTypes.EventEmitter<AudioSessionEvent>;
}

// Null on Android, which imports this file too.
export default TurboModuleRegistry.get<Spec>('AudioSessionIOS');
