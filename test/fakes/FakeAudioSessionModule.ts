import type {
  AudioCategory,
  AudioSessionEvent,
  Spec,
} from '../../src/specs/NativeAudioSessionIOS';
import {Emitter} from '../../src/utils/Emitter';
import type {VirtualClock} from './VirtualClock';

/** The native audio module as its specification describes it. */
export class FakeAudioSessionModule implements Spec {
  /** Null while no output renders. */
  category: AudioCategory | null = null;
  hasBackgroundTask = false;
  refusesStart = false;
  /** Null makes `measureSystemSound` reject. */
  soundDurationMs: number | null = 300;
  measurementCount = 0;
  readonly playedSamples: string[] = [];
  /** The output and background task calls, in order. */
  readonly calls: string[] = [];
  readonly events = new Emitter<AudioSessionEvent>();

  constructor(private readonly clock: VirtualClock) {}

  readonly onSessionEvent = ((
    listener: (event: AudioSessionEvent) => void,
  ) => ({
    remove: this.events.subscribe(listener),
  })) as Spec['onSessionEvent'];

  async startOutput(category: AudioCategory): Promise<void> {
    this.calls.push('startOutput');
    if (this.refusesStart) {
      throw new Error('Cannot start audio output');
    }
    this.category = category;
  }

  stopOutput(): void {
    this.calls.push('stopOutput');
    this.category = null;
  }

  playSamples(pcmBase64: string): void {
    if (this.category !== null) {
      this.playedSamples.push(pcmBase64);
    }
  }

  async measureSystemSound(): Promise<number> {
    this.measurementCount++;
    const durationMs = this.soundDurationMs;
    if (durationMs === null) {
      throw new Error('Cannot create the system sound');
    }
    await this.clock.waitUntil(
      this.clock.getMonotonicTimeMs() + durationMs,
      new AbortController().signal,
    );
    return durationMs;
  }

  beginBackgroundTask(): void {
    this.calls.push('beginBackgroundTask');
    this.hasBackgroundTask = true;
  }

  endBackgroundTask(): void {
    this.calls.push('endBackgroundTask');
    this.hasBackgroundTask = false;
  }
}
