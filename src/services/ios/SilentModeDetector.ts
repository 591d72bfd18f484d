import type {Spec} from '../../specs/NativeAudioSessionIOS';
import {Emitter} from '../../utils/Emitter';
import type {Clock} from '../Clock';

const CHECK_INTERVAL_MS = 1000;
/**
 * The 500 ms sound can complete after only 300 ms, and a skipped one normally
 * completes within 100 ms.
 */
const MIN_AUDIBLE_DURATION_MS = 200;

export type SilentMode = 'unknown' | 'muted' | 'audible';

/** Infers the silent switch, which has no API, from a system sound's duration. */
export class SilentModeDetector {
  readonly systemMute = new Emitter<boolean>();
  private currentMode: SilentMode = 'unknown';
  private polling: AbortController | null = null;
  private isInBackground = false;
  /** Whether a sound has played since the app entered the background. */
  private hasPlayedInBackground = false;
  /** Changes whenever the result of an outstanding check becomes unreliable. */
  private generation = 0;

  constructor(
    private readonly nativeModule: Spec,
    private readonly clock: Clock,
  ) {}

  get mode(): SilentMode {
    return this.currentMode;
  }

  setEnabled(isEnabled: boolean): void {
    if (isEnabled && !this.polling) {
      this.polling = new AbortController();
      void this.pollSilentMode(this.polling.signal);
    } else if (!isEnabled && this.polling) {
      this.polling.abort();
      this.polling = null;
      this.generation++;
      this.setMode('unknown');
    }
  }

  setInBackground(isInBackground: boolean): void {
    if (isInBackground !== this.isInBackground) {
      this.isInBackground = isInBackground;
      this.hasPlayedInBackground = false;
      this.generation++;
    }
  }

  private async pollSilentMode(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      // Not awaited: a sound that never completes must not end the polling.
      void this.checkSilentMode();
      const deadlineMs = this.clock.getMonotonicTimeMs() + CHECK_INTERVAL_MS;
      await this.clock.waitUntil(deadlineMs, signal);
    }
  }

  private async checkSilentMode(): Promise<void> {
    const generation = this.generation;
    const durationMs = await this.nativeModule
      .measureSystemSound()
      .catch(() => null);
    if (
      durationMs === null ||
      durationMs >= CHECK_INTERVAL_MS ||
      generation !== this.generation
    ) {
      return;
    }
    if (durationMs >= MIN_AUDIBLE_DURATION_MS) {
      this.hasPlayedInBackground = this.isInBackground;
      this.setMode('audible');
    } else if (!this.mayBeBlocked()) {
      this.setMode('muted');
    }
  }

  /** iOS may skip every system sound of a background app, whatever the switch. */
  private mayBeBlocked(): boolean {
    return (
      this.isInBackground &&
      !this.hasPlayedInBackground &&
      this.currentMode === 'audible'
    );
  }

  private setMode(mode: SilentMode): void {
    const wasMuted = this.currentMode === 'muted';
    const isMuted = mode === 'muted';
    this.currentMode = mode;
    if (isMuted !== wasMuted) {
      this.systemMute.emit(isMuted);
    }
  }
}
