import type { SensorId } from '../types/sensors';
import type { StreamEvents, StreamId } from '../types/streams';
import {
  computeBarLevel,
  computeHeadingDeg,
  computePitchDeg,
  computeRelativeAltitudeM,
  computeRollDeg,
} from './derivedValues';
import { GravityFilter } from './GravityFilter';

export interface SensorValues {
  sensorId: SensorId;
  /** Null stands for a value that the event lacks. */
  values: (number | null)[];
  accuracy?: number | null;
}

export interface EventConverter {
  convertEvent<Id extends StreamId>(streamId: Id, event: StreamEvents[Id]): SensorValues[];
  /** The phone may have turned during a pause. The reference pressure is kept. */
  resetGravity(): void;
}

type StreamConverters = { [Id in StreamId]: (event: StreamEvents[Id]) => SensorValues[] };

/** Converts the stream events of one session, in order, to the values of the 18 sensors. */
export function createEventConverter(): EventConverter {
  let gravityFilter = new GravityFilter();
  let referencePressureHpa: number | null = null;

  const converters: StreamConverters = {
    accelerometer: event => {
      const { x, y, z } = event;
      const gravity = gravityFilter.addAcceleration(event);
      return [
        { sensorId: 'accel', values: [x, y, z] },
        { sensorId: 'linearAccel', values: [x - gravity.x, y - gravity.y, z - gravity.z] },
        { sensorId: 'gravity', values: [gravity.x, gravity.y, gravity.z] },
        { sensorId: 'pitchRoll', values: [computePitchDeg(gravity), computeRollDeg(gravity)] },
      ];
    },
    gyroscope: event => {
      gravityFilter.addRotation(event);
      return [{ sensorId: 'gyro', values: [event.x, event.y, event.z] }];
    },
    magnetometer: event => {
      const gravity = gravityFilter.getGravity();
      return [
        { sensorId: 'magnetometer', values: [event.x, event.y, event.z] },
        { sensorId: 'heading', values: [gravity ? computeHeadingDeg(event, gravity) : null] },
      ];
    },
    barometer: ({ pressure }) => {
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
      { sensorId: 'bars', values: [computeBarLevel(dbm)] },
    ],
    light: ({ illuminance }) => [{ sensorId: 'light', values: [illuminance] }],
    proximity: ({ isNear }) => [{ sensorId: 'proximity', values: [isNear ? 1 : 0] }],
  };

  return {
    convertEvent: (streamId, event) => converters[streamId](event),
    resetGravity: () => {
      gravityFilter = new GravityFilter();
    },
  };
}
