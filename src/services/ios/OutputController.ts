import type {
  AudioCategory,
  AudioSessionEvent,
  Spec,
} from '../../specs/NativeAudioSessionIOS';
import {SAMPLE_RATE_HZ} from '../AudioOutput';
import type {Clock} from '../Clock';

const RETRY_DELAY_MS = 1000;

/** Keeps the native output rendering in the requested category. */
export class OutputController {
  private category: AudioCategory | null = null;
  private hasStarted = false;
  /** Aborting it cancels the retries and ignores the outstanding result. */
  private startAttempt = new AbortController();

  constructor(
    private readonly nativeModule: Spec,
    private readonly clock: Clock,
    private readonly onRenderingChange: () => void,
  ) {
    nativeModule.onSessionEvent(event => this.handleSessionEvent(event));
  }

  /** False until the system confirms the latest start. */
  get isRendering(): boolean {
    return this.hasStarted;
  }

  /** Null releases the output. */
  setCategory(category: AudioCategory | null): void {
    if (category === this.category) {
      return;
    }
    this.category = category;
    const signal = this.resetStartAttempt();
    if (category === null) {
      this.nativeModule.stopOutput();
    } else {
      void this.startOutput(category, signal);
    }
  }

  private handleSessionEvent(event: AudioSessionEvent): void {
    if (this.category === null) {
      return;
    }
    const signal = this.resetStartAttempt();
    // After these two events the engine can report running without rendering.
    if (event === 'interruptionBegan' || event === 'mediaServicesReset') {
      this.nativeModule.stopOutput();
    }
    // iOS does not guarantee an `interruptionEnded`, so retry without it.
    if (event === 'interruptionBegan') {
      void this.retryStart(this.category, signal);
    } else {
      void this.startOutput(this.category, signal);
    }
  }

  private resetStartAttempt(): AbortSignal {
    this.startAttempt.abort();
    this.startAttempt = new AbortController();
    this.setHasStarted(false);
    return this.startAttempt.signal;
  }

  private async startOutput(
    category: AudioCategory,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      await this.nativeModule.startOutput(category, SAMPLE_RATE_HZ);
    } catch {
      void this.retryStart(category, signal);
      return;
    }
    if (!signal.aborted) {
      this.setHasStarted(true);
    }
  }

  private async retryStart(
    category: AudioCategory,
    signal: AbortSignal,
  ): Promise<void> {
    const deadlineMs = this.clock.getMonotonicTimeMs() + RETRY_DELAY_MS;
    if ((await this.clock.waitUntil(deadlineMs, signal)) && !signal.aborted) {
      void this.startOutput(category, signal);
    }
  }

  private setHasStarted(hasStarted: boolean): void {
    this.hasStarted = hasStarted;
    this.onRenderingChange();
  }
}
