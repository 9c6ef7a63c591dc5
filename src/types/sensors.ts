import type { StreamId } from './streams';

export type SensorId =
  | 'latLon'
  | 'altitude'
  | 'accuracy'
  | 'speed'
  | 'satellites'
  | 'dbm'
  | 'bars'
  | 'accel'
  | 'linearAccel'
  | 'gravity'
  | 'gyro'
  | 'heading'
  | 'pitchRoll'
  | 'magnetometer'
  | 'pressure'
  | 'relAltitude'
  | 'light'
  | 'proximity';

export type ChannelId =
  | 'latitude'
  | 'longitude'
  | 'altitude'
  | 'accuracy'
  | 'speed'
  | 'usedCount'
  | 'trackedCount'
  | 'dbm'
  | 'bars'
  | 'x'
  | 'y'
  | 'z'
  | 'heading'
  | 'pitch'
  | 'roll'
  | 'pressure'
  | 'relAltitude'
  | 'illuminance'
  | 'isNear';

export type SensorGroup = 'location' | 'cellular' | 'motion' | 'attitude' | 'environment';

export interface SensorDef {
  id: SensorId;
  group: SensorGroup;
  channels: readonly ChannelId[];
  /** Empty for a count or a flag. */
  unit: string;
  display: 'compass' | 'level' | 'bars' | 'map' | 'numeric' | 'xyz';
  maxRateHz: number;
  /** The stream whose events each yield one sample. */
  primaryStreamId: StreamId;
  /** True when the app computes the value instead of reading it from the system. */
  isDerived?: boolean;
  /** True when samples can carry an accuracy, in metres. */
  hasAccuracy?: boolean;
}

/** A sample that does not belong to a stored session yet. */
export interface Reading {
  segmentIndex: number;
  sensorId: SensorId;
  /** Whole milliseconds since the session started, paused time included. */
  t: number;
  /** One value for each of the sensor's channels. */
  values: number[];
  accuracy: number | null;
}

export interface Sample extends Reading {
  sessionId: string;
}

/** The half-open interval [startMs, endMs) on the scale of `Reading.t`. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}
