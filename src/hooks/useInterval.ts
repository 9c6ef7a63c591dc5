import { useEffect } from 'react';
import { useServices } from '../store/contexts';

/** Calls `callback` with the time since its previous call. An `intervalMs` of null stops it. */
export function useInterval(
  callback: (elapsedMs: number) => void,
  intervalMs: number | null,
): void {
  const { clock } = useServices();

  useEffect(() => {
    if (intervalMs === null) {
      return undefined;
    }
    let previousMs = clock.getMonotonicMs();
    const handleTimer = () => {
      const nowMs = clock.getMonotonicMs();
      cancelTimer = clock.startTimer(handleTimer, intervalMs);
      callback(nowMs - previousMs);
      previousMs = nowMs;
    };
    let cancelTimer = clock.startTimer(handleTimer, intervalMs);
    return () => cancelTimer();
  }, [callback, clock, intervalMs]);
}
