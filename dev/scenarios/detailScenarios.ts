import type {Scenario} from './startScenario';

/** Scenarios for Session Detail. */
export const DETAIL_SCENARIOS: Record<string, Scenario> = {};
