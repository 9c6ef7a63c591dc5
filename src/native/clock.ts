import type { Clock, Lifecycle } from '../types/services';

/**
 * On iOS, React Native schedules timers by the date, so setting the date back delays every pending
 * one by as much. The user leaves the app to do that, so each timer is restarted on return.
 */
export function createPhoneClock(baseClock: Clock, lifecycle: Lifecycle): Clock {
  const restartCallbacks = new Set<() => void>();

  lifecycle.subscribeToForeground(isInForeground => {
    if (isInForeground) {
      restartCallbacks.forEach(restartTimer => restartTimer());
    }
  });

  return {
    getMonotonicMs: () => baseClock.getMonotonicMs(),
    getWallTimeMs: () => baseClock.getWallTimeMs(),

    startTimer(callback, delayMs) {
      const dueMs = baseClock.getMonotonicMs() + delayMs;
      let cancelBaseTimer = baseClock.startTimer(fireTimer, delayMs);
      restartCallbacks.add(restartTimer);

      function fireTimer(): void {
        restartCallbacks.delete(restartTimer);
        callback();
      }

      function restartTimer(): void {
        cancelBaseTimer();
        const remainingMs = Math.max(0, dueMs - baseClock.getMonotonicMs());
        cancelBaseTimer = baseClock.startTimer(fireTimer, remainingMs);
      }

      return () => {
        restartCallbacks.delete(restartTimer);
        cancelBaseTimer();
      };
    },
  };
}
