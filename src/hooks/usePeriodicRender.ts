import { useReducer } from 'react';
import { useInterval } from './useInterval';

export const FRAME_INTERVAL_MS = 50;
/** Slow enough to read a figure before it changes. */
export const FIGURE_INTERVAL_MS = 500;

/**
 * Renders the calling component every `intervalMs`, so that it can read a sample buffer. Samples
 * never pass through React state, and so the number of renders does not depend on their rate.
 */
export function usePeriodicRender(intervalMs: number | null): void {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useInterval(requestRender, intervalMs);
}
