import type {Subscribable} from '../utils/Emitter';

export const SAMPLE_RATE_HZ = 48000;

/** The platform's loudspeaker, behind `SonarPlayer`. */
export interface AudioOutput {
  /** Emits whether the phone itself mutes tones. Initially it does not. */
  readonly systemMute: Subscribable<boolean>;
  /**
   * Plays mono 16-bit little-endian PCM at `SAMPLE_RATE_HZ` at once and at unity
   * gain, added to whatever still plays. A buffer lasts at most 200 ms, and at
   * most four overlap. A buffer that cannot play now is dropped, never queued.
   * Works outside a session too, and then releases the output afterwards.
   */
  playSamples(pcmBase64: string): void;
}
