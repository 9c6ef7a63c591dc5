import type {
  SensorSource,
  StreamEvents,
  StreamFault,
  StreamId,
  Unsubscribe,
} from '../types/streams';
import { getSensorInfo, type StreamInfos } from './availability';
import { planStreamRates, type SensorRequest } from './rates';

export interface StreamListener {
  onEvent<Id extends StreamId>(streamId: Id, event: StreamEvents[Id]): void;
  onFault(streamId: StreamId, fault: StreamFault): void;
}

export interface StreamSubscription {
  streamIds: StreamId[];
  unsubscribe: Unsubscribe;
}

/** Subscribes once to each available stream that an available sensor of `requests` uses. */
export function subscribeToSensors(
  source: SensorSource,
  requests: readonly SensorRequest[],
  streamInfos: StreamInfos,
  listener: StreamListener,
): StreamSubscription {
  const availableRequests = requests.filter(
    ({ sensorId }) => getSensorInfo(sensorId, streamInfos).status === 'available',
  );
  const streamRates = [...planStreamRates(availableRequests)].filter(
    ([streamId]) => streamInfos[streamId].status === 'available',
  );
  const unsubscribeFunctions = streamRates.map(([streamId, rateHz]) =>
    source.subscribe(streamId, rateHz, {
      onEvent: event => listener.onEvent(streamId, event),
      onFault: fault => listener.onFault(streamId, fault),
    }),
  );
  return {
    streamIds: streamRates.map(([streamId]) => streamId),
    unsubscribe: () => unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe()),
  };
}
