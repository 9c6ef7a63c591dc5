import type { Vector } from '../types/streams';
import { computeCrossProduct, computeLength, convertToDegrees } from './vectors';

export const STANDARD_GRAVITY = 9.80665;

/** The weakest signal that gives 1, 2, 3 and 4 bars. */
export const BAR_THRESHOLDS_DBM: readonly number[] = [-115, -105, -95, -85];

/** Constants of the international barometric formula. */
export const BAROMETRIC_SCALE_M = 44330;
export const BAROMETRIC_EXPONENT = 5.255;

export function computeBarLevel(dbm: number): number {
  return BAR_THRESHOLDS_DBM.filter(thresholdDbm => dbm >= thresholdDbm).length;
}

export function computeRelativeAltitudeM(pressureHpa: number, referenceHpa: number): number {
  return BAROMETRIC_SCALE_M * (1 - (pressureHpa / referenceHpa) ** (1 / BAROMETRIC_EXPONENT));
}

/** The elevation of the top edge, from -90° to 90°. */
export function computePitchDeg({ x, y, z }: Vector): number {
  return convertToDegrees(Math.atan2(y, Math.sqrt(x * x + z * z)));
}

/** Positive when the right edge is lower. */
export function computeRollDeg({ x, z }: Vector): number {
  return convertToDegrees(Math.atan2(-x, z));
}

/** The magnetic azimuth of the y axis, in [0°, 360°). */
export function computeHeadingDeg(magneticField: Vector, gravity: Vector): number {
  const east = computeCrossProduct(magneticField, gravity);
  const north = computeCrossProduct(gravity, east);
  // `north` is longer than `east` by a factor of gravity's length.
  const headingRad = Math.atan2(east.y * computeLength(gravity), north.y);
  return (convertToDegrees(headingRad) + 360) % 360;
}
