import type { SensorId } from '../types/sensors';
import type { StreamEvents, StreamId } from '../types/streams';
import {
  computeBarLevel,
  computeHeadingDeg,
  computePitchDeg,
  computeRelativeAltitudeM,
  computeRollDeg,
} from './derivedValues';
import type { GravityFilter } from './GravityFilter';
import { isFiniteVector } from './vectors';

interface SensorValues {
  sensorId: SensorId;
  /** Null stands for a value that the event lacks. */
  values: (number | null)[];
  accuracy?: number | null;
}

type StreamConverter<Id extends StreamId> = (
  event: StreamEvents[Id],
  gravityFilter: GravityFilter,
) => SensorValues[];

/** `gravityFilter` is that of the event's segment. */
export type EventConverter = <Id extends StreamId>(
  streamId: Id,
  event: StreamEvents[Id],
  gravityFilter: GravityFilter,
) => SensorValues[];

/**
 * Converts the stream events of one session, in order, to the values of the 18 sensors. A value that
 * is not finite is absent. It reaches neither the gravity filter nor the reference pressure, where
 * it would invalidate every later sample.
 */
export function createEventConverter(): EventConverter {
  let referencePressureHpa: number | null = null;

  const converters: { [Id in StreamId]: StreamConverter<Id> } = {
    accelerometer: (event, gravityFilter) => {
      if (!isFiniteVector(event)) {
        return [];
      }
      const { x, y, z } = event;
      const gravity = gravityFilter.addAcceleration(event);
      return [
        { sensorId: 'accel', values: [x, y, z] },
        { sensorId: 'linearAccel', values: [x - gravity.x, y - gravity.y, z - gravity.z] },
        { sensorId: 'gravity', values: [gravity.x, gravity.y, gravity.z] },
        { sensorId: 'pitchRoll', values: [computePitchDeg(gravity), computeRollDeg(gravity)] },
      ];
    },
    gyroscope: (event, gravityFilter) => {
      if (!isFiniteVector(event)) {
        return [];
      }
      gravityFilter.addRotation(event);
      return [{ sensorId: 'gyro', values: [event.x, event.y, event.z] }];
    },
    magnetometer: (event, gravityFilter) => {
      const gravity = gravityFilter.getGravity();
      return [
        { sensorId: 'magnetometer', values: [event.x, event.y, event.z] },
        { sensorId: 'heading', values: [gravity ? computeHeadingDeg(event, gravity) : null] },
      ];
    },
    barometer: ({ pressure }) => {
      if (!Number.isFinite(pressure)) {
        return [];
      }
      referencePressureHpa ??= pressure;
      return [
        { sensorId: 'pressure', values: [pressure] },
        {
          sensorId: 'relAltitude',
          values: [computeRelativeAltitudeM(pressure, referencePressureHpa)],
        },
      ];
    },
    location: ({ latitude, longitude, accuracy, altitude, altitudeAccuracy, speed }) => [
      { sensorId: 'latLon', values: [latitude, longitude], accuracy },
      { sensorId: 'altitude', values: [altitude], accuracy: altitudeAccuracy },
      { sensorId: 'accuracy', values: [accuracy], accuracy },
      { sensorId: 'speed', values: [speed] },
    ],
    satellites: ({ usedCount, trackedCount }) => [
      { sensorId: 'satellites', values: [usedCount, trackedCount] },
    ],
    cellular: ({ dbm }) => [
      { sensorId: 'dbm', values: [dbm] },
      { sensorId: 'bars', values: [Number.isFinite(dbm) ? computeBarLevel(dbm) : null] },
    ],
    light: ({ illuminance }) => [{ sensorId: 'light', values: [illuminance] }],
    proximity: ({ isNear }) => [{ sensorId: 'proximity', values: [isNear ? 1 : 0] }],
  };

  return (streamId, event, gravityFilter) => converters[streamId](event, gravityFilter);
}
