import {flushPromises} from '../../test/fakes/VirtualClock';
import {
  StorageHarness,
  delayNextCall,
  launchStorage,
} from '../../test/fixtures/storageHarness';

async function launchWithFailedFinalSave(): Promise<StorageHarness> {
  const app = await launchStorage({}, {failsWrites: true});
  await app.saveSessions(['a']);
  return app;
}

it('is not saving during the launch', () => {
  expect(new StorageHarness().storageStatus.isSaving).toBe(false);
});

it('sets isSaving synchronously with the event that queues a write', async () => {
  const app = await launchStorage();
  app.startSession('a');
  expect(app.storageStatus.isSaving).toBe(true);
});

it('keeps isSaving until the last queued write completes', async () => {
  const app = await launchStorage();
  const completeFirstWrite = delayNextCall(app.keyValueStore, 'setMany');
  await app.saveSessions(['a'], 10);
  const completeLastWrite = delayNextCall(app.keyValueStore, 'setMany');
  const listener = jest.fn();
  app.stores.storageStatusStore.subscribe(state => listener(state.isSaving));
  await completeFirstWrite();
  expect(listener).not.toHaveBeenCalledWith(false);
  await completeLastWrite();
  expect(app.storageStatus.isSaving).toBe(false);
});

it('reports unsaved data after a failed write', async () => {
  const app = await launchWithFailedFinalSave();
  expect(app.storageStatus).toMatchObject({
    isSaving: false,
    hasUnsavedData: true,
    hasReadFailure: false,
  });
});

it('retries a failed final save with exponential backoff', async () => {
  const app = await launchWithFailedFinalSave();
  const attemptTimes: number[] = [];
  app.keyValueStore.interceptCall = () => {
    attemptTimes.push(app.clock.getMonotonicTimeMs() / 1000);
    return undefined;
  };
  await app.clock.advanceBy(200000);
  expect(attemptTimes).toEqual([1, 3, 7, 15, 31, 63, 123, 183]);
});

it('saves the session when a timed retry succeeds', async () => {
  const app = await launchWithFailedFinalSave();
  app.keyValueStore.failsWrites = false;
  await app.clock.advanceBy(1000);
  expect(app.storageStatus.hasUnsavedData).toBe(false);
  expect(await (await app.restart()).history.loadTimeline('a')).toHaveLength(3);
});

it('leaves no timer after a successful manual retry', async () => {
  const app = await launchWithFailedFinalSave();
  app.keyValueStore.failsWrites = false;
  app.storageStatus.retry();
  await flushPromises();
  expect(app.storageStatus.hasUnsavedData).toBe(false);
  expect(app.clock.timerCount).toBe(0);
});

it('sets no timer for a failed read with nothing to save', async () => {
  const app = await launchStorage({}, {failsReads: true});
  expect(app.clock.timerCount).toBe(0);
});

it('reports a failed read until a retry succeeds', async () => {
  const app = await launchStorage({}, {failsReads: true});
  expect(app.storageStatus.hasReadFailure).toBe(true);
  app.keyValueStore.failsReads = false;
  app.storageStatus.retry();
  await flushPromises();
  expect(app.storageStatus.hasReadFailure).toBe(false);
});

it.each(['settings', 'favorites'])(
  'reports unreadable %s until a retry repairs them',
  async key => {
    const app = await launchStorage({[key]: '{'});
    expect(app.storageStatus.hasReadFailure).toBe(true);
    app.storageStatus.retry();
    expect((await app.restart()).storageStatus.hasReadFailure).toBe(false);
  },
);
