import {buildReply, buildSession} from '../../test/fakes/factories';
import {MemoryKeyValueStore} from '../../test/fakes/MemoryKeyValueStore';
import {RecordingSonarPlayer} from '../../test/fakes/RecordingSonarPlayer';
import {VirtualClock} from '../../test/fakes/VirtualClock';
import type {Reply} from '../domain/reply';
import type {SessionEvent} from '../domain/session';
import type {Settings} from '../domain/settings';
import {Emitter} from '../utils/Emitter';
import {connectSonar} from './connectSonar';
import {createPersistentStores} from './persistentStores';

function createHarness(initialSettings: Partial<Settings> = {}) {
  const sessionEvents = new Emitter<SessionEvent>();
  const {settingsStore} = createPersistentStores({
    keyValueStore: new MemoryKeyValueStore(),
    clock: new VirtualClock(),
    appLifecycle: new Emitter(),
    sessionEvents,
  });
  const {updateSettings} = settingsStore.getState();
  updateSettings(initialSettings);
  const sonarPlayer = new RecordingSonarPlayer();
  return {
    ...connectSonar({sessionEvents, settingsStore, sonarPlayer}),
    sessionEvents,
    tones: sonarPlayer.tones,
    completeProbe: (reply: Reply = buildReply(1, 100)) =>
      sessionEvents.emit({
        type: 'probeCompleted',
        session: buildSession(),
        reply,
      }),
    updateSettings,
  };
}

describe('connectSonar', () => {
  it("plays a 120 ms tone at the pitch of a reply's RTT", () => {
    const {completeProbe, tones} = createHarness({voice: 'square', volume: 1});
    completeProbe(buildReply(1, 100));
    expect(tones).toEqual([
      {
        type: 'tone',
        frequencyHz: 1040,
        durationMs: 120,
        voice: 'square',
        volume: 1,
      },
    ]);
  });

  it.each<Reply>([
    {seq: 1, sentAt: 0, status: 'timeout'},
    {seq: 1, sentAt: 0, status: 'error', reason: 'unreachable'},
  ])('plays the loss tone for status $status', reply => {
    const {completeProbe, tones} = createHarness();
    completeProbe(reply);
    expect(tones).toMatchObject([{type: 'lossTone'}]);
  });

  it.each(['stateChanged', 'probeDiscarded'] as const)(
    'plays nothing for %s',
    type => {
      const {sessionEvents, tones} = createHarness();
      sessionEvents.emit({type, session: buildSession()});
      expect(tones).toEqual([]);
    },
  );

  it('applies a new voice and volume to the next tone', () => {
    const {completeProbe, updateSettings, tones} = createHarness();
    updateSettings({voice: 'pluck', volume: 0.2});
    completeProbe();
    expect(tones).toMatchObject([{voice: 'pluck', volume: 0.2}]);
  });

  it('is silent from the moment the sonar is turned off', () => {
    const {completeProbe, updateSettings, tones} = createHarness();
    updateSettings({sonarOn: false});
    completeProbe(buildReply(1, 20));
    completeProbe(buildReply(2, null));
    expect(tones).toEqual([]);
  });

  it('plays a sample of the current voice, also with the sonar off', () => {
    const {playSample, updateSettings, tones} = createHarness({sonarOn: false});
    updateSettings({voice: 'triangle'});
    playSample();
    expect(tones).toMatchObject([{type: 'tone', voice: 'triangle'}]);
  });
});
