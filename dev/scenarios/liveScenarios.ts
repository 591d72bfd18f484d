import {createScript, DEAD, GOOD, JITTERY, LOSSY, SPIKE} from './scripts';
import type {Scenario, ScenarioContext} from './startScenario';

export const LONGEST_HOST =
  `${'very-long-label-'.repeat(3)}of-the-host-one.`.repeat(3) +
  `${'x'.repeat(53)}.example`;

export function addFavorites({stores}: ScenarioContext): void {
  const {toggleFavorite, setFavoriteLabel} = stores.favoritesStore.getState();
  ['vpn.example.com', 'eu.example.net', '8.8.4.4'].forEach(toggleFavorite);
  setFavoriteLabel('vpn.example.com', 'Office VPN');
  setFavoriteLabel('eu.example.net', 'Game server');
}

const runSpike: Scenario = context => {
  addFavorites(context);
  return context.runSession('1.1.1.1', SPIKE, 128);
};

/** Scenarios for the Ping and Monitor tabs. */
export const LIVE_SCENARIOS: Record<string, Scenario> = {
  empty: () => {},
  good: ({runSession}) => runSession('1.1.1.1', GOOD, 96),
  jittery: ({runSession}) => runSession('eu.example.net', JITTERY, 96),
  lossy: ({runSession}) => runSession('router', LOSSY, 96),
  dead: ({runSession}) => runSession('203.0.113.7', DEAD, 40),
  spike: runSpike,
  slow: ({runSession}) =>
    runSession('ap.example.net', createScript({baseMs: 190, spreadMs: 30}), 96),
  lan: ({runSession}) =>
    runSession('router', createScript({baseMs: 0.3, spreadMs: 0.5}), 96),
  capped: ({runSession}) => runSession('1.1.1.1', GOOD, 3600),
  starting: ({runSession}) => runSession('1.1.1.1', GOOD, 3),
  waiting: ({runSession}) => runSession('example.com', DEAD, 1),
  async 'every-row'({runSession, stores, clock}) {
    const overrides = {
      37: 'timeout',
      38: 'unreachable',
      39: 212.5,
      40: 61.8,
      41: 'timeout',
    } as const;
    await runSession(
      '9.9.9.9',
      createScript({baseMs: 17, spreadMs: 9, overrides}),
      35,
    );
    await clock.suspendFor(95_000);
    stores.sessionController.pause();
    await clock.advanceBy(12_000);
    stores.sessionController.resume();
    await clock.advanceBy(5500);
  },
  errors({runSession}) {
    const reasons = [
      'unreachable',
      'ttlExceeded',
      'tooLarge',
      'notPermitted',
    ] as const;
    return runSession('192.0.2.1', seq => reasons[seq % 5] ?? 'sendFailed', 4);
  },
  async paused(context) {
    await runSpike(context);
    context.stores.sessionController.pause();
  },
  async stopped(context) {
    await runSpike(context);
    context.stores.sessionController.stop();
  },
  resolving({pingProbe, runSession}) {
    pingProbe.resolutionDelayMs = 8000;
    return runSession('example.com', GOOD, 1);
  },
  offline: ({networkMonitor}) => networkMonitor.setOnline(false),
  async 'offline-running'({runSession, networkMonitor, pingProbe, clock}) {
    await runSession('one.one.one.one', SPIKE, 134);
    networkMonitor.setOnline(false);
    pingProbe.script = DEAD;
    await clock.advanceBy(7000);
  },
  'lookup-failed': ({runSession}) => runSession('typo.invalid', GOOD, 1),
  'no-router'({networkMonitor, runSession}) {
    networkMonitor.gateway = null;
    return runSession('router', GOOD, 1);
  },
  'not-permitted'({pingProbe, runSession}) {
    pingProbe.isPermitted = false;
    return runSession('1.1.1.1', GOOD, 1);
  },
  'local-network-denied'({networkMonitor, runSession}) {
    networkMonitor.hasLocalNetworkPermissionPrompt = true;
    return runSession('192.168.1.20', () => 'unreachable', 12);
  },
  muted(context) {
    context.sonarPlayer.setSystemMuted(true);
    return runSpike(context);
  },
  'long-host': ({runSession}) => runSession(LONGEST_HOST, GOOD, 40),
  ipv6: ({runSession}) => runSession('2001:db8:85a3::8a2e:370:7334', GOOD, 40),
  marathon({stores, runSession}) {
    stores.settingsStore
      .getState()
      .updateSettings({timeoutMs: 10_000, packetBytes: 1472});
    const overrides = {
      100_012: 1834.2,
      100_013: 'notPermitted',
      99_000: 9876,
    } as const;
    const script = createScript({
      baseMs: 90,
      spreadMs: 400,
      lossRatio: 0.01,
      overrides,
    });
    return runSession('ap.example.net', script, 100_015);
  },
};
