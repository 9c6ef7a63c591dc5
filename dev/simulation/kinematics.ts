import { STANDARD_GRAVITY } from '../../src/sensors/derivedValues';
import { convertToRadians, rotateVector } from '../../src/sensors/vectors';
import type { Vector } from '../../src/types/streams';
import type { Motion, Orientation } from './motions';

// World vectors have x to the east, y to magnetic north and z up.
const WORLD_GRAVITY: Vector = { x: 0, y: 0, z: STANDARD_GRAVITY };
const WORLD_MAGNETIC_FIELD: Vector = { x: 0, y: 30, z: -41 };
const X_AXIS: Vector = { x: 1, y: 0, z: 0 };
const Y_AXIS: Vector = { x: 0, y: 1, z: 0 };
const Z_AXIS: Vector = { x: 0, y: 0, z: 1 };
const DERIVATIVE_STEP_S = 0.001;

function rotateAroundAxis(vector: Vector, axis: Vector, angleDeg: number): Vector {
  return rotateVector(vector, axis, convertToRadians(angleDeg));
}

/** Converts from the axes of a level phone with the same heading to those of the tilted phone. */
function applyTilt(vector: Vector, { pitchDeg, rollDeg }: Orientation): Vector {
  return rotateAroundAxis(rotateAroundAxis(vector, X_AXIS, -pitchDeg), Y_AXIS, -rollDeg);
}

function convertToPhoneAxes(worldVector: Vector, orientation: Orientation): Vector {
  return applyTilt(rotateAroundAxis(worldVector, Z_AXIS, orientation.headingDeg), orientation);
}

/** In rad/s. The sine of so small a step equals the step, and ignores a wrap of 360°. */
function computeAngleRate(fromDeg: number, toDeg: number): number {
  return Math.sin(convertToRadians(toDeg - fromDeg)) / DERIVATIVE_STEP_S;
}

export function computeAcceleration(motion: Motion, motionS: number): Vector {
  const gravity = convertToPhoneAxes(WORLD_GRAVITY, motion.computeOrientation(motionS));
  const { x, y, z } = motion.computeLinearAcceleration(motionS);
  return { x: gravity.x + x, y: gravity.y + y, z: gravity.z + z };
}

export function computeAngularVelocity(motion: Motion, motionS: number): Vector {
  const from = motion.computeOrientation(motionS);
  const to = motion.computeOrientation(motionS + DERIVATIVE_STEP_S);
  const levelVelocity = {
    x: computeAngleRate(from.pitchDeg, to.pitchDeg),
    y: 0,
    // Heading is clockwise, and a positive rotation around z is anticlockwise.
    z: -computeAngleRate(from.headingDeg, to.headingDeg),
  };
  const { x, y, z } = applyTilt(levelVelocity, from);
  return { x, y: y + computeAngleRate(from.rollDeg, to.rollDeg), z };
}

export function computeMagneticField(motion: Motion, motionS: number): Vector {
  return convertToPhoneAxes(WORLD_MAGNETIC_FIELD, motion.computeOrientation(motionS));
}
