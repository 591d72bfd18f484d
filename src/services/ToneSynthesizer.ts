import type {Voice} from '../domain/settings';

/**
 * Base64 PCM for `AudioOutput.playSamples`. It is empty when the tone is silent,
 * or is dropped because earlier tones leave no headroom.
 */
export type RenderedTone = string | Promise<string>;

/**
 * Renders tones whose sum never clips, provided that each starts within 100 ms
 * of its `timeMs`, apart from a constant output latency. `timeMs` is the current
 * monotonic time, and `volume` is from 0 to 1. An out-of-range argument throws
 * or rejects.
 */
export interface ToneSynthesizer {
  /** `frequencyHz` is from 200 to 4,000, and `durationMs` from 20 to 200. */
  renderTone(
    voice: Voice,
    frequencyHz: number,
    durationMs: number,
    volume: number,
    timeMs: number,
  ): RenderedTone;
  renderLossTone(volume: number, timeMs: number): RenderedTone;
}
