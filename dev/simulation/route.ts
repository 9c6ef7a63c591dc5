import { convertToDegrees, convertToRadians } from '../../src/sensors/vectors';
import type { Coordinate } from '../../src/types/map';
import { computeWave } from './wave';

const LOOP_CENTER: Coordinate = { latitude: 37.5202, longitude: 127.1214 };
const LOOP_RADIUS_M = 240;
const START_ANGLE_RAD = -0.6;
/** The progress around the circle. With the bends, the speed over ground averages 1.4 m/s. */
const LOOP_SPEED_MPS = 1.28;
const EARTH_RADIUS_M = 6_371_000;
const VELOCITY_STEP_S = 0.1;

interface Offset {
  eastM: number;
  northM: number;
}

/** The position after `walkedS` of walking clockwise around a winding loop, from its centre. */
export function computeRouteOffset(walkedS: number): Offset {
  const angleRad = START_ANGLE_RAD + (LOOP_SPEED_MPS * walkedS) / LOOP_RADIUS_M;
  const radiusM = LOOP_RADIUS_M + computeWave(walkedS, 7, 62) + computeWave(walkedS, -22, 340);
  return { eastM: radiusM * Math.sin(angleRad), northM: radiusM * Math.cos(angleRad) };
}

/** `courseDeg` is clockwise from north, from -180° to 180°. */
export function computeRouteVelocity(walkedS: number): { speedMps: number; courseDeg: number } {
  const from = computeRouteOffset(walkedS);
  const to = computeRouteOffset(walkedS + VELOCITY_STEP_S);
  const eastM = to.eastM - from.eastM;
  const northM = to.northM - from.northM;
  return {
    speedMps: Math.hypot(eastM, northM) / VELOCITY_STEP_S,
    courseDeg: convertToDegrees(Math.atan2(eastM, northM)),
  };
}

export function computeRouteAltitudeM(walkedS: number): number {
  return 32 + computeWave(walkedS, 6, 420) + computeWave(walkedS, 0.8, 47);
}

export function convertToCoordinate({ eastM, northM }: Offset): Coordinate {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(convertToRadians(LOOP_CENTER.latitude));
  return {
    latitude: LOOP_CENTER.latitude + convertToDegrees(northM / EARTH_RADIUS_M),
    longitude: LOOP_CENTER.longitude + convertToDegrees(eastM / parallelRadiusM),
  };
}
