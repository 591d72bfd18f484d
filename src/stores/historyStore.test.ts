import {flushPromises} from '../../test/fakes/VirtualClock';
import type {StorageHarness} from '../../test/fixtures/storageHarness';
import {
  buildStoredSessions,
  delayNextCall,
  launchStorage,
  recordCalls,
} from '../../test/fixtures/storageHarness';

async function launchWithSessions(ids: string[]): Promise<StorageHarness> {
  return launchStorage(await buildStoredSessions(ids));
}

async function loadIdsAfterRestart(app: StorageHarness): Promise<string[]> {
  return (await app.restart()).loadSessionIds();
}

function getKeys(app: StorageHarness): string[] {
  return [...app.keyValueStore.values.keys()].sort();
}

describe('loading', () => {
  it('knows sessionCount before the summaries load', async () => {
    const app = await launchWithSessions(['a', 'b']);
    expect(app.history).toMatchObject({status: 'idle', sessionCount: 2});
  });

  it('goes through loading to ready', async () => {
    const app = await launchWithSessions(['a']);
    const load = app.history.loadSessions();
    expect(app.history.status).toBe('loading');
    await load;
    expect(app.history.status).toBe('ready');
  });

  it('lists the newest session first, including the live one', async () => {
    const app = await launchWithSessions(['a', 'b']);
    await app.startSession('live').completeProbes(12);
    await app.history.loadSessions();
    expect(app.history.sessions).toMatchObject([
      {id: 'live', state: 'running', stats: {sent: 10}},
      {id: 'b'},
      {id: 'a'},
    ]);
  });

  it('lists the newest sessions before it has read the rest', async () => {
    const ids = Array.from({length: 60}, (_, index) => `id-${index}`);
    const app = await launchWithSessions(ids);
    const ranges = new Set();
    app.stores.historyStore.subscribe(({sessions}) =>
      ranges.add([sessions[0]?.id, sessions.at(-1)?.id].join()),
    );
    await app.history.loadSessions();
    expect([...ranges]).toEqual([',', 'id-59,id-35', 'id-59,id-0']);
  });

  it('reads no replies for the list', async () => {
    const app = await launchWithSessions(['a']);
    const calls = recordCalls(app.keyValueStore);
    await app.history.loadSessions();
    expect(calls).toEqual([
      {method: 'getMany', keys: ['formatVersion', 'session:a']},
    ]);
  });

  it('includes unsaved replies in a timeline', async () => {
    const app = await launchStorage();
    const run = app.startSession('a');
    await run.completeProbes(20);
    app.keyValueStore.failsWrites = true;
    await run.completeProbes(77);
    expect(await app.history.loadTimeline('a')).toHaveLength(97);
  });

  it('rejects loadTimeline when the read fails', async () => {
    const app = await launchWithSessions(['a']);
    app.keyValueStore.failsReads = true;
    await expect(app.history.loadTimeline('a')).rejects.toThrow('getMany');
  });

  it('loads on a retry after a failed read', async () => {
    const values = await buildStoredSessions(['a']);
    const app = await launchStorage(values, {failsReads: true});
    await app.history.loadSessions();
    expect(app.history.status).toBe('failed');
    app.keyValueStore.failsReads = false;
    app.storageStatus.retry();
    await flushPromises();
    expect(app.history).toMatchObject({status: 'ready', sessions: [{id: 'a'}]});
  });

  it('does not overwrite an index that it failed to read', async () => {
    const values = await buildStoredSessions(['a']);
    const app = await launchStorage(values, {failsReads: true});
    await app.saveSessions(['b']);
    app.keyValueStore.failsReads = false;
    await app.clock.advanceBy(1000);
    expect(await loadIdsAfterRestart(app)).toEqual(['b', 'a']);
  });

  it.each(['{', 'null', '{"id":"b"}'])(
    'skips the record %s and leaves it in storage',
    async text => {
      const values = await buildStoredSessions(['a', 'b', 'c']);
      const app = await launchStorage({...values, 'session:b': text});
      await app.saveSessions(['d']);
      expect(await app.loadSessionIds()).toEqual(['d', 'c', 'a']);
      expect(app.history.unreadableCount).toBe(1);
      expect(app.keyValueStore.values.get('session:b')).toBe(text);
    },
  );

  it('rebuilds an unreadable index in start time order', async () => {
    const app = await launchStorage();
    await app.startSession('b', {startedAt: '2027-01-02T00:00:00.000Z'}).stop();
    await app.startSession('a', {startedAt: '2027-01-01T00:00:00.000Z'}).stop();
    app.keyValueStore.values.set('sessions:index', '["b');
    expect(await loadIdsAfterRestart(app)).toEqual(['b', 'a']);
  });
});

describe('deletion', () => {
  it('keeps the other session after a restart', async () => {
    const app = await launchWithSessions(['a', 'b']);
    app.history.deleteSession('a');
    expect(await loadIdsAfterRestart(app)).toEqual(['b']);
  });

  it('leaves no keys behind', async () => {
    const app = await launchStorage();
    await app.saveSessions(['a'], 4000);
    app.history.deleteSession('a');
    await flushPromises();
    expect(getKeys(app)).toEqual(['formatVersion', 'sessions:index']);
  });

  it('updates the index before it deletes keys', async () => {
    const app = await launchWithSessions(['a']);
    delayNextCall(app.keyValueStore, 'removeMany');
    app.history.deleteSession('a');
    await flushPromises();
    expect(app.keyValueStore.values.get('sessions:index')).toBe('[]');
    expect(getKeys(app)).toContain('session:a');
  });

  it('finishes an interrupted removal at the next launch', async () => {
    const app = await launchWithSessions(['a']);
    delayNextCall(app.keyValueStore, 'removeMany');
    app.history.deleteSession('a');
    expect(getKeys(await app.restart())).toEqual([
      'formatVersion',
      'sessions:index',
    ]);
  });

  it('is not undone by a write in progress', async () => {
    const app = await launchStorage();
    const completeWrite = delayNextCall(app.keyValueStore, 'setMany');
    await app.saveSessions(['a'], 15);
    app.history.deleteSession('a');
    await completeWrite();
    expect(getKeys(app)).toEqual(['formatVersion', 'sessions:index']);
  });

  it('is not undone by the retry of a failed write', async () => {
    const app = await launchStorage({}, {failsWrites: true});
    await app.saveSessions(['a']);
    app.history.deleteSession('a');
    app.keyValueStore.failsWrites = false;
    await app.clock.advanceBy(60000);
    expect(getKeys(app)).toEqual(['formatVersion', 'sessions:index']);
  });

  it('ignores the active session', async () => {
    const app = await launchStorage();
    app.startSession('live');
    app.history.deleteSession('live');
    expect(await loadIdsAfterRestart(app)).toEqual(['live']);
  });

  it('clears every session but the active one', async () => {
    const app = await launchWithSessions(['a', 'b']);
    app.startSession('live').changeState({state: 'paused'});
    app.history.clearSessions();
    expect(await loadIdsAfterRestart(app)).toEqual(['live']);
  });

  it('clears unreadable sessions', async () => {
    const values = await buildStoredSessions(['a']);
    const app = await launchStorage({...values, 'session:a': '{'});
    await app.history.loadSessions();
    app.history.clearSessions();
    await flushPromises();
    expect(app.history.unreadableCount).toBe(0);
    expect(getKeys(app)).toEqual(['formatVersion', 'sessions:index']);
  });

  it('keeps favorites when it clears sessions', async () => {
    const app = await launchWithSessions(['a']);
    app.favoritesState.toggleFavorite('router');
    app.history.clearSessions();
    expect((await app.restart()).favoritesState.favorites).toHaveLength(1);
  });
});

describe('pruning', () => {
  it('removes the oldest session when a new one exceeds the limit', async () => {
    const app = await launchStorage();
    app.settingsState.updateSettings({historyLimit: 2});
    await app.saveSessions(['a', 'b', 'c']);
    expect(await loadIdsAfterRestart(app)).toEqual(['c', 'b']);
  });

  it('removes the oldest sessions when the limit is lowered', async () => {
    const app = await launchWithSessions(['a', 'b', 'c']);
    app.settingsState.updateSettings({historyLimit: 1});
    expect(await loadIdsAfterRestart(app)).toEqual(['c']);
  });

  it('keeps the active session at a limit of 1', async () => {
    const app = await launchWithSessions(['a']);
    app.startSession('live');
    app.settingsState.updateSettings({historyLimit: 1});
    expect(await loadIdsAfterRestart(app)).toEqual(['live']);
  });
});
