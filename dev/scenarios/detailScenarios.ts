import type {ProbeScript} from '../../test/fakes/ScriptedPingProbe';
import {LONGEST_HOST} from './liveScenarios';
import {createScript, DEAD, GOOD, JITTERY, SPIKE} from './scripts';
import type {Scenario, ScenarioContext} from './startScenario';

/** Detail shows the latest session from memory, and any other from storage. */
async function archiveSession({stores, clock}: ScenarioContext): Promise<void> {
  stores.sessionController.stop();
  await clock.advanceBy(0);
  stores.sessionController.store.setState({live: null});
}

function createSavedSession(
  host: string,
  script: ProbeScript,
  probeCount: number,
): Scenario {
  return async context => {
    await context.runSession(host, script, probeCount);
    await archiveSession(context);
  };
}

const saveSpike = createSavedSession('one.one.one.one', SPIKE, 128);

function createReadFault(fault: 'fail' | 'hang'): Scenario {
  return async context => {
    await saveSpike(context);
    await context.stores.historyStore.getState().loadSessions();
    context.keyValueStore.interceptCall = () => fault;
  };
}

const EVENING = createScript({
  baseMs: 21,
  spreadMs: 18,
  lossRatio: 0.002,
  overrides: {2100: 187.2, 2900: 342.6, 2901: 'timeout', 4200: 96.4},
});

/** Scenarios for Session Detail. Each has one session in History. */
export const DETAIL_SCENARIOS: Record<string, Scenario> = {
  detail: saveSpike,
  'detail-capped': createSavedSession('eu.example.net', EVENING, 5000),
  'detail-dead': createSavedSession('203.0.113.7', DEAD, 40),
  'detail-short': createSavedSession(LONGEST_HOST, GOOD, 3),
  'detail-no-replies': createSavedSession('example.com', DEAD, 1),
  'detail-failed': createSavedSession('typo.invalid', GOOD, 1),
  'detail-loading': createReadFault('hang'),
  'detail-read-failure': createReadFault('fail'),
  async 'detail-gaps'(context) {
    const {runSession, stores, clock} = context;
    await runSession('eu.example.net', JITTERY, 40);
    stores.sessionController.pause();
    await clock.advanceBy(25_000);
    stores.sessionController.resume();
    await clock.advanceBy(30_500);
    await clock.suspendFor(20_000);
    await clock.advanceBy(20_500);
    await archiveSession(context);
  },
};
