import type {Clock} from '../../src/services/Clock';

export const browserClock: Clock = {
  getMonotonicTimeMs: () => performance.now(),
  getWallTimeMs: () => Date.now(),
  waitUntil: (deadlineMs, signal) =>
    new Promise(resolve => {
      const finish = () => {
        clearTimeout(timer);
        signal.removeEventListener('abort', finish);
        resolve(!signal.aborted);
      };
      const delayMs = signal.aborted ? 0 : deadlineMs - performance.now();
      const timer = setTimeout(finish, Math.ceil(delayMs));
      signal.addEventListener('abort', finish);
    }),
};
