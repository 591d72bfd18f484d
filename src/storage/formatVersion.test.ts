import {buildReply} from '../../test/fakes/factories';
import VERSION_1 from '../../test/fixtures/storage-v1.json';
import {launchStorage} from '../../test/fixtures/storageHarness';

describe('the version 1 fixture', () => {
  it('has its settings', async () => {
    const app = await launchStorage(VERSION_1);
    expect(app.settingsState.settings).toEqual(JSON.parse(VERSION_1.settings));
  });

  it('has its favorites', async () => {
    const app = await launchStorage(VERSION_1);
    expect(app.favoritesState.favorites).toMatchObject([
      {host: 'vpn.example.com', label: 'Office VPN'},
    ]);
  });

  it('has its sessions', async () => {
    const app = await launchStorage(VERSION_1);
    await app.history.loadSessions();
    expect(app.history.sessions).toMatchObject([
      {
        ...JSON.parse(VERSION_1['session:ended']),
        sparkline: [19.5, null, null, 20.5, 20].map(maxMs => ({
          maxMs,
          hasLoss: maxMs === null,
        })),
      },
      {host: 'nonexistent.invalid', state: 'failed', errorCode: 'dns'},
    ]);
  });

  it('has its timeline', async () => {
    const app = await launchStorage(VERSION_1);
    expect(await app.history.loadTimeline('ended')).toMatchObject([
      buildReply(1, 19.5),
      buildReply(2, null),
      {seq: 3, status: 'error', reason: 'unreachable'},
      {status: 'gap', cause: 'pause', afterSeq: 3, durationMs: 5500},
      {seq: 4, rttMs: 20.5},
      {seq: 5, rttMs: 20},
    ]);
  });

  it('has its interrupted removal finished', async () => {
    const app = await launchStorage(VERSION_1);
    expect(app.keyValueStore.values.has('replies:deleted:0')).toBe(false);
  });
});

it('stores the format version with the first write', async () => {
  const app = await launchStorage();
  await app.saveSessions(['a']);
  expect(app.keyValueStore.values.get('formatVersion')).toBe('1');
});

describe('data of a newer format version', () => {
  const values = {...VERSION_1, formatVersion: '2'};

  it('is reported as a read failure', async () => {
    const app = await launchStorage(values);
    expect(app.storageStatus.hasReadFailure).toBe(true);
  });

  it('stays untouched by every action', async () => {
    const app = await launchStorage(values);
    app.settingsState.updateSettings({historyLimit: 1});
    app.favoritesState.toggleFavorite('192.0.2.9');
    await app.saveSessions(['a']);
    app.history.deleteSession('ended');
    app.history.clearSessions();
    app.storageStatus.retry();
    await app.clock.advanceBy(120000);
    expect(app.keyValueStore.getSnapshot()).toEqual(values);
  });
});
