import type { Vector } from '../../src/types/streams';
import { computeRouteVelocity } from './route';
import { computeWave } from './wave';

export type MotionId = 'still' | 'walking' | 'shake_x' | 'rotating';

/** With the signs of the app's heading, pitch and roll. */
export interface Orientation {
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

/** `motionS` is the total time that the phone has spent in this motion. */
export interface Motion {
  computeOrientation(motionS: number): Orientation;
  /** In m/s², on the phone's axes. */
  computeLinearAcceleration(motionS: number): Vector;
}

const NO_ACCELERATION: Vector = { x: 0, y: 0, z: 0 };
const STEP_S = 0.55;
const STRIDE_S = 2 * STEP_S;

export const MOTIONS: Record<MotionId, Motion> = {
  still: {
    computeOrientation: () => ({ headingDeg: 48, pitchDeg: 0.3, rollDeg: -0.2 }),
    computeLinearAcceleration: () => NO_ACCELERATION,
  },
  walking: {
    computeOrientation: motionS => ({
      headingDeg: computeRouteVelocity(motionS).courseDeg + computeWave(motionS, 2.5, STRIDE_S),
      pitchDeg: 12 + computeWave(motionS, 1.2, STEP_S) + computeWave(motionS, 3, 9),
      rollDeg: -3 + computeWave(motionS, 2, STRIDE_S) + computeWave(motionS, 3, 13),
    }),
    computeLinearAcceleration: motionS => ({
      x: computeWave(motionS, 0.55, STRIDE_S),
      y: computeWave(motionS + STEP_S / 4, 0.8, STEP_S),
      z:
        computeWave(motionS, 1.7 + computeWave(motionS, 0.35, 3.7), STEP_S) +
        computeWave(motionS, 0.4, STEP_S / 2),
    }),
  },
  shake_x: {
    computeOrientation: () => ({ headingDeg: 48, pitchDeg: 0, rollDeg: 0 }),
    computeLinearAcceleration: motionS => ({
      ...NO_ACCELERATION,
      x: computeWave(motionS, 11 + computeWave(motionS, 3, 4.3), 0.45),
    }),
  },
  rotating: {
    computeOrientation: motionS => ({
      headingDeg: 48 + 24 * motionS,
      pitchDeg: computeWave(motionS, 25, 7),
      rollDeg: computeWave(motionS, 35, 11),
    }),
    computeLinearAcceleration: () => NO_ACCELERATION,
  },
};
