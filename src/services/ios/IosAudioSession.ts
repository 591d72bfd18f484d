import type {AudioCategory, Spec} from '../../specs/NativeAudioSessionIOS';
import {Emitter, type Subscribable} from '../../utils/Emitter';
import type {AppLifecycle} from '../AppLifecycle';
import type {AudioOutput} from '../AudioOutput';
import type {
  BackgroundActivity,
  BackgroundCommand,
  BackgroundExecution,
} from '../BackgroundExecution';
import type {Clock} from '../Clock';
import {OutputController} from './OutputController';
import {SilentModeDetector} from './SilentModeDetector';

/** Covers the engine's start, the longest tone and the output latency. */
const RELEASE_DELAY_MS = 1000;

/**
 * One class serves both interfaces, because on iOS the audio output is what
 * keeps the process running. docs/ios.md explains the design.
 */
export class IosAudioSession implements AudioOutput, BackgroundExecution {
  /** Never emits: iOS shows no notification for a session. */
  readonly commands: Subscribable<BackgroundCommand> = new Emitter();
  readonly systemMute: Subscribable<boolean>;
  private readonly output: OutputController;
  private readonly detector: SilentModeDetector;
  private activity: BackgroundActivity | null = null;
  private isAppActive = true;
  private hasBackgroundTask = false;
  private releaseDeadlineMs = -Infinity;
  private isReleaseScheduled = false;

  constructor(
    private readonly nativeModule: Spec,
    private readonly clock: Clock,
    appLifecycle: AppLifecycle,
  ) {
    this.output = new OutputController(nativeModule, clock, () =>
      this.updateBackgroundTask(),
    );
    this.detector = new SilentModeDetector(nativeModule, clock);
    this.systemMute = this.detector.systemMute;
    appLifecycle.subscribe(state => {
      this.isAppActive = state === 'active';
      this.detector.setInBackground(state === 'background');
      this.updateOutput();
    });
  }

  setActivity(activity: BackgroundActivity | null): void {
    this.activity = activity;
    // The task has to begin before the output stops.
    this.updateBackgroundTask();
    this.updateOutput();
    this.detector.setEnabled(activity?.state === 'running' && activity.sonarOn);
  }

  playSamples(pcmBase64: string): void {
    if (!this.canPlay()) {
      return;
    }
    this.releaseDeadlineMs = this.clock.getMonotonicTimeMs() + RELEASE_DELAY_MS;
    this.updateOutput();
    this.nativeModule.playSamples(pcmBase64);
  }

  private get isSessionRunning(): boolean {
    return this.activity?.state === 'running';
  }

  private get category(): AudioCategory {
    return this.isSessionRunning && !this.isAppActive ? 'playback' : 'ambient';
  }

  /**
   * Playback ignores the silent switch, so it needs an audible result. Under
   * ambient the system applies the switch, so a wrong result costs no tone.
   */
  private canPlay(): boolean {
    return this.category === 'ambient' || this.detector.mode === 'audible';
  }

  private updateOutput(): void {
    const hasRecentTone =
      this.clock.getMonotonicTimeMs() < this.releaseDeadlineMs;
    const needsOutput = this.isSessionRunning || hasRecentTone;
    this.output.setCategory(needsOutput ? this.category : null);
    if (hasRecentTone && !this.isSessionRunning && !this.isReleaseScheduled) {
      void this.scheduleRelease();
    }
  }

  private async scheduleRelease(): Promise<void> {
    this.isReleaseScheduled = true;
    const {signal} = new AbortController();
    await this.clock.waitUntil(this.releaseDeadlineMs, signal);
    this.isReleaseScheduled = false;
    this.updateOutput();
  }

  /** A task covers the work that rendering does not: last saves and restarts. */
  private updateBackgroundTask(): void {
    const isKeptByAudio = this.isSessionRunning && this.output.isRendering;
    const needsTask = this.activity?.needsCpu === true && !isKeptByAudio;
    if (needsTask === this.hasBackgroundTask) {
      return;
    }
    this.hasBackgroundTask = needsTask;
    if (needsTask) {
      this.nativeModule.beginBackgroundTask();
    } else {
      this.nativeModule.endBackgroundTask();
    }
  }
}
