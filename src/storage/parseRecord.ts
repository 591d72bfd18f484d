import * as v from 'valibot';

/** The record in JSON `text`, or null when it is absent or unreadable. */
export function parseRecord<Value>(
  schema: v.GenericSchema<unknown, Value>,
  text: string | null | undefined,
): Value | null {
  if (text === null || text === undefined) {
    return null;
  }
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return null;
  }
}
