import type { MapContent } from '../types/map';
import type { SessionRecord } from '../types/sessions';
import type { StreamFault, StreamId } from '../types/streams';

export type RunPhase =
  'idle' | 'warming_up' | 'running' | 'paused' | 'saving' | 'save_failed' | 'saved' | 'cancelled';

export interface RunState {
  phase: RunPhase;
  /** Streams without a fresh event since the subscription or the return to the foreground. */
  waitingStreamIds: readonly StreamId[];
  /** The fault of each stream that has delivered nothing since reporting it. */
  faults: ReadonlyMap<StreamId, StreamFault>;
  isPausedByBackground: boolean;
  hasWriteError: boolean;
  /** As of the latest batch. Null until segment 0 opens. */
  record: SessionRecord | null;
  polylines: MapContent['polylines'];
}

export const INITIAL_RUN_STATE: RunState = {
  phase: 'idle',
  waitingStreamIds: [],
  faults: new Map(),
  isPausedByBackground: false,
  hasWriteError: false,
  record: null,
  polylines: [],
};

export function markStreamDelivering(state: RunState, streamId: StreamId): Partial<RunState> {
  const faults = new Map(state.faults);
  faults.delete(streamId);
  return { faults, waitingStreamIds: state.waitingStreamIds.filter(id => id !== streamId) };
}

/** The user can calibrate a compass, so the warm-up keeps waiting for it. Other faults end the wait. */
export function markStreamsWaiting(
  { faults }: Pick<RunState, 'faults'>,
  streamIds: readonly StreamId[],
): Partial<RunState> {
  return {
    waitingStreamIds: streamIds.filter(id => !faults.has(id) || faults.get(id) === 'uncalibrated'),
  };
}

export function markStreamFault(
  state: RunState,
  streamId: StreamId,
  fault: StreamFault,
): Partial<RunState> {
  const faults = new Map(state.faults).set(streamId, fault);
  return { faults, ...markStreamsWaiting({ faults }, state.waitingStreamIds) };
}
