import {clamp} from '../utils/clamp';

export type NumericSettingKey =
  'intervalMs' | 'packetBytes' | 'timeoutMs' | 'historyLimit';

/** `min`, `max` and `step` are in the stored unit, such as milliseconds. */
export interface NumericSetting {
  min: number;
  max: number;
  /** The steppers move between multiples of this value. */
  step: number;
  /** The displayed unit. Seconds have one decimal, and the others none. */
  unit: 's' | 'B' | '';
  /** The caption below the setting's name. */
  hint: string;
  error: string;
}

export const NUMERIC_SETTINGS: Record<NumericSettingKey, NumericSetting> = {
  intervalMs: {
    min: 200,
    max: 10000,
    step: 100,
    unit: 's',
    hint: '0.2 to 10 seconds',
    error: 'Enter 0.2 to 10 seconds, in steps of 0.1.',
  },
  packetBytes: {
    min: 0,
    max: 1472,
    step: 8,
    unit: 'B',
    hint: '0 to 1472 bytes',
    error: 'Enter a size from 0 to 1472.',
  },
  timeoutMs: {
    min: 500,
    max: 10000,
    step: 500,
    unit: 's',
    hint: '0.5 to 10 seconds',
    error: 'Enter 0.5 to 10 seconds, in steps of 0.1.',
  },
  historyLimit: {
    min: 1,
    max: 1000,
    step: 10,
    unit: '',
    hint: 'The oldest are removed first',
    error: 'Enter a number from 1 to 1000.',
  },
};

const INTEGER_PATTERN = /^\d+$/;
const TENTHS_PATTERN = /^(\d+[.,]?|\d*[.,]\d0*)$/;

function parseInteger(text: string): number | null {
  return INTEGER_PATTERN.test(text) ? Number(text) : null;
}

function parseSecondsToMs(text: string): number | null {
  return TENTHS_PATTERN.test(text)
    ? Math.round(Number(text.replace(',', '.')) * 1000)
    : null;
}

/** The value to store for typed `text`, or null when `text` is invalid. */
export function parseSetting(
  key: NumericSettingKey,
  text: string,
): number | null {
  const {min, max, unit} = NUMERIC_SETTINGS[key];
  const value =
    unit === 's' ? parseSecondsToMs(text.trim()) : parseInteger(text.trim());
  return value !== null && value >= min && value <= max ? value : null;
}

/** The field's text for a stored `value`, without the unit. */
export function formatSetting(key: NumericSettingKey, value: number): string {
  return NUMERIC_SETTINGS[key].unit === 's'
    ? (value / 1000).toFixed(1)
    : String(value);
}

/** The inline error for a rejected entry, with the value that stays in use. */
export function formatSettingError(
  key: NumericSettingKey,
  currentValue: number,
): string {
  const {error} = NUMERIC_SETTINGS[key];
  return `${error} Still using ${formatSetting(key, currentValue)}.`;
}

/** The next multiple of the setting's step in `direction`, within its range. */
export function stepSetting(
  key: NumericSettingKey,
  value: number,
  direction: 1 | -1,
): number {
  const {min, max, step} = NUMERIC_SETTINGS[key];
  const stepCount =
    direction === 1 ? Math.floor(value / step) : Math.ceil(value / step);
  return clamp((stepCount + direction) * step, min, max);
}
