import type {ProbeScript} from '../../test/fakes/ScriptedPingProbe';
import {addFavorites, LONGEST_HOST} from './liveScenarios';
import {createScript, DEAD, GOOD, JITTERY, LOSSY, SPIKE} from './scripts';
import type {Scenario, ScenarioContext} from './startScenario';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const LAN = createScript({baseMs: 2.4, spreadMs: 3});
const VPN = createScript({baseMs: 78, spreadMs: 24});
const SLOW = createScript({baseMs: 170, spreadMs: 160, lossRatio: 0.08});

type PastSession = [
  ageMs: number,
  host: string,
  script: ProbeScript,
  probeCount: number,
];

/** Oldest first. */
const PAST_SESSIONS: PastSession[] = [
  [20 * DAY_MS, '2001:db8:85a3::8a2e:370:7334', GOOD, 45],
  [5 * DAY_MS, LONGEST_HOST, JITTERY, 30],
  [2 * DAY_MS + 3 * HOUR_MS, '203.0.113.7', DEAD, 25],
  [2 * DAY_MS + HOUR_MS, 'example.com', GOOD, 3],
  [2 * DAY_MS, 'router', LOSSY, 90],
  [DAY_MS + 746 * MINUTE_MS, '9.9.9.9', JITTERY, 200],
  [DAY_MS + 51 * MINUTE_MS, 'eu.example.net', SLOW, 40],
  [DAY_MS - 37 * MINUTE_MS, '8.8.8.8', GOOD, 300],
  [214 * MINUTE_MS, 'vpn.example.com', VPN, 720],
  [18 * MINUTE_MS, 'typo.invalid', GOOD, 1],
  [17 * MINUTE_MS, 'router', LAN, 60],
  [10 * MINUTE_MS, '1.1.1.1', SPIKE, 128],
];

async function addPastSessions(
  {clock, stores, runSession}: ScenarioContext,
  pastSessions: PastSession[],
): Promise<void> {
  const nowMs = clock.getWallTimeMs();
  for (const [ageMs, host, script, probeCount] of pastSessions) {
    clock.stepWallTime(nowMs - ageMs - clock.getWallTimeMs());
    await runSession(host, script, probeCount);
    stores.sessionController.stop();
  }
  clock.stepWallTime(nowMs - clock.getWallTimeMs());
  await clock.advanceBy(0);
}

async function addHistory(context: ScenarioContext): Promise<void> {
  addFavorites(context);
  await addPastSessions(context, PAST_SESSIONS);
}

function createLargeHistory(sessionCount: number): Scenario {
  return context => {
    context.stores.settingsStore
      .getState()
      .updateSettings({historyLimit: sessionCount});
    return addPastSessions(
      context,
      Array.from({length: sessionCount}, (_, index) => [
        (sessionCount - index) * 3 * HOUR_MS,
        `host-${index + 1}.example`,
        [GOOD, JITTERY, LOSSY][index % 3] ?? GOOD,
        32,
      ]),
    );
  };
}

/** Scenarios for History and Settings. */
export const HISTORY_SCENARIOS: Record<string, Scenario> = {
  history: addHistory,
  async 'history-live'(context) {
    await addHistory(context);
    await context.runSession('9.9.9.9', GOOD, 48);
  },
  async 'history-offline'(context) {
    await addHistory(context);
    const {toggleFavorite, setFavoriteLabel} =
      context.stores.favoritesStore.getState();
    toggleFavorite(LONGEST_HOST);
    setFavoriteLabel(LONGEST_HOST, 'The backup server in the Hamburg office');
    context.networkMonitor.setOnline(false);
  },
  'history-200': createLargeHistory(200),
  'history-1000': createLargeHistory(1000),
  'history-loading'({keyValueStore}) {
    keyValueStore.interceptCall = () => 'hang';
  },
  'history-read-failure'({keyValueStore}) {
    keyValueStore.failsReads = true;
  },
  async 'history-damaged'(context) {
    await addHistory(context);
    context.keyValueStore.failsWrites = true;
    await context.runSession('9.9.9.9', GOOD, 48);
    context.stores.sessionController.pause();
    await context.stores.historyStore.getState().loadSessions();
    context.stores.historyStore.setState({unreadableCount: 2});
  },
};
