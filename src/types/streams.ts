/** `timestampMs` is the time of measurement, not of arrival, on `Clock.getMonotonicMs`. */
interface TimedEvent {
  timestampMs: number;
}

/** In Android's sensor frame, also on iOS: +x is right, +y is up the screen, +z faces the user. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export type VectorEvent = TimedEvent & Vector;

/** Lengths are in metres and speed in m/s. A value that the fix lacks is null, never 0 or -1. */
export interface LocationEvent extends TimedEvent {
  latitude: number;
  longitude: number;
  accuracy: number | null;
  altitude: number | null;
  altitudeAccuracy: number | null;
  speed: number | null;
}

export interface StreamEvents {
  /** m/s²; z is +9.81 on a phone lying face up. */
  accelerometer: VectorEvent;
  /** rad/s */
  gyroscope: VectorEvent;
  /** µT, calibrated */
  magnetometer: VectorEvent;
  /** hPa */
  barometer: TimedEvent & { pressure: number };
  location: LocationEvent;
  satellites: TimedEvent & { usedCount: number; trackedCount: number };
  cellular: TimedEvent & { dbm: number };
  /** lx */
  light: TimedEvent & { illuminance: number };
  proximity: TimedEvent & { isNear: boolean };
}

export type StreamId = keyof StreamEvents;

export type Availability =
  'available' | 'missing' | 'not_exposed' | 'permission_needed' | 'disabled';

/** Why a subscribed stream is not delivering. The subscription stays open and may recover. */
export type StreamFault = 'failed' | 'uncalibrated' | 'permission_needed' | 'disabled';

/** What the system declares about a sensor chip. `range` and `resolution` are in `unit`. */
export interface HardwareDetails {
  name: string;
  vendor: string;
  range: number;
  resolution: number;
  unit: string;
  /** Null for a sensor that reports only on change. */
  maxRateHz: number | null;
}

export interface StreamInfo {
  status: Availability;
  hardware: HardwareDetails | null;
}

export interface StreamObserver<Event> {
  onEvent(event: Event): void;
  onFault(fault: StreamFault): void;
}

export type Unsubscribe = () => void;

export interface SensorSource {
  /** Shows no system dialog, and is safe to call while the stream is subscribed. */
  getStreamInfo(streamId: StreamId): Promise<StreamInfo>;
  /** A stream has at most one subscription at a time. `observer` is never called synchronously. */
  subscribe<Id extends StreamId>(
    streamId: Id,
    rateHz: number,
    observer: StreamObserver<StreamEvents[Id]>,
  ): Unsubscribe;
}
