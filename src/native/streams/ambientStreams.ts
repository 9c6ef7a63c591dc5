import type { Clock } from '../../types/services';
import type { StreamEvents } from '../../types/streams';
import NativeAmbientSensors, { type AmbientChange } from '../specs/NativeAmbientSensors';
import type { Stream } from './Stream';
import { measureUptimeOffsetMs } from './uptime';
import { ValuePoller } from './ValuePoller';

/** A binary sensor reports its `maximumRange` for "far". A ranging sensor needs this limit too. */
const MAX_NEAR_DISTANCE_CM = 5;

function createAmbientStream<Event>(
  streamId: 'light' | 'proximity',
  clock: Clock,
  createEvent: (change: AmbientChange, timestampMs: number) => Event,
): Stream<Event> {
  return {
    readStatus: async () =>
      (await NativeAmbientSensors.hasSensor(streamId)) ? 'available' : 'missing',

    subscribe(rateHz, observer) {
      const offsetMs = measureUptimeOffsetMs(clock);
      const poller = new ValuePoller<AmbientChange>(clock, rateHz, (change, timestampMs) =>
        observer.onEvent(createEvent(change, timestampMs)),
      );
      const subscription = NativeAmbientSensors.onChange(change => {
        if (change.streamId === streamId) {
          poller.setValue(change.value >= 0 ? change : null, change.uptimeMs + offsetMs);
        }
      });
      NativeAmbientSensors.startUpdates(streamId).catch(() => observer.onFault('failed'));

      return () => {
        subscription.remove();
        poller.stopPolling();
        NativeAmbientSensors.stopUpdates(streamId);
      };
    },
  };
}

export function createLightStream(clock: Clock): Stream<StreamEvents['light']> {
  return createAmbientStream('light', clock, ({ value }, timestampMs) => ({
    timestampMs,
    illuminance: value,
  }));
}

export function createProximityStream(clock: Clock): Stream<StreamEvents['proximity']> {
  return createAmbientStream('proximity', clock, ({ value, maximumRange }, timestampMs) => ({
    timestampMs,
    isNear: value < Math.min(maximumRange, MAX_NEAR_DISTANCE_CM),
  }));
}
