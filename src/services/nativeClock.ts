import type {Spec} from '../specs/NativePingEngine';
import type {Clock} from './Clock';

// Shared by all clocks, because they share the module's timers.
let nextWaitId = 0;

export function createNativeClock(module: Spec): Clock {
  return {
    getMonotonicTimeMs: () => module.getMonotonicTimeMs(),
    getWallTimeMs: () => Date.now(),
    async waitUntil(deadlineMs, signal) {
      // A function, because TypeScript would narrow the property across `await`.
      const isAborted = () => signal.aborted;
      if (isAborted()) {
        return false;
      }
      const waitId = nextWaitId++;
      const cancelWait = () => module.cancelWait(waitId);
      signal.addEventListener('abort', cancelWait);
      try {
        // The signal can abort while the result is on its way to this thread.
        return (await module.waitUntil(waitId, deadlineMs)) && !isAborted();
      } finally {
        signal.removeEventListener('abort', cancelWait);
      }
    },
  };
}
