import { useRef } from 'react';
import { useServices } from '../store/contexts';

export const DOUBLE_TAP_MS = 400;

/**
 * Protects a button that appears under the finger from the second tap of a double tap.
 * `isMountedByTap` counts the mount as a first tap.
 */
export function useDoubleTapGuard({ isMountedByTap }: { isMountedByTap: boolean }) {
  const { clock } = useServices();
  const lastTapMs = useRef(isMountedByTap ? clock.getMonotonicMs() : -Infinity);

  return function runUnlessDoubleTap(action: () => void): void {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastTapMs.current >= DOUBLE_TAP_MS) {
      lastTapMs.current = nowMs;
      action();
    }
  };
}
