import {HISTORY_SCENARIOS} from './historyScenarios';
import {LIVE_SCENARIOS} from './liveScenarios';

export const SCENARIOS = {...LIVE_SCENARIOS, ...HISTORY_SCENARIOS};
