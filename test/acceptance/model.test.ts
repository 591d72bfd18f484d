import fc from 'fast-check';
import {getPendingCount, isSessionActive} from '../../src/domain/session';
import {isReply} from '../../src/domain/streamRows';
import {createAppStores} from '../../src/stores/appStores';
import {createFakeServices} from '../fakes/fakeServices';
import {MemoryKeyValueStore} from '../fakes/MemoryKeyValueStore';
import {VirtualClock} from '../fakes/VirtualClock';

const HOSTS = ['192.0.2.1', 'example.com', 'router', 'typo.invalid'];
const OUTCOMES = [0, 20, 700, 1900, 'timeout', 'unreachable', 'discarded'];

/** One app process, and what the user has asked of it. */
class App {
  deletedIds = new Set();

  constructor(storedValues = {}, wallTimeMs = undefined) {
    const store = new MemoryKeyValueStore(storedValues);
    Object.assign(
      this,
      createFakeServices(store, new VirtualClock(wallTimeMs)),
    );
    this.stores = createAppStores(this);
    this.controller = this.stores.sessionController;
  }

  get live() {
    return this.controller.store.getState().live;
  }

  get history() {
    return this.stores.historyStore.getState();
  }

  get storage() {
    return this.stores.storageStatusStore.getState();
  }

  /** Kills the process, and launches another on what it had stored. */
  restart() {
    const app = new App(
      this.keyValueStore.getSnapshot(),
      this.clock.getWallTimeMs(),
    );
    if (!this.storage.hasUnsavedData) {
      app.deletedIds = this.deletedIds;
    }
    return app;
  }

  recordDeletion(sessions) {
    sessions
      .filter(session => !isSessionActive(session))
      .forEach(session => this.deletedIds.add(session.id));
  }
}

function pickItem(items, index) {
  return items[index % items.length];
}

const ACTIONS = {
  start: (app, value) => app.controller.start(pickItem(HOSTS, value)),
  stop: app => app.controller.stop(),
  pause: app => app.controller.pause(),
  resume: app => app.controller.resume(),
  wait: (app, value) => app.clock.advanceBy(value),
  waitLong: (app, value) => app.clock.advanceBy(value * 4),
  suspend: (app, value) => app.clock.suspendFor(value),
  stepWallTime: (app, value) => app.clock.stepWallTime((value - 2500) * 1000),
  openHistory: app => app.history.loadSessions(),
  deleteSession(app, value) {
    const session = pickItem(app.history.sessions, value);
    if (session) {
      app.recordDeletion([session]);
      app.history.deleteSession(session.id);
    }
  },
  clearSessions(app) {
    app.recordDeletion(app.history.sessions);
    app.history.clearSessions();
  },
  changeSettings: (app, value) =>
    app.stores.settingsStore.getState().updateSettings({
      intervalMs: pickItem([200, 1000], value),
      historyLimit: pickItem([1, 3, 200], value),
    }),
  changeLifecycle: (app, value) =>
    app.appLifecycle.emit(pickItem(['active', 'background'], value)),
  changeNetwork: (app, value) => app.networkMonitor.setOnline(value % 3 > 0),
  changeOutcomes(app, value) {
    app.pingProbe.script = seq => pickItem(OUTCOMES, seq * value + value);
    app.pingProbe.resolutionDelayMs = value % 2 ? value : 0;
  },
  changeStorageFaults(app, value) {
    app.keyValueStore.failsWrites = value % 2 === 0;
    app.keyValueStore.failsReads = value % 5 === 0;
  },
};

function expectConsistentLiveSession(app) {
  const {session, rows} = app.live;
  const replies = rows.getRows('all', Infinity).filter(isReply);
  const seqs = replies.map(reply => reply.seq);
  const received = replies.filter(reply => reply.status === 'ok').length;
  const maxPendingCount = isSessionActive(session) ? 51 : 0;
  expect(session.stats).toMatchObject({
    received,
    lost: replies.length - received,
  });
  expect(seqs).toEqual([...new Set(seqs)].sort((a, b) => b - a));
  expect(getPendingCount(session.stats)).toBeGreaterThanOrEqual(0);
  expect(getPendingCount(session.stats)).toBeLessThanOrEqual(maxPendingCount);
  expect(session.lastActivityAt >= session.startedAt).toBe(true);
}

function expectInvariants(app) {
  const isActive = app.live !== null && isSessionActive(app.live.session);
  const {sessions} = app.history;
  if (app.live) {
    expectConsistentLiveSession(app);
  }
  expect(sessions.filter(isSessionActive).map(({id}) => id)).toEqual(
    isActive ? [app.live.session.id] : [],
  );
  expect(sessions.filter(({id}) => app.deletedIds.has(id))).toEqual([]);
  expect(app.backgroundExecution.activity !== null).toBe(isActive);
  expect(app.pingProbe.isOpen && !isActive).toBe(false);
}

/** Once storage works again, a restart finds everything and nothing else. */
async function expectDurableHistory(app) {
  Object.assign(app.keyValueStore, {failsWrites: false, failsReads: false});
  app.controller.stop();
  app.storage.retry();
  await app.clock.advanceBy(70_000);
  await app.history.loadSessions();
  expect(app.clock.timerCount).toBe(0);

  const restarted = app.restart();
  await restarted.history.loadSessions();
  const {sessions} = restarted.history;
  expect(sessions).toEqual(app.history.sessions);
  for (const {id, stats} of sessions) {
    const timeline = await restarted.history.loadTimeline(id);
    expect(timeline.filter(isReply)).toHaveLength(stats.sent);
  }
  const storedIds = Object.keys(restarted.keyValueStore.getSnapshot())
    .filter(key => /^(session|replies):/.test(key))
    .map(key => key.split(':')[1]);
  expect(new Set(storedIds)).toEqual(new Set(sessions.map(({id}) => id)));
}

it('keeps its invariants under random actions and faults', async () => {
  const stepArbitrary = fc.record({
    name: fc.constantFrom('start', 'wait', 'restart', ...Object.keys(ACTIONS)),
    value: fc.nat(5000),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {maxLength: 80, size: 'max'}),
      async steps => {
        let app = new App();
        for (const {name, value} of steps) {
          if (name === 'restart') {
            app = app.restart();
            app.keyValueStore.failsReads = value % 4 === 0;
          } else {
            await ACTIONS[name](app, value);
          }
          await app.clock.advanceBy(0);
          expectInvariants(app);
        }
        await expectDurableHistory(app);
      },
    ),
    {numRuns: 150},
  );
});
