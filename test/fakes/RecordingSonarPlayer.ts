import {DEFAULT_SETTINGS, type Voice} from '../../src/domain/settings';
import type {SonarPlayer} from '../../src/services/SonarPlayer';
import {Emitter} from '../../src/utils/Emitter';

export type RecordedTone = {voice: Voice; volume: number} & (
  {type: 'tone'; frequencyHz: number; durationMs: number} | {type: 'lossTone'}
);

export class RecordingSonarPlayer implements SonarPlayer {
  readonly systemMute = new Emitter<boolean>();
  /** The audible tones, oldest first: none while muted or at volume 0. */
  readonly tones: RecordedTone[] = [];
  private voice = DEFAULT_SETTINGS.voice;
  private volume = DEFAULT_SETTINGS.volume;
  private isSystemMuted = false;

  /** Simulates the silent switch. */
  setSystemMuted(isMuted: boolean): void {
    this.isSystemMuted = isMuted;
    this.systemMute.emit(isMuted);
  }

  setVoice(voice: Voice): void {
    this.voice = voice;
  }

  setVolume(volume: number): void {
    this.volume = volume;
  }

  playTone(frequencyHz: number, durationMs: number): void {
    const {voice, volume} = this;
    this.recordTone({type: 'tone', frequencyHz, durationMs, voice, volume});
  }

  playLossTone(): void {
    this.recordTone({type: 'lossTone', voice: this.voice, volume: this.volume});
  }

  private recordTone(tone: RecordedTone): void {
    if (!this.isSystemMuted && tone.volume > 0) {
      this.tones.push(tone);
    }
  }
}
