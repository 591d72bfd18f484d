/** Time and timers that keep working while the screen is off. */
export interface Clock {
  /** Counts device sleep and ignores wall-clock steps. The origin is arbitrary. */
  getMonotonicTimeMs(): number;
  /** Epoch milliseconds. */
  getWallTimeMs(): number;
  /**
   * Resolves to true at monotonic time `deadlineMs`, or to false as soon as
   * `signal` aborts. It leaves no listener on `signal`.
   */
  waitUntil(deadlineMs: number, signal: AbortSignal): Promise<boolean>;
}
