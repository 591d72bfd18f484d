import type {EventSubscription} from 'react-native';
import {flushPromises, VirtualClock} from '../../../test/fakes/VirtualClock';
import type {SoundMode, Spec} from '../../specs/NativeAudioOutputAndroid';
import {Emitter} from '../../utils/Emitter';
import {
  AndroidAudioOutput,
  MAX_TRACK_COUNT,
  TRACK_LIFETIME_MS,
} from './AndroidAudioOutput';

const PCM_BASE64 = 'AAABAA==';
const AUDIBLE_MODE: SoundMode = {ringerMode: 2, interruptionFilter: 1};
const SILENT_MODE: SoundMode = {ringerMode: 0, interruptionFilter: 1};

function createOutput(initialMode = AUDIBLE_MODE) {
  const clock = new VirtualClock();
  const modeChanges = new Emitter<undefined>();
  const nativeModule = {
    startMonitoring: jest.fn(),
    getSoundMode: jest.fn(() => initialMode),
    playTrack: jest.fn((_trackId: number) => Promise.resolve()),
    releaseTrack: jest.fn(),
    onSoundModeChange: (listener: () => void) =>
      ({remove: modeChanges.subscribe(listener)}) as EventSubscription,
  } satisfies Spec;
  const output = new AndroidAudioOutput(nativeModule, clock);
  const muteEvents: boolean[] = [];
  output.systemMute.subscribe(isMuted => muteEvents.push(isMuted));

  function broadcastMode(mode: SoundMode) {
    nativeModule.getSoundMode.mockReturnValue(mode);
    modeChanges.emit(undefined);
  }
  return {clock, nativeModule, output, muteEvents, broadcastMode};
}

describe('system mute', () => {
  it.each([
    ['silent mode', 0, 1],
    ['vibrate mode', 1, 1],
    ['Do Not Disturb, priority only', 2, 2],
    ['Do Not Disturb, total silence', 2, 3],
    ['Do Not Disturb, alarms only', 2, 4],
  ])('drops a tone in %s', (_name, ringerMode, interruptionFilter) => {
    const {output, nativeModule} = createOutput({ringerMode, interruptionFilter});
    output.playSamples(PCM_BASE64);
    expect(nativeModule.playTrack).not.toHaveBeenCalled();
  });

  it('plays when the interruption filter is unknown', () => {
    const {output, nativeModule} = createOutput({ringerMode: 2, interruptionFilter: 0});
    output.playSamples(PCM_BASE64);
    expect(nativeModule.playTrack).toHaveBeenCalledTimes(1);
  });

  it('monitors the sound mode before any tone', () => {
    expect(createOutput().nativeModule.startMonitoring).toHaveBeenCalled();
  });

  it('tells a new subscriber that the phone is already muted', () => {
    expect(createOutput(SILENT_MODE).muteEvents).toEqual([true]);
  });

  it('emits each change once while no tone plays', () => {
    const {muteEvents, broadcastMode} = createOutput();
    [AUDIBLE_MODE, SILENT_MODE, SILENT_MODE, AUDIBLE_MODE].forEach(broadcastMode);
    expect(muteEvents).toEqual([true, false]);
  });

  it('mutes a tone before the broadcast has arrived', () => {
    const {output, nativeModule, muteEvents} = createOutput();
    nativeModule.getSoundMode.mockReturnValue(SILENT_MODE);
    output.playSamples(PCM_BASE64);
    expect(nativeModule.playTrack).not.toHaveBeenCalled();
    expect(muteEvents).toEqual([true]);
  });
});

describe('tracks', () => {
  it('plays overlapping buffers at once on separate tracks', () => {
    const {output, nativeModule} = createOutput();
    output.playSamples(PCM_BASE64);
    output.playSamples(PCM_BASE64);
    expect(nativeModule.playTrack.mock.calls).toEqual([
      [1, PCM_BASE64, 48000],
      [2, PCM_BASE64, 48000],
    ]);
  });

  it('releases a track at the end of its lifetime', async () => {
    const {output, nativeModule, clock} = createOutput();
    output.playSamples(PCM_BASE64);
    await clock.advanceBy(TRACK_LIFETIME_MS - 1);
    expect(nativeModule.releaseTrack).not.toHaveBeenCalled();
    await clock.advanceBy(1);
    expect(nativeModule.releaseTrack.mock.calls).toEqual([[1]]);
  });

  it('releases a track that fails to start', async () => {
    const {output, nativeModule} = createOutput();
    nativeModule.playTrack.mockRejectedValueOnce(new Error('E_AUDIO_TRACK'));
    output.playSamples(PCM_BASE64);
    await flushPromises();
    expect(nativeModule.releaseTrack.mock.calls).toEqual([[1]]);
  });

  it('drops buffers beyond MAX_TRACK_COUNT instead of queueing them', async () => {
    const {output, nativeModule, clock} = createOutput();
    for (let index = 0; index < MAX_TRACK_COUNT + 3; index++) {
      output.playSamples(PCM_BASE64);
    }
    await clock.advanceBy(5000);
    expect(nativeModule.playTrack).toHaveBeenCalledTimes(MAX_TRACK_COUNT);
  });

  it('plays every tone at the shortest probe interval', async () => {
    const {output, nativeModule, clock} = createOutput();
    for (let index = 0; index < 50; index++) {
      output.playSamples(PCM_BASE64);
      await clock.advanceBy(200);
    }
    expect(nativeModule.playTrack).toHaveBeenCalledTimes(50);
  });
});
