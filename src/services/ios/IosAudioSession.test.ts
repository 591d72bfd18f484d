import {FakeAudioSessionModule} from '../../../test/fakes/FakeAudioSessionModule';
import {flushPromises, VirtualClock} from '../../../test/fakes/VirtualClock';
import {Emitter} from '../../utils/Emitter';
import type {LifecycleState} from '../AppLifecycle';
import type {BackgroundActivity} from '../BackgroundExecution';
import {IosAudioSession} from './IosAudioSession';

const PCM = 'AAABAA==';
const MUTED_SOUND_MS = 10;
const RUNNING: BackgroundActivity = {
  host: '192.0.2.1',
  state: 'running',
  needsCpu: true,
  sonarOn: true,
  statusText: '',
};

function createSession() {
  const clock = new VirtualClock();
  const native = new FakeAudioSessionModule(clock);
  const lifecycle = new Emitter<LifecycleState>();
  const session = new IosAudioSession(native, clock, lifecycle);
  return {clock, native, lifecycle, session};
}

async function createRunningSession() {
  const fixture = createSession();
  fixture.session.setActivity(RUNNING);
  await fixture.clock.advanceBy(500);
  fixture.native.calls.length = 0;
  return fixture;
}

describe('category', () => {
  it('is ambient while the app is active', async () => {
    const {native} = await createRunningSession();
    expect(native.category).toBe('ambient');
  });

  it('becomes playback before the app reaches the background', async () => {
    const {native, lifecycle} = await createRunningSession();
    lifecycle.emit('inactive');
    expect(native.category).toBe('playback');
  });

  it('returns to ambient when the app becomes active', async () => {
    const {native, lifecycle} = await createRunningSession();
    lifecycle.emit('background');
    lifecycle.emit('active');
    expect(native.category).toBe('ambient');
  });

  it('stays ambient for a tone after Pause', async () => {
    const {native, lifecycle, session} = await createRunningSession();
    session.setActivity({...RUNNING, state: 'paused'});
    lifecycle.emit('inactive');
    session.playSamples(PCM);
    expect(native.category).toBe('ambient');
  });
});

describe('output', () => {
  it('stays off without a session', () => {
    const {native, lifecycle} = createSession();
    lifecycle.emit('background');
    expect(native.calls).toEqual([]);
  });

  it('renders with sonar off, without checking the switch', async () => {
    const {clock, native, session} = createSession();
    session.setActivity({...RUNNING, sonarOn: false});
    await clock.advanceBy(5000);
    expect(native).toMatchObject({category: 'ambient', measurementCount: 0});
  });

  it('is unaffected by status updates', async () => {
    const {native, session} = await createRunningSession();
    session.setActivity({...RUNNING, statusText: '21.4 ms'});
    expect(native.calls).toEqual([]);
  });

  it('stops on Pause', async () => {
    const {native, session} = await createRunningSession();
    session.setActivity({...RUNNING, state: 'paused', needsCpu: false});
    expect(native.category).toBeNull();
  });

  it('lets the last tone finish after Stop', async () => {
    const {clock, native, session} = await createRunningSession();
    session.playSamples(PCM);
    session.setActivity(null);
    await clock.advanceBy(200);
    expect(native.category).toBe('ambient');
  });

  it('holds nothing one second after Stop', async () => {
    const {clock, native, session} = await createRunningSession();
    session.playSamples(PCM);
    session.setActivity({...RUNNING, state: 'finishing'});
    session.setActivity(null);
    await clock.advanceBy(1000);
    expect(native).toMatchObject({category: null, hasBackgroundTask: false});
    expect(clock.timerCount).toBe(0);
  });

  it('plays a tone outside a session', () => {
    const {native, session} = createSession();
    session.playSamples(PCM);
    expect(native.playedSamples).toEqual([PCM]);
  });

  it('is released one second after the latest such tone', async () => {
    const {clock, native, session} = createSession();
    session.playSamples(PCM);
    await clock.advanceBy(900);
    session.playSamples(PCM);
    await clock.advanceBy(999);
    expect(native.category).toBe('ambient');
    await clock.advanceBy(1);
    expect(native.category).toBeNull();
  });

  it('continues when a session starts before the release', async () => {
    const {clock, native, session} = createSession();
    session.playSamples(PCM);
    session.setActivity(RUNNING);
    await clock.advanceBy(2000);
    expect(native.calls).not.toContain('stopOutput');
  });
});

describe('silent switch', () => {
  it('drops playback tones until the first result', () => {
    const {native, lifecycle, session} = createSession();
    session.setActivity(RUNNING);
    lifecycle.emit('inactive');
    session.playSamples(PCM);
    expect(native.playedSamples).toEqual([]);
  });

  it('plays background tones after an audible result', async () => {
    const {native, lifecycle, session} = await createRunningSession();
    lifecycle.emit('background');
    session.playSamples(PCM);
    expect(native.playedSamples).toEqual([PCM]);
  });

  it('leaves ambient tones to the system after a muted result', async () => {
    const {clock, native, session} = await createRunningSession();
    native.soundDurationMs = MUTED_SOUND_MS;
    await clock.advanceBy(1000);
    session.playSamples(PCM);
    expect(native.playedSamples).toEqual([PCM]);
  });

  it.each(['inactive', 'background'] as const)(
    'drops tones and keeps rendering when muted while %s',
    async state => {
      const {clock, native, lifecycle, session} = await createRunningSession();
      lifecycle.emit(state);
      await clock.advanceBy(1000);
      native.soundDurationMs = MUTED_SOUND_MS;
      await clock.advanceBy(1000);
      session.playSamples(PCM);
      expect(native.playedSamples).toEqual([]);
      expect(native.category).not.toBeNull();
    },
  );

  it('is reported through systemMute', async () => {
    const {clock, native, session} = await createRunningSession();
    const listener = jest.fn();
    session.systemMute.subscribe(listener);
    native.soundDurationMs = MUTED_SOUND_MS;
    await clock.advanceBy(1000);
    expect(listener.mock.calls).toEqual([[true]]);
  });
});

describe('background task', () => {
  it('is not held while the output renders', async () => {
    const {native} = await createRunningSession();
    expect(native.hasBackgroundTask).toBe(false);
  });

  it('begins before the output stops for the last save', async () => {
    const {native, session} = await createRunningSession();
    session.setActivity({...RUNNING, state: 'finishing'});
    expect(native.calls).toEqual(['beginBackgroundTask', 'stopOutput']);
  });

  it('ends when a paused session has no work left', async () => {
    const {native, session} = await createRunningSession();
    session.setActivity({...RUNNING, state: 'paused'});
    session.setActivity({...RUNNING, state: 'paused', needsCpu: false});
    expect(native.hasBackgroundTask).toBe(false);
  });

  it('lasts from an interruption until the restart', async () => {
    const {native, lifecycle} = await createRunningSession();
    lifecycle.emit('background');
    native.events.emit('interruptionBegan');
    await flushPromises();
    expect(native.hasBackgroundTask).toBe(true);

    native.events.emit('interruptionEnded');
    await flushPromises();
    expect(native.hasBackgroundTask).toBe(false);
  });
});
