import type {Clock} from '../../src/services/Clock';

interface Timer {
  deadlineMs: number;
  fire: () => void;
}

const MICROTASK_TURN_COUNT = 100;

/** Lets promise chains settle without using a JavaScript timer. */
export async function flushPromises(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn++) {
    await Promise.resolve();
  }
}

/** A clock that moves only when told to. */
export class VirtualClock implements Clock {
  private nowMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(
    private wallOffsetMs = new Date(2027, 0, 10, 21, 38, 52).getTime(),
  ) {}

  get timerCount(): number {
    return this.timers.size;
  }

  getMonotonicTimeMs(): number {
    return this.nowMs;
  }

  getWallTimeMs(): number {
    return this.wallOffsetMs + this.nowMs;
  }

  waitUntil(deadlineMs: number, signal: AbortSignal): Promise<boolean> {
    if (signal.aborted) {
      return Promise.resolve(false);
    }
    return new Promise(resolve => {
      const fire = () => {
        this.timers.delete(timer);
        signal.removeEventListener('abort', fire);
        resolve(!signal.aborted);
      };
      const timer = {deadlineMs, fire};
      this.timers.add(timer);
      signal.addEventListener('abort', fire);
    });
  }

  /** Fires each due timer at its deadline, in order. */
  async advanceBy(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    await flushPromises();
    let timer = this.findNextTimer();
    while (timer && timer.deadlineMs <= endMs) {
      this.nowMs = Math.max(this.nowMs, timer.deadlineMs);
      timer.fire();
      await flushPromises();
      timer = this.findNextTimer();
    }
    this.nowMs = endMs;
  }

  /** Passes time as for a suspended process: due timers fire late. */
  async suspendFor(durationMs: number): Promise<void> {
    this.nowMs += durationMs;
    await this.advanceBy(0);
  }

  stepWallTime(offsetMs: number): void {
    this.wallOffsetMs += offsetMs;
  }

  private findNextTimer(): Timer | undefined {
    let next: Timer | undefined;
    for (const timer of this.timers) {
      if (!next || timer.deadlineMs < next.deadlineMs) {
        next = timer;
      }
    }
    return next;
  }
}
