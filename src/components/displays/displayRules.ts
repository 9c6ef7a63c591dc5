import type { SensorId } from '../../types/sensors';

export interface ValueRange {
  min: number;
  max: number;
}

export interface DisplayRule {
  fractionDigits: number;
  /** The smallest vertical span of a trace, so that noise at rest looks flat. */
  minSpan: number;
  /** The axis never extends beyond these values. */
  bounds?: ValueRange;
  /** The value holds until the next sample, instead of moving towards it. */
  isStepped?: boolean;
}

const NON_NEGATIVE = { min: 0, max: Infinity };

export const DISPLAY_RULES: Record<SensorId, DisplayRule> = {
  latLon: { fractionDigits: 5, minSpan: 0.0004 },
  altitude: { fractionDigits: 1, minSpan: 10 },
  accuracy: { fractionDigits: 1, minSpan: 10, bounds: NON_NEGATIVE },
  speed: { fractionDigits: 1, minSpan: 2, bounds: NON_NEGATIVE },
  satellites: { fractionDigits: 0, minSpan: 10, bounds: NON_NEGATIVE, isStepped: true },
  dbm: { fractionDigits: 0, minSpan: 20, isStepped: true },
  bars: { fractionDigits: 0, minSpan: 4, bounds: { min: 0, max: 4 }, isStepped: true },
  accel: { fractionDigits: 2, minSpan: 4 },
  linearAccel: { fractionDigits: 2, minSpan: 4 },
  gravity: { fractionDigits: 2, minSpan: 4 },
  gyro: { fractionDigits: 3, minSpan: 1 },
  heading: { fractionDigits: 0, minSpan: 40, bounds: { min: 0, max: 360 } },
  pitchRoll: { fractionDigits: 1, minSpan: 10, bounds: { min: -180, max: 180 } },
  magnetometer: { fractionDigits: 1, minSpan: 40 },
  pressure: { fractionDigits: 2, minSpan: 1 },
  relAltitude: { fractionDigits: 2, minSpan: 4 },
  light: { fractionDigits: 0, minSpan: 20, bounds: NON_NEGATIVE, isStepped: true },
  proximity: { fractionDigits: 0, minSpan: 1, bounds: { min: 0, max: 1 }, isStepped: true },
};
