import { convertToDegrees, convertToRadians } from '../../sensors/vectors';

/** The tilt at which the bubble reaches the rim. */
export const MAX_SHOWN_TILT_DEG = 15;
const MAX_LEVEL_TILT_DEG = 1;

export interface Bubble {
  /** From -1 to 1, towards the right edge. */
  x: number;
  /** From -1 to 1, towards the bottom edge. */
  y: number;
  /** The angle between the screen and the horizontal. */
  tiltDeg: number;
  isLevel: boolean;
}

/** The bubble moves to the raised side: up for a positive pitch, left for a positive roll. */
export function computeBubble(pitchDeg: number, rollDeg: number): Bubble {
  const pitchRad = convertToRadians(pitchDeg);
  const rollRad = convertToRadians(rollDeg);
  const tiltDeg = convertToDegrees(Math.acos(Math.cos(pitchRad) * Math.cos(rollRad)));
  const directionRad = Math.atan2(-Math.sin(pitchRad), -Math.cos(pitchRad) * Math.sin(rollRad));
  const distance = Math.min(tiltDeg / MAX_SHOWN_TILT_DEG, 1);
  return {
    x: distance * Math.cos(directionRad),
    y: distance * Math.sin(directionRad),
    tiltDeg,
    isLevel: tiltDeg <= MAX_LEVEL_TILT_DEG,
  };
}
