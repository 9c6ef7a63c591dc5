/** A sine wave that is 0 and rising where `position` is 0. `period` is in the unit of `position`. */
export function computeWave(position: number, amplitude: number, period: number): number {
  return amplitude * Math.sin((2 * Math.PI * position) / period);
}
