import {DETAIL_SCENARIOS} from './detailScenarios';
import {HISTORY_SCENARIOS} from './historyScenarios';
import {LIVE_SCENARIOS} from './liveScenarios';

export const SCENARIOS = {
  ...LIVE_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...DETAIL_SCENARIOS,
};
