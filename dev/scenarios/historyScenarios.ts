import type {Scenario} from './startScenario';

/** Scenarios for History and Settings. */
export const HISTORY_SCENARIOS: Record<string, Scenario> = {};
