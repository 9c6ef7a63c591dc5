export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the smallest of 1, 2, 5, 10, 20 and so on, in any decade, that is at least `value`. */
export function roundUpToScaleStep(value: number): number {
  const decade = 10 ** Math.floor(Math.log10(value));
  return decade * ([1, 2, 5].find(multiple => multiple * decade >= value) ?? 10);
}

/** Returns the signed difference from `fromDeg` to `toDeg` the short way round, from -180° to 180°. */
export function computeShortestTurnDeg(fromDeg: number, toDeg: number): number {
  const differenceDeg = toDeg - fromDeg;
  return differenceDeg - 360 * Math.round(differenceDeg / 360);
}
