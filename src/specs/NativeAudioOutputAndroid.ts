import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type SoundMode = {
  /** `AudioManager.getRingerMode()`. */
  ringerMode: number;
  /** `NotificationManager.getCurrentInterruptionFilter()`. */
  interruptionFilter: number;
};

export interface Spec extends TurboModule {
  /** Emits `onSoundModeChange` from now on. Idempotent. */
  startMonitoring(): void;
  getSoundMode(): SoundMode;
  /**
   * Plays mono 16-bit little-endian PCM on a new static `AudioTrack`, which
   * exists until `releaseTrack`. Rejects when the track cannot start.
   */
  playTrack(
    trackId: number,
    pcmBase64: string,
    sampleRateHz: number,
  ): Promise<void>;
  /** Ignores an unknown `trackId`. */
  releaseTrack(trackId: number): void;
  readonly onSoundModeChange: CodegenTypes.EventEmitter<void>;
}

// Null on iOS, where `getEnforcing` would throw at import.
export default TurboModuleRegistry.get<Spec>('AudioOutputAndroid');
