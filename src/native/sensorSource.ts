import { Platform } from 'react-native';
import type { Clock } from '../types/services';
import type { SensorSource, StreamEvents, StreamId } from '../types/streams';
import NativeCellSignal from './specs/NativeCellSignal';
import NativeSatellites from './specs/NativeSatellites';
import { createLightStream, createProximityStream } from './streams/ambientStreams';
import { createCellularStream } from './streams/cellularStream';
import { createBarometerStream, createVectorStream } from './streams/continuousStreams';
import { readHardwareDetails } from './streams/hardwareDetails';
import { createLocationStream } from './streams/locationStream';
import { createSatelliteStream } from './streams/satelliteStream';
import { type Stream, UNEXPOSED_STREAM } from './streams/Stream';

export function createSensorSource(clock: Clock): SensorSource {
  const streams: { [Id in StreamId]: Stream<StreamEvents[Id]> } = {
    accelerometer: createVectorStream('accelerometer', clock),
    gyroscope: createVectorStream('gyroscope', clock),
    magnetometer: createVectorStream('magnetometer', clock),
    barometer: createBarometerStream(clock),
    location: createLocationStream(clock),
    satellites: NativeSatellites
      ? createSatelliteStream(NativeSatellites, clock)
      : UNEXPOSED_STREAM,
    cellular: NativeCellSignal ? createCellularStream(NativeCellSignal, clock) : UNEXPOSED_STREAM,
    light: Platform.OS === 'android' ? createLightStream(clock) : UNEXPOSED_STREAM,
    proximity: createProximityStream(clock),
  };

  return {
    async getStreamInfo(streamId) {
      const [status, hardware] = await Promise.all([
        streams[streamId].readStatus(),
        readHardwareDetails(streamId),
      ]);
      return { status, hardware };
    },

    subscribe(streamId, rateHz, observer) {
      let isSubscribed = true;
      const unsubscribe = streams[streamId].subscribe(rateHz, {
        onEvent: event => observer.onEvent(event),
        // A fault can arise inside subscribe, or from a promise that settles after unsubscribe.
        onFault: fault => Promise.resolve().then(() => isSubscribed && observer.onFault(fault)),
      });

      // A repeated call must not stop the sensor under the stream's next subscription.
      return () => {
        if (isSubscribed) {
          isSubscribed = false;
          unsubscribe();
        }
      };
    },
  };
}
