import {SAMPLE_RATE_HZ, type AudioOutput} from '../../src/services/AudioOutput';
import {Emitter} from '../../src/utils/Emitter';

function decodeSamples(context: AudioContext, pcmBase64: string): AudioBuffer {
  const bytes = Uint8Array.from(atob(pcmBase64), byte => byte.charCodeAt(0));
  const samples = Float32Array.from(
    new Int16Array(bytes.buffer),
    sample => sample / 32768,
  );
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
  buffer.copyToChannel(samples, 0);
  return buffer;
}

export function createWebAudioOutput(): AudioOutput {
  let context: AudioContext | undefined;

  // Browsers start audio only after a user gesture.
  function startContext() {
    context ??= new AudioContext({sampleRate: SAMPLE_RATE_HZ});
    void context.resume();
  }
  for (const type of ['pointerup', 'mousedown', 'keydown']) {
    window.addEventListener(type, startContext, {capture: true});
  }

  return {
    // A browser does not report whether the computer is muted.
    systemMute: new Emitter<boolean>(),
    playSamples(pcmBase64) {
      // A suspended context would queue the buffer.
      if (context?.state !== 'running') {
        return;
      }
      const source = context.createBufferSource();
      source.buffer = decodeSamples(context, pcmBase64);
      source.connect(context.destination);
      source.start();
    },
  };
}
