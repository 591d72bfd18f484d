import type {SoundMode, Spec} from '../../specs/NativeAudioOutputAndroid';
import {Emitter, type Subscribable} from '../../utils/Emitter';
import {SAMPLE_RATE_HZ, type AudioOutput} from '../AudioOutput';
import type {Clock} from '../Clock';

const RINGER_MODE_NORMAL = 2;
const INTERRUPTION_FILTER_UNKNOWN = 0;
const INTERRUPTION_FILTER_ALL = 1;

/** The longest buffer (200 ms) plus the latency of a Bluetooth output. */
export const TRACK_LIFETIME_MS = 700;
/** Android limits the tracks per app, and older versions those of all apps. */
export const MAX_TRACK_COUNT = 10;

/** Media playback ignores silent mode and Do Not Disturb, so the app checks. */
function isMutingMode({ringerMode, interruptionFilter}: SoundMode): boolean {
  const isDoNotDisturbOn =
    interruptionFilter !== INTERRUPTION_FILTER_ALL &&
    interruptionFilter !== INTERRUPTION_FILTER_UNKNOWN;
  return ringerMode !== RINGER_MODE_NORMAL || isDoNotDisturbOn;
}

/** Plays each buffer on its own track, so nothing is held between tones. */
export class AndroidAudioOutput implements AudioOutput {
  private readonly muteChanges = new Emitter<boolean>();
  private isMuted = false;
  private nextTrackId = 1;
  private trackCount = 0;

  /** A listener that subscribes while the phone is muted is told at once. */
  readonly systemMute: Subscribable<boolean> = {
    subscribe: listener => {
      if (this.isMuted) {
        listener(true);
      }
      return this.muteChanges.subscribe(listener);
    },
  };

  constructor(
    private readonly nativeModule: Spec,
    private readonly clock: Clock,
  ) {
    nativeModule.onSoundModeChange(() => this.refreshMute());
    nativeModule.startMonitoring();
    this.refreshMute();
  }

  playSamples(pcmBase64: string): void {
    // The system can delay the broadcast behind `onSoundModeChange`.
    this.refreshMute();
    if (!this.isMuted && this.trackCount < MAX_TRACK_COUNT) {
      void this.playTrack(pcmBase64);
    }
  }

  private refreshMute(): void {
    const isMuted = isMutingMode(this.nativeModule.getSoundMode());
    if (isMuted !== this.isMuted) {
      this.isMuted = isMuted;
      this.muteChanges.emit(isMuted);
    }
  }

  private async playTrack(pcmBase64: string): Promise<void> {
    const trackId = this.nextTrackId++;
    this.trackCount++;
    try {
      await this.nativeModule.playTrack(trackId, pcmBase64, SAMPLE_RATE_HZ);
      await this.clock.waitUntil(
        this.clock.getMonotonicTimeMs() + TRACK_LIFETIME_MS,
        new AbortController().signal,
      );
    } catch {
      // The tone is dropped, and the next one tries a new track.
    } finally {
      this.nativeModule.releaseTrack(trackId);
      this.trackCount--;
    }
  }
}
