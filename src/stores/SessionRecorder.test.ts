import {START_TIME_MS, buildReply} from '../../test/fakes/factories';
import {isWriteCall} from '../../test/fakes/MemoryKeyValueStore';
import {flushPromises} from '../../test/fakes/VirtualClock';
import type {StorageHarness} from '../../test/fixtures/storageHarness';
import {
  delayNextCall,
  launchStorage,
  recordCalls,
} from '../../test/fixtures/storageHarness';
import type {Gap} from '../domain/reply';

function readStoredSession(app: StorageHarness) {
  return JSON.parse(app.keyValueStore.values.get('session:a') ?? 'null');
}

async function launchWithSession() {
  const app = await launchStorage();
  const run = app.startSession('a');
  await flushPromises();
  return {app, run};
}

it.each(['running', 'paused', 'ended', 'failed'] as const)(
  'saves on a change to %s',
  async state => {
    const {app, run} = await launchWithSession();
    await run.completeProbes(3);
    run.changeState({state});
    await flushPromises();
    expect(readStoredSession(app)).toMatchObject({state, stats: {sent: 3}});
  },
);

it('saves every 10 completed probes', async () => {
  const {app, run} = await launchWithSession();
  await run.completeProbes(29);
  await flushPromises();
  expect(readStoredSession(app).stats.sent).toBe(20);
});

it('saves on entering the background', async () => {
  const {app, run} = await launchWithSession();
  await run.completeProbes(3);
  app.appLifecycle.emit('background');
  await flushPromises();
  expect(readStoredSession(app).stats.sent).toBe(3);
});

it('writes nothing on entering the background without new events', async () => {
  const {app} = await launchWithSession();
  const calls = recordCalls(app.keyValueStore);
  app.appLifecycle.emit('background');
  await flushPromises();
  expect(calls).toEqual([]);
});

it('writes each save as one batch, without the index', async () => {
  const {app, run} = await launchWithSession();
  await run.completeProbes(40);
  const calls = recordCalls(app.keyValueStore);
  await run.completeProbes(10);
  expect(calls).toEqual([
    {method: 'setMany', keys: ['session:a', 'replies:a:1', 'formatVersion']},
  ]);
});

it('starts no write while another is in progress', async () => {
  const {app, run} = await launchWithSession();
  const completeWrite = delayNextCall(app.keyValueStore, 'setMany');
  await run.completeProbes(10);
  const calls = recordCalls(app.keyValueStore);
  await run.completeProbes(50);
  expect(calls.filter(isWriteCall)).toHaveLength(0);
  await completeWrite();
  expect(await (await app.restart()).history.loadTimeline('a')).toHaveLength(
    60,
  );
});

it('excludes pending probes from the saved statistics', async () => {
  const {app, run} = await launchWithSession();
  run.completeProbe(buildReply(1, 20), 4);
  run.changeState({state: 'paused'});
  await flushPromises();
  expect(readStoredSession(app).stats).toMatchObject({sent: 1, received: 1});
});

it('saves gaps', async () => {
  const {app, run} = await launchWithSession();
  const gap: Gap = {
    status: 'gap',
    cause: 'suspension',
    afterSeq: 0,
    startedAt: START_TIME_MS,
    durationMs: 5000,
  };
  run.endGap(gap);
  await run.stop();
  expect(await (await app.restart()).history.loadTimeline('a')).toEqual([gap]);
});

it('writes everything outstanding with the save after a failure', async () => {
  const {app, run} = await launchWithSession();
  app.keyValueStore.failsWrites = true;
  await run.completeProbes(90);
  app.keyValueStore.failsWrites = false;
  await run.completeProbes(10);
  const {history} = await app.restart();
  expect(await history.loadTimeline('a')).toHaveLength(100);
});

it.each(['running', 'paused'] as const)(
  'ends an interrupted %s session at its last saved activity',
  async state => {
    const {app, run} = await launchWithSession();
    run.changeState({state});
    await run.completeProbes(17);
    const restartedApp = await app.restart();
    await restartedApp.history.loadSessions();
    expect(restartedApp.history.sessions).toMatchObject([
      {
        state: 'ended',
        endedAt: new Date(START_TIME_MS + 9000).toISOString(),
        stats: {sent: 10, received: 10, lost: 0},
      },
    ]);
  },
);

it('ignores a late event of a deleted session', async () => {
  const {app, run} = await launchWithSession();
  await run.stop();
  app.history.deleteSession('a');
  await run.stop();
  expect(await (await app.restart()).loadSessionIds()).toEqual([]);
});

it.each([3720, 3759, 7441])(
  'retains the last 3,600 of %d replies that complete out of order',
  async replyCount => {
    const {app, run} = await launchWithSession();
    // Every second probe times out 50 probes after it was sent.
    const replies = Array.from({length: replyCount}, (_, index) =>
      buildReply(index + 1, index % 2 ? null : 20),
    );
    const getCompletionOrder = (seq: number) => (seq % 2 ? seq : seq + 50);
    [...replies]
      .sort((a, b) => getCompletionOrder(a.seq) - getCompletionOrder(b.seq))
      .forEach(reply => run.completeProbe(reply));
    await run.stop();
    const {history} = await app.restart();
    expect(await history.loadTimeline('a')).toEqual(replies.slice(-3600));
    expect(readStoredSession(app).stats.sent).toBe(replyCount);
  },
);
