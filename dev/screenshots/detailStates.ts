import type {ScreenState} from './ScreenState';

export const DETAIL_STATES: Record<string, ScreenState> = {};
