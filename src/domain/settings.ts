export const VOICES = ['sine', 'triangle', 'square', 'pluck'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Voice = (typeof VOICES)[number];
export type Appearance = (typeof APPEARANCES)[number];

/** The settings that a session reads once, at its start. */
export interface ProbeSettings {
  intervalMs: number;
  packetBytes: number;
  timeoutMs: number;
}

export interface Settings extends ProbeSettings {
  sonarOn: boolean;
  voice: Voice;
  volume: number;
  appearance: Appearance;
  historyLimit: number;
}

export const DEFAULT_SETTINGS: Settings = {
  intervalMs: 1000,
  packetBytes: 56,
  timeoutMs: 2000,
  sonarOn: true,
  voice: 'sine',
  volume: 0.5,
  appearance: 'system',
  historyLimit: 200,
};
