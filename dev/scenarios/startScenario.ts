import {createAppStores, type AppStores} from '../../src/stores/appStores';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/fakeServices';
import type {ProbeScript} from '../../test/fakes/ScriptedPingProbe';

const TICK_MS = 20;

export interface ScenarioContext extends FakeServices {
  stores: AppStores;
  /** Starts a session and fast-forwards to half an interval after `probeCount`. */
  runSession: (
    host: string,
    script: ProbeScript,
    probeCount: number,
  ) => Promise<void>;
}

/** Brings the app into a state, on virtual time, before its first render. */
export type Scenario = (context: ScenarioContext) => Promise<void> | void;

declare global {
  interface Window {
    /** Lets browser tests and benchmarks drive the scenario. */
    scenario: ScenarioContext;
  }
}

async function followRealTime({clock}: FakeServices): Promise<never> {
  for (;;) {
    const startMs = performance.now();
    await new Promise(resolve => setTimeout(resolve, TICK_MS));
    await clock.advanceBy(performance.now() - startMs);
  }
}

/** With `isFrozen`, time passes only through `window.scenario.clock`. */
export async function startScenario(
  scenario: Scenario,
  isFrozen: boolean,
): Promise<AppStores> {
  const services = createFakeServices();
  const stores = createAppStores(services);
  window.scenario = {
    ...services,
    stores,
    runSession(host, script, probeCount) {
      const {intervalMs} = stores.settingsStore.getState().settings;
      services.pingProbe.script = script;
      stores.sessionController.start(host);
      return services.clock.advanceBy((probeCount - 0.5) * intervalMs);
    },
  };
  await services.clock.advanceBy(0);
  await scenario(window.scenario);
  if (!isFrozen) {
    void followRealTime(services);
  }
  return stores;
}
