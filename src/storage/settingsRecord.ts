import * as v from 'valibot';
import type {Settings} from '../domain/settings';
import {APPEARANCES, DEFAULT_SETTINGS, VOICES} from '../domain/settings';
import type {NumericSettingKey} from '../domain/settingsInput';
import {NUMERIC_SETTINGS} from '../domain/settingsInput';
import {parseRecord} from './parseRecord';
import type {RecordDefinition} from './RecordRepository';

function createRangeSchema(key: NumericSettingKey) {
  const {min, max} = NUMERIC_SETTINGS[key];
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const settingsSchema = v.object({
  intervalMs: createRangeSchema('intervalMs'),
  packetBytes: createRangeSchema('packetBytes'),
  timeoutMs: createRangeSchema('timeoutMs'),
  sonarOn: v.boolean(),
  voice: v.picklist(VOICES),
  volume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  appearance: v.picklist(APPEARANCES),
  historyLimit: createRangeSchema('historyLimit'),
});

/** The highest limit prunes no session that the unreadable one would keep. */
const FALLBACK_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  historyLimit: NUMERIC_SETTINGS.historyLimit.max,
};

function recoverSettings(text: string): Settings {
  const fields = parseRecord(v.record(v.string(), v.unknown()), text) ?? {};
  return Object.entries(fields).reduce((settings, [key, value]) => {
    const result = v.safeParse(settingsSchema, {...settings, [key]: value});
    return result.success ? result.output : settings;
  }, FALLBACK_SETTINGS);
}

export const SETTINGS_RECORD: RecordDefinition<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
  recoverValue: recoverSettings,
};

/** Throws for `settings` that could not be read back after a save. */
export function assertValidSettings(settings: Settings): void {
  const issue = v.safeParse(settingsSchema, settings).issues?.[0];
  if (issue) {
    throw new RangeError(`${String(v.getDotPath(issue))}: ${issue.message}`);
  }
}
