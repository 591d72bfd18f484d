import fc from 'fast-check';
import {buildReplies} from '../../test/fakes/factories';
import type {StoreFault} from '../../test/fakes/MemoryKeyValueStore';
import {isWriteCall} from '../../test/fakes/MemoryKeyValueStore';
import {flushPromises} from '../../test/fakes/VirtualClock';
import type {StorageHarness} from '../../test/fixtures/storageHarness';
import {
  buildStoredSessions,
  launchStorage,
} from '../../test/fixtures/storageHarness';

const EARLIER_IDS = ['pruned', 'deleted', 'kept'];

const stepsArbitrary = fc.array(
  fc.record({
    rtts: fc.array(fc.option(fc.nat(999)), {maxLength: 25, size: 'max'}),
    action: fc.constantFrom('pause', 'background', 'delete', 'favorite'),
  }),
  {minLength: 1, maxLength: 6},
);

type Steps = typeof stepsArbitrary extends fc.Arbitrary<infer T> ? T : never;

/** Runs one session, and injects `fault` into the write at `faultIndex`. */
async function runScript(steps: Steps, faultIndex = -1, fault?: StoreFault) {
  const app = await launchStorage(await buildStoredSessions(EARLIER_IDS));
  const result = {app, writeCount: 0, savedReplyCount: 0};
  let replyCount = 0;
  app.keyValueStore.interceptCall = call => {
    if (isWriteCall(call) && result.writeCount++ === faultIndex) {
      return fault;
    }
    if (call.method === 'setMany' && call.keys.includes('session:new')) {
      result.savedReplyCount = replyCount;
    }
    return undefined;
  };

  app.settingsState.updateSettings({historyLimit: 3});
  const run = app.startSession('new');
  await flushPromises();
  for (const {rtts, action} of steps) {
    for (const rttMs of rtts) {
      replyCount++;
      await run.completeProbes(1, rttMs);
    }
    if (action === 'pause') {
      run.changeState({state: 'paused'});
      await flushPromises();
      run.changeState({state: 'running'});
    } else if (action === 'background') {
      app.appLifecycle.emit('background');
    } else if (action === 'delete') {
      app.history.deleteSession('deleted');
    } else {
      app.favoritesState.toggleFavorite('router');
    }
    await flushPromises();
  }
  await run.stop();
  await app.clock.advanceBy(60000);
  return result;
}

/** Checks totals against replies, and that every key belongs to a session. */
async function expectConsistentStore(app: StorageHarness): Promise<void> {
  const ids = await app.loadSessionIds();
  expect(app.storageStatus.hasReadFailure).toBe(false);
  expect(app.history).toMatchObject({status: 'ready', unreadableCount: 0});
  expect(ids).toContain('kept');
  for (const {id, state, stats} of app.history.sessions) {
    expect(state).toBe('ended');
    expect(await app.history.loadTimeline(id)).toHaveLength(stats.sent);
  }
  for (const key of app.keyValueStore.values.keys()) {
    const ownerId = /^(?:session|replies):([^:]+)/.exec(key)?.[1];
    expect([undefined, ...ids]).toContain(ownerId);
  }
}

it('loses nothing when any one write fails', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const expected = await runScript(steps);
      for (let index = 0; index < expected.writeCount; index++) {
        const {app} = await runScript(steps, index, 'fail');
        expect(app.keyValueStore.getSnapshot()).toEqual(
          expected.app.keyValueStore.getSnapshot(),
        );
        expect(app.storageStatus.hasUnsavedData).toBe(false);
        expect(app.clock.timerCount).toBe(0);
      }
    }),
    {numRuns: 15},
  );
});

it('loses only what followed the last save when any write is interrupted', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const replies = buildReplies(steps.flatMap(step => step.rtts));
      const {writeCount} = await runScript(steps);
      for (let index = 0; index < writeCount; index++) {
        const {app, savedReplyCount} = await runScript(steps, index, 'hang');
        const restartedApp = await app.restart();
        await expectConsistentStore(restartedApp);
        expect(await restartedApp.history.loadTimeline('kept')).toEqual(
          buildReplies([20, 20, 20]),
        );
        expect(await restartedApp.history.loadTimeline('new')).toEqual(
          replies.slice(0, savedReplyCount),
        );
      }
    }),
    {numRuns: 15},
  );
});
