import type {ScreenState} from './ScreenState';

export const MONITOR_STATES: Record<string, ScreenState> = {};
