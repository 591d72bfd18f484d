import type {Voice} from '../domain/settings';
import type {Subscribable} from '../utils/Emitter';

/** No method throws: when audio cannot start, the tone is dropped. */
export interface SonarPlayer {
  /** Emits whether the phone itself mutes tones. Initially it does not. */
  readonly systemMute: Subscribable<boolean>;
  setVoice(voice: Voice): void;
  /** `volume` is from 0 to 1. */
  setVolume(volume: number): void;
  playTone(frequencyHz: number, durationMs: number): void;
  playLossTone(): void;
}
