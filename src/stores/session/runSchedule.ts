import type {Clock} from '../../services/Clock';

/** A timer that fires later than this means that the process was suspended. */
const SUSPENSION_THRESHOLD_MS = 1000;

interface ScheduleOptions {
  clock: Clock;
  firstDueMs: number;
  intervalMs: number;
  signal: AbortSignal;
  onDue: () => void;
  /** Called before `onDue`, with the time at which the probe was due. */
  onSuspension: (dueMs: number) => void;
}

/**
 * Calls `onDue` at fixed multiples of `intervalMs` until `signal` aborts. Missed
 * multiples are skipped, and a suspension restarts the count.
 */
export async function runSchedule(options: ScheduleOptions): Promise<void> {
  const {clock, intervalMs, signal} = options;
  let originMs = options.firstDueMs;
  let dueMs = originMs;
  // The signal can abort between the timer firing and this continuation.
  while ((await clock.waitUntil(dueMs, signal)) && !signal.aborted) {
    const nowMs = clock.getMonotonicTimeMs();
    if (nowMs - dueMs > SUSPENSION_THRESHOLD_MS) {
      options.onSuspension(dueMs);
      originMs = nowMs;
    }
    options.onDue();
    // Rounding keeps a late probe at least half an interval before the next.
    const slot = Math.round((nowMs - originMs) / intervalMs) + 1;
    dueMs = originMs + slot * intervalMs;
  }
}
