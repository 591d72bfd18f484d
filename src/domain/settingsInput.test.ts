import {
  NUMERIC_SETTINGS,
  formatSetting,
  formatSettingError,
  parseSetting,
  stepSetting,
} from './settingsInput';

const KEYS = [
  'intervalMs',
  'packetBytes',
  'timeoutMs',
  'historyLimit',
] as const;

it.each(['0,5', '0.5', '.5', ' 0.50 '])('parses "%s" as 500 ms', text => {
  expect(parseSetting('intervalMs', text)).toBe(500);
});

it.each(['', '.', '0.25', '1e3', '12abc', '-1', '0.1', '10.1', '1.0.0'])(
  'rejects the interval "%s"',
  text => {
    expect(parseSetting('intervalMs', text)).toBeNull();
  },
);

it.each([
  ['packetBytes', '0', 0],
  ['packetBytes', '1472', 1472],
  ['packetBytes', '2000', null],
  ['packetBytes', '56.5', null],
  ['timeoutMs', '0.4', null],
  ['timeoutMs', '10', 10000],
  ['historyLimit', '0', null],
  ['historyLimit', '1', 1],
  ['historyLimit', '1000', 1000],
  ['historyLimit', '1001', null],
  ['historyLimit', '1,000', null],
] as const)('parses %s "%s" as %s', (key, text, expected) => {
  expect(parseSetting(key, text)).toBe(expected);
});

it.each(KEYS)('parses every %s that the stepper can display', key => {
  const {min, max} = NUMERIC_SETTINGS[key];
  for (let value = min; value < max; value = stepSetting(key, value, 1)) {
    expect(parseSetting(key, formatSetting(key, value))).toBe(value);
  }
});

it.each(KEYS)('names the range of %s in its error', key => {
  const {min, max, unit, error} = NUMERIC_SETTINGS[key];
  const scale = unit === 's' ? 1000 : 1;
  expect(error).toContain(`${min / scale} to ${max / scale}`);
});

it('names the value that stays in use in an error', () => {
  expect(formatSettingError('packetBytes', 56)).toBe(
    'Enter a size from 0 to 1472. Still using 56.',
  );
});

it('formats seconds with one decimal', () => {
  expect(formatSetting('intervalMs', 1000)).toBe('1.0');
});

it.each([
  ['intervalMs', 1000, 1, 1100],
  ['intervalMs', 200, -1, 200],
  ['packetBytes', 57, -1, 56],
  ['packetBytes', 1472, 1, 1472],
  ['historyLimit', 1, 1, 10],
  ['historyLimit', 10, -1, 1],
] as const)('steps %s from %d by %d to %d', (key, value, direction, next) => {
  expect(stepSetting(key, value, direction)).toBe(next);
});
