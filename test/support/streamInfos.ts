import { STREAM_IDS, type StreamInfos } from '../../src/sensors/availability';
import type { Availability, StreamId } from '../../src/types/streams';

/** Every stream is available unless `statuses` says otherwise. */
export function buildStreamInfos(statuses: Partial<Record<StreamId, Availability>> = {}) {
  return Object.fromEntries(
    STREAM_IDS.map(id => [id, { status: statuses[id] ?? 'available', hardware: null }]),
  ) as StreamInfos;
}
