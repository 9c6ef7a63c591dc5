import type { Vector } from '../types/streams';

export function isFiniteVector({ x, y, z }: Vector): boolean {
  return Number.isFinite(x) && Number.isFinite(y) && Number.isFinite(z);
}

export function computeLength({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function computeCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Returns `from` at a `weight` of 0 and `to` at a `weight` of 1. */
export function interpolateVectors(from: Vector, to: Vector, weight: number): Vector {
  return {
    x: from.x + weight * (to.x - from.x),
    y: from.y + weight * (to.y - from.y),
    z: from.z + weight * (to.z - from.z),
  };
}

/** Rotates `vector` at `angularVelocity` (rad/s) for `durationS`, by Rodrigues' formula. */
export function rotateVector(vector: Vector, angularVelocity: Vector, durationS: number): Vector {
  const speed = computeLength(angularVelocity);
  if (speed === 0) {
    return vector;
  }
  const angleRad = speed * durationS;
  const axis = {
    x: angularVelocity.x / speed,
    y: angularVelocity.y / speed,
    z: angularVelocity.z / speed,
  };
  const tangent = computeCrossProduct(axis, vector);
  const inward = computeCrossProduct(axis, tangent);
  const tangentWeight = Math.sin(angleRad);
  const inwardWeight = 1 - Math.cos(angleRad);
  return {
    x: vector.x + tangentWeight * tangent.x + inwardWeight * inward.x,
    y: vector.y + tangentWeight * tangent.y + inwardWeight * inward.y,
    z: vector.z + tangentWeight * tangent.z + inwardWeight * inward.z,
  };
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}
