import {buildReply} from '../../test/fakes/factories';
import {MemoryKeyValueStore} from '../../test/fakes/MemoryKeyValueStore';
import {flushPromises} from '../../test/fakes/VirtualClock';
import {
  StorageHarness,
  launchStorage,
  recordCalls,
} from '../../test/fixtures/storageHarness';
import type {Reply} from '../domain/reply';
import type {Session} from '../domain/session';

const LONG_FRACTION = 1234.5678901234567;
const LARGEST_SESSION: Partial<Session> = {
  host: 'a'.repeat(253),
  resolvedIp: '2001:db8:ffff:ffff:ffff:ffff:ffff:ffff',
  stats: {
    sent: 10000000,
    received: 5000000,
    lost: 5000000,
    lossPct: 100 / 3,
    minMs: 1234.567,
    avgMs: LONG_FRACTION,
    maxMs: 9999.999,
    jitterMs: LONG_FRACTION,
    stabilityPct: 100 / 3,
  },
  finalScore: 100,
  finalGrade: 'A+',
  longestOutageMs: 100000000,
  sparkline: Array(32).fill({maxMs: 9999.999, hasLoss: true}),
};

it.each([
  {status: 'ok', rttMs: 9999.999, bytes: 1480},
  {status: 'error', reason: 'notPermitted'},
] as const)('writes at most 300 bytes per $status reply', async outcome => {
  const app = await launchStorage();
  const run = app.startSession('0'.repeat(36), LARGEST_SESSION);
  await flushPromises();
  for (let seq = 10000001; seq <= 10008000; seq += 40) {
    const initialBytes = app.keyValueStore.bytesWritten;
    for (let offset = 0; offset < 40; offset++) {
      const {sentAt} = buildReply(seq + offset, null);
      const reply: Reply = {seq: seq + offset, sentAt, ...outcome};
      run.completeProbe(reply);
      await flushPromises();
    }
    const byteCount = app.keyValueStore.bytesWritten - initialBytes;
    expect(byteCount / 40).toBeLessThanOrEqual(300);
  }
});

it('stores no more keys once a session passes the reply cap', async () => {
  const app = await launchStorage();
  const run = app.startSession('a');
  await run.completeProbes(4000);
  const keyCount = app.keyValueStore.values.size;
  await run.completeProbes(4000);
  expect(app.keyValueStore.values.size).toBe(keyCount);
});

it('bounds the unsaved data while writes keep failing', async () => {
  const app = await launchStorage({}, {failsWrites: true});
  const run = app.startSession('a');
  await run.completeProbes(4000);
  const calls = recordCalls(app.keyValueStore);
  await run.completeProbes(4000);
  expect(calls.at(-1)?.keys).toEqual(calls[0]?.keys);
  expect(app.clock.timerCount).toBe(1);
});

it('makes the same calls at launch with 1,000 sessions as with none', async () => {
  async function recordLaunchCalls(values: Record<string, string>) {
    const app = new StorageHarness(new MemoryKeyValueStore(values));
    const calls = recordCalls(app.keyValueStore);
    await flushPromises();
    return calls;
  }
  const app = await launchStorage();
  app.settingsState.updateSettings({historyLimit: 1000});
  await app.saveSessions(Array.from({length: 999}, (_, index) => `s${index}`));
  await app.startSession('interrupted').completeProbes(10);
  expect(await recordLaunchCalls(app.keyValueStore.getSnapshot())).toEqual(
    await recordLaunchCalls({}),
  );
});
