/** The path of the dev server's WebSocket to the engine. */
export const ENGINE_PATH = '/engine';

export const FIELD_SEPARATOR = '\t';

/** One line of JSON. A `failure` comes from the dev server and is final. */
export type EngineMessage =
  | {id: number; result: unknown}
  | {id: number; error: string}
  | {failure: string};
