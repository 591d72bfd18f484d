import {flushPromises} from '../../test/fakes/VirtualClock';
import {MemoryKeyValueStore} from '../../test/fakes/MemoryKeyValueStore';
import {
  StorageHarness,
  delayNextCall,
  launchStorage,
} from '../../test/fixtures/storageHarness';
import {DEFAULT_SETTINGS} from '../domain/settings';

const STORED_SETTINGS = {
  ...DEFAULT_SETTINGS,
  voice: 'pluck',
  historyLimit: 500,
};
const VALUES = {settings: JSON.stringify(STORED_SETTINGS)};

it('loads the defaults on a new install', async () => {
  const app = await launchStorage();
  expect(app.settingsState.settings).toEqual({
    intervalMs: 1000,
    packetBytes: 56,
    timeoutMs: 2000,
    sonarOn: true,
    voice: 'sine',
    volume: 0.5,
    appearance: 'system',
    historyLimit: 200,
  });
});

it.each([false, true])(
  'sets isLoaded after the first read when failsReads is %s',
  async failsReads => {
    const app = new StorageHarness();
    app.keyValueStore.failsReads = failsReads;
    expect(app.settingsState.isLoaded).toBe(false);
    await flushPromises();
    expect(app.settingsState.isLoaded).toBe(true);
  },
);

it('applies a patch synchronously', async () => {
  const app = await launchStorage();
  app.settingsState.updateSettings({appearance: 'dark'});
  expect(app.settingsState.settings.appearance).toBe('dark');
});

it('keeps a patch after a restart', async () => {
  const app = await launchStorage();
  app.settingsState.updateSettings({packetBytes: 0});
  expect((await app.restart()).settingsState.settings.packetBytes).toBe(0);
});

it('saves a patch that arrives during a write', async () => {
  const app = await launchStorage();
  const completeWrite = delayNextCall(app.keyValueStore, 'setMany');
  app.settingsState.updateSettings({volume: 0.1});
  await flushPromises();
  app.settingsState.updateSettings({volume: 0.9});
  await completeWrite();
  expect((await app.restart()).settingsState.settings.volume).toBe(0.9);
});

it('rejects a value outside its range', async () => {
  const app = await launchStorage();
  expect(() => app.settingsState.updateSettings({packetBytes: 2000})).toThrow(
    /packetBytes.*1472.*2000/,
  );
  expect(app.settingsState.settings.packetBytes).toBe(56);
});

it('merges a patch that precedes the load into the stored settings', async () => {
  const app = new StorageHarness(new MemoryKeyValueStore(VALUES));
  app.settingsState.updateSettings({sonarOn: false});
  expect((await app.restart()).settingsState.settings).toEqual({
    ...STORED_SETTINGS,
    sonarOn: false,
  });
});

it('does not overwrite settings that it failed to read', async () => {
  const app = await launchStorage(VALUES, {failsReads: true});
  app.settingsState.updateSettings({sonarOn: false});
  await app.clock.advanceBy(5000);
  expect(app.keyValueStore.getSnapshot()).toEqual(VALUES);
});

it('keeps the valid fields of an unreadable record', async () => {
  const settings = JSON.stringify({...STORED_SETTINGS, intervalMs: 5});
  const app = await launchStorage({settings});
  expect(app.settingsState.settings).toEqual(STORED_SETTINGS);
});

it('keeps a copy of an unreadable record when it saves', async () => {
  const app = await launchStorage({settings: '{"voi'});
  app.settingsState.updateSettings({sonarOn: false});
  await flushPromises();
  expect(app.keyValueStore.values.get('settings:unreadable')).toBe('{"voi');
});

describe('with more sessions than the default limit', () => {
  const ids = Array.from({length: 201}, (_, index) => `s${index}`);

  function buildValues(settings: string) {
    return {settings, 'sessions:index': JSON.stringify(ids)};
  }

  it('prunes nothing while reading the settings fails', async () => {
    const app = await launchStorage(buildValues(VALUES.settings), {
      interceptCall: ({keys}) =>
        keys.includes('settings') ? 'fail' : undefined,
    });
    await app.saveSessions(['new']);
    expect(app.history.sessionCount).toBe(202);
  });

  it('prunes nothing after replacing unreadable settings', async () => {
    const app = await launchStorage(buildValues('{'));
    app.settingsState.updateSettings({sonarOn: false});
    expect((await app.restart()).history.sessionCount).toBe(201);
  });
});
