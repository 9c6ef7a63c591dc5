import type { Clock } from '../../types/services';
import NativeHandset from '../specs/NativeHandset';

/**
 * Returns what to add to an event's `uptimeMs` to get its time on `clock`. Both clocks ignore the
 * date and stop during deep sleep, so only their origins can differ. `clock` is read first, so that
 * a delay between the two reads cannot move an event into the future.
 */
export function measureUptimeOffsetMs(clock: Clock): number {
  return clock.getMonotonicMs() - NativeHandset.getUptimeMs();
}
