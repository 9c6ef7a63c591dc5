import type { Clock } from '../types/services';

declare const performance: { now(): number };

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getWallTimeMs: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.startTimer(resolve, delayMs));
}
