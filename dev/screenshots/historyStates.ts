import type {ScreenState} from './ScreenState';

export const HISTORY_STATES: Record<string, ScreenState> = {};
