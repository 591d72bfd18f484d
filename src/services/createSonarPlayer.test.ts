import {flushPromises, VirtualClock} from '../../test/fakes/VirtualClock';
import {Emitter} from '../utils/Emitter';
import {createSonarPlayer} from './createSonarPlayer';
import type {RenderedTone} from './ToneSynthesizer';

function createHarness(render: (clock: VirtualClock) => RenderedTone) {
  const clock = new VirtualClock();
  const synthesizer = {
    renderTone: jest.fn(() => render(clock)),
    renderLossTone: jest.fn(() => render(clock)),
  };
  const audioOutput = {
    systemMute: new Emitter<boolean>(),
    playSamples: jest.fn(),
  };
  const player = createSonarPlayer({synthesizer, audioOutput, clock});
  return {clock, synthesizer, audioOutput, player};
}

function renderAfter(delayMs: number) {
  return async (clock: VirtualClock) => {
    await clock.waitUntil(delayMs, new AbortController().signal);
    return 'AAAA';
  };
}

function throwError(): never {
  throw new Error('Audio is unavailable');
}

describe('createSonarPlayer', () => {
  it('renders a tone with the current voice, volume and time', async () => {
    const {clock, synthesizer, player} = createHarness(() => 'AAAA');
    await clock.advanceBy(300);
    player.setVoice('pluck');
    player.setVolume(0.8);
    player.playTone(900, 120);
    expect(synthesizer.renderTone.mock.calls).toEqual([
      ['pluck', 900, 120, 0.8, 300],
    ]);
  });

  it('renders the loss tone at the current volume', () => {
    const {synthesizer, player} = createHarness(() => 'AAAA');
    player.setVolume(0.3);
    player.playLossTone();
    expect(synthesizer.renderLossTone.mock.calls).toEqual([[0.3, 0]]);
  });

  it('plays a synchronous result before returning', () => {
    const {audioOutput, player} = createHarness(() => 'AAAA');
    player.playTone(900, 120);
    expect(audioOutput.playSamples.mock.calls).toEqual([['AAAA']]);
  });

  it.each([
    ['plays', 80, 1],
    ['drops', 81, 0],
  ])('%s a result that takes %d ms', async (_, delayMs, playCount) => {
    const {clock, audioOutput, player} = createHarness(renderAfter(delayMs));
    player.playTone(900, 120);
    await clock.advanceBy(1000);
    expect(audioOutput.playSamples).toHaveBeenCalledTimes(playCount);
  });

  it('plays nothing when the synthesizer drops the tone', () => {
    const {audioOutput, player} = createHarness(() => '');
    player.playTone(900, 120);
    expect(audioOutput.playSamples).not.toHaveBeenCalled();
  });

  it.each([
    ['throws', throwError],
    ['rejects', () => Promise.resolve().then(throwError)],
  ])('stays silent when the synthesizer %s', async (_, render) => {
    const {audioOutput, player} = createHarness(render);
    player.playLossTone();
    await flushPromises();
    expect(audioOutput.playSamples).not.toHaveBeenCalled();
  });

  it('plays the next tone after the output throws', () => {
    const {audioOutput, player} = createHarness(() => 'AAAA');
    audioOutput.playSamples.mockImplementationOnce(throwError);
    player.playTone(900, 120);
    player.playTone(900, 120);
    expect(audioOutput.playSamples).toHaveReturnedTimes(1);
  });

  it("reports the output's system mute", () => {
    const {audioOutput, player} = createHarness(() => 'AAAA');
    const listener = jest.fn();
    player.systemMute.subscribe(listener);
    audioOutput.systemMute.emit(true);
    expect(listener.mock.calls).toEqual([[true]]);
  });
});
