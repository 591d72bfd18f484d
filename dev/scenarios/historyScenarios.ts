import type {Scenario} from './startScenario';

/** Scenarios for History and Session Detail. */
export const HISTORY_SCENARIOS: Record<string, Scenario> = {};
