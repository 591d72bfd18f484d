import {createStore} from 'zustand/vanilla';
import {createControllerHarness} from '../../test/fakes/controllerHarness';
import {buildReply, buildSession} from '../../test/fakes/factories';
import {MemoryKeyValueStore} from '../../test/fakes/MemoryKeyValueStore';
import {RecordingBackgroundExecution} from '../../test/fakes/RecordingBackgroundExecution';
import {flushPromises} from '../../test/fakes/VirtualClock';
import type {Reply} from '../domain/reply';
import type {Session, SessionEvent, Stats} from '../domain/session';
import {DEFAULT_SETTINGS} from '../domain/settings';
import {Emitter} from '../utils/Emitter';
import {connectBackgroundExecution} from './connectBackgroundExecution';
import {createPersistentStores} from './persistentStores';

function buildStats(overrides: Partial<Stats>): Stats {
  return {...buildSession().stats, ...overrides};
}

function createHarness() {
  const dependencies = {
    sessionEvents: new Emitter<SessionEvent>(),
    sessionControls: {pause: jest.fn(), resume: jest.fn(), stop: jest.fn()},
    settingsStore: createStore(() => ({settings: DEFAULT_SETTINGS})),
    storageStatusStore: createStore(() => ({isSaving: false})),
    backgroundExecution: new RecordingBackgroundExecution(),
  };
  connectBackgroundExecution(dependencies);
  const {sessionEvents, storageStatusStore} = dependencies;
  return {
    ...dependencies,
    setSaving: (isSaving: boolean) => storageStatusStore.setState({isSaving}),
    changeState: (overrides: Partial<Session> = {}) =>
      sessionEvents.emit({
        type: 'stateChanged',
        session: buildSession(overrides),
      }),
    completeProbe: (reply: Reply, overrides: Partial<Session> = {}) =>
      sessionEvents.emit({
        type: 'probeCompleted',
        session: buildSession(overrides),
        reply,
      }),
  };
}

describe('a running session', () => {
  it('reaches the platform synchronously, before resolution ends', () => {
    const {changeState, backgroundExecution} = createHarness();
    changeState({host: 'host.test', resolvedIp: null});
    expect(backgroundExecution.activity).toEqual({
      host: 'host.test',
      state: 'running',
      needsCpu: true,
      sonarOn: true,
      statusText: 'Resolving…',
    });
  });

  it.each([
    [21.44, 0, '21.4 ms · 0.0% loss'],
    [null, 100 / 3, 'No reply · 33.3% loss'],
  ])('describes RTT %s and loss %d as "%s"', (rttMs, lossPct, statusText) => {
    const {completeProbe, backgroundExecution} = createHarness();
    completeProbe(buildReply(1, rttMs), {stats: buildStats({lossPct})});
    expect(backgroundExecution.activity?.statusText).toBe(statusText);
  });

  it('keeps the latest RTT when an earlier probe times out', () => {
    const {completeProbe, backgroundExecution} = createHarness();
    completeProbe(buildReply(2, 20));
    completeProbe(buildReply(1, null), {stats: buildStats({lossPct: 50})});
    expect(backgroundExecution.activity?.statusText).toBe(
      '20.0 ms · 50.0% loss',
    );
  });

  it('reports a sonar change at once', () => {
    const {changeState, settingsStore, backgroundExecution} = createHarness();
    changeState();
    settingsStore.setState({settings: {...DEFAULT_SETTINGS, sonarOn: false}});
    expect(backgroundExecution.activity?.sonarOn).toBe(false);
  });

  it('does not repeat an unchanged activity', () => {
    const {changeState, setSaving, backgroundExecution} = createHarness();
    changeState();
    setSaving(true);
    setSaving(false);
    expect(backgroundExecution.activities).toHaveLength(1);
  });
});

describe('a paused session', () => {
  const withPendingProbe = {
    state: 'paused',
    stats: buildStats({sent: 1}),
  } as const;

  it('needs the CPU until its pending probe completes', () => {
    const {changeState, completeProbe, backgroundExecution} = createHarness();
    changeState(withPendingProbe);
    completeProbe(buildReply(1, 20), {
      state: 'paused',
      stats: buildStats({sent: 1, received: 1}),
    });
    expect(backgroundExecution.activities).toMatchObject([
      {state: 'paused', needsCpu: true, statusText: 'Paused'},
      {state: 'paused', needsCpu: false, statusText: 'Paused · 0.0% loss'},
    ]);
  });

  it('releases the CPU when its pending probe is discarded', () => {
    const {changeState, sessionEvents, backgroundExecution} = createHarness();
    changeState(withPendingProbe);
    sessionEvents.emit({
      type: 'probeDiscarded',
      session: buildSession({state: 'paused'}),
    });
    expect(backgroundExecution.activity?.needsCpu).toBe(false);
  });

  it('needs the CPU until its save completes', () => {
    const {changeState, setSaving, backgroundExecution} = createHarness();
    setSaving(true);
    changeState({state: 'paused'});
    setSaving(false);
    expect(backgroundExecution.activities).toMatchObject([
      {needsCpu: true},
      {needsCpu: false},
    ]);
  });
});

describe('the end of a session', () => {
  it.each(['ended', 'failed'] as const)(
    'releases everything after the last save when %s',
    async state => {
      const {changeState, setSaving, backgroundExecution} = createHarness();
      changeState();
      setSaving(true);
      changeState({state});
      await flushPromises();
      setSaving(false);
      await flushPromises();
      expect(backgroundExecution.activities).toMatchObject([
        {state: 'running'},
        {state: 'finishing', needsCpu: true, statusText: 'Saving…'},
        null,
      ]);
    },
  );

  it('holds nothing for a later write', async () => {
    const {changeState, setSaving, backgroundExecution} = createHarness();
    changeState();
    changeState({state: 'ended'});
    await flushPromises();
    setSaving(true);
    await flushPromises();
    expect(backgroundExecution.activity).toBeNull();
  });
});

describe('a target change', () => {
  it.each([true, false])(
    'stays running throughout when isSaving is %s',
    async isSaving => {
      const {changeState, setSaving, backgroundExecution} = createHarness();
      changeState();
      setSaving(isSaving);
      changeState({state: 'ended'});
      changeState({id: 'session-2', host: '192.0.2.2'});
      await flushPromises();
      expect(backgroundExecution.activities).toMatchObject([
        {host: '192.0.2.1', state: 'running'},
        {host: '192.0.2.2', state: 'running'},
      ]);
    },
  );

  it("does not show the previous host's RTT", () => {
    const {changeState, completeProbe, backgroundExecution} = createHarness();
    completeProbe(buildReply(1, 20));
    changeState({id: 'session-2', host: '192.0.2.2'});
    expect(backgroundExecution.activity?.statusText).toBe(
      'Waiting for a reply…',
    );
  });
});

it('does not call the platform without a session', async () => {
  const {setSaving, backgroundExecution} = createHarness();
  setSaving(true);
  await flushPromises();
  expect(backgroundExecution.activities).toEqual([]);
});

it.each(['pause', 'resume', 'stop'] as const)(
  'forwards the %s command',
  command => {
    const {sessionControls, backgroundExecution} = createHarness();
    backgroundExecution.commands.emit(command);
    expect(sessionControls[command]).toHaveBeenCalledTimes(1);
  },
);

it('follows the real controller and storage from Start to Stop', async () => {
  const {clock, controller} = createControllerHarness();
  const sessionEvents = controller.events;
  const backgroundExecution = new RecordingBackgroundExecution();
  connectBackgroundExecution({
    ...createPersistentStores({
      keyValueStore: new MemoryKeyValueStore(),
      clock,
      appLifecycle: new Emitter(),
      sessionEvents,
    }),
    sessionEvents,
    sessionControls: controller,
    backgroundExecution,
  });
  for (const host of ['192.0.2.1', '192.0.2.2']) {
    controller.start(host);
    await clock.advanceBy(2500);
  }
  for (const command of ['pause', 'stop'] as const) {
    backgroundExecution.commands.emit(command);
    await clock.advanceBy(1000);
  }
  const states = backgroundExecution.activities.map(
    activity => activity?.state ?? null,
  );
  expect(states.filter((state, index) => state !== states[index - 1])).toEqual([
    'running',
    'paused',
    'finishing',
    null,
  ]);
});
