import type { Session } from '../types/sessions';

/**
 * For a stored session while no run is active. A run that was left after a failed save is still
 * stored as running or paused until the next launch.
 */
export function isInterrupted(session: Session): boolean {
  return session.state !== 'completed';
}
