import type { Vector, VectorEvent } from '../types/streams';
import { interpolateVectors, rotateVector } from './vectors';

export const TIME_CONSTANT_WITH_GYROSCOPE_MS = 1000;
export const TIME_CONSTANT_WITHOUT_GYROSCOPE_MS = 100;
/** One angular velocity says nothing about the rotation over a gap longer than this. */
const MAX_GYROSCOPE_GAP_MS = 500;

/** A complementary filter: the gyroscope follows fast rotation and acceleration removes its drift. */
export class GravityFilter {
  private gravity: Vector | null = null;
  private lastAccelerationMs = 0;
  private lastRotationMs = -Infinity;

  /** Null until the first acceleration. */
  getGravity(): Vector | null {
    return this.gravity;
  }

  addAcceleration(event: VectorEvent): Vector {
    const elapsedMs = event.timestampMs - this.lastAccelerationMs;
    const hasGyroscope = event.timestampMs - this.lastRotationMs <= MAX_GYROSCOPE_GAP_MS;
    const timeConstantMs = hasGyroscope
      ? TIME_CONSTANT_WITH_GYROSCOPE_MS
      : TIME_CONSTANT_WITHOUT_GYROSCOPE_MS;
    const weight = elapsedMs / (timeConstantMs + elapsedMs);
    this.gravity = this.gravity ? interpolateVectors(this.gravity, event, weight) : event;
    this.lastAccelerationMs = event.timestampMs;
    return this.gravity;
  }

  addRotation(event: VectorEvent): void {
    const elapsedMs = event.timestampMs - this.lastRotationMs;
    if (this.gravity && elapsedMs <= MAX_GYROSCOPE_GAP_MS) {
      // In the phone's frame, gravity turns the opposite way to the phone.
      this.gravity = rotateVector(this.gravity, event, -elapsedMs / 1000);
    }
    this.lastRotationMs = event.timestampMs;
  }
}
