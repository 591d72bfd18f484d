import {DEFAULT_SETTINGS} from '../domain/settings';
import type {AudioOutput} from './AudioOutput';
import type {Clock} from './Clock';
import type {SonarPlayer} from './SonarPlayer';
import type {RenderedTone, ToneSynthesizer} from './ToneSynthesizer';

/** Below the 100 ms within which `ToneSynthesizer` prevents clipping. */
const MAX_RENDER_DELAY_MS = 80;

interface Dependencies {
  synthesizer: ToneSynthesizer;
  audioOutput: AudioOutput;
  clock: Clock;
}

export function createSonarPlayer({
  synthesizer,
  audioOutput,
  clock,
}: Dependencies): SonarPlayer {
  let {voice, volume} = DEFAULT_SETTINGS;

  async function renderAndPlay(render: (timeMs: number) => RenderedTone) {
    try {
      const timeMs = clock.getMonotonicTimeMs();
      const tone = render(timeMs);
      // Awaiting a synchronous result would delay it until React has rendered.
      const pcmBase64 = typeof tone === 'string' ? tone : await tone;
      const delayMs = clock.getMonotonicTimeMs() - timeMs;
      if (pcmBase64 !== '' && delayMs <= MAX_RENDER_DELAY_MS) {
        audioOutput.playSamples(pcmBase64);
      }
    } catch {
      // The session continues silently when audio fails.
    }
  }

  return {
    systemMute: audioOutput.systemMute,
    setVoice(nextVoice) {
      voice = nextVoice;
    },
    setVolume(nextVolume) {
      volume = nextVolume;
    },
    playTone(frequencyHz, durationMs) {
      void renderAndPlay(timeMs =>
        synthesizer.renderTone(voice, frequencyHz, durationMs, volume, timeMs),
      );
    },
    playLossTone() {
      void renderAndPlay(timeMs => synthesizer.renderLossTone(volume, timeMs));
    },
  };
}
