import {
  computeBarLevel,
  computeHeadingDeg,
  computePitchDeg,
  computeRelativeAltitudeM,
  computeRollDeg,
} from '../../src/sensors/derivedValues';

function buildVector([x, y, z]) {
  return { x, y, z };
}

it.each([
  [-85, 4],
  [-85.1, 3],
  [-95, 3],
  [-95.1, 2],
  [-105, 2],
  [-105.1, 1],
  [-115, 1],
  [-115.1, 0],
])('gives %d dBm %d bars', (dbm, expected) => {
  expect(computeBarLevel(dbm)).toBe(expected);
});

it.each([
  [1013.25, 0],
  [1012.25, 8.33],
  [1014.25, -8.32],
])('puts %d hPa at %d m above 1013.25 hPa', (pressureHpa, expected) => {
  expect(computeRelativeAltitudeM(pressureHpa, 1013.25)).toBeCloseTo(expected);
});

it.each([
  ['lying face up', 0, 0, [0, 0, 9.8]],
  ['upright', 90, 0, [0, 9.8, 0]],
  ['with its top edge lowered', -45, 0, [0, -7, 7]],
  ['with its right edge lowered', 0, 45, [-7, 0, 7]],
  ['on its left edge', 0, -90, [9.8, 0, 0]],
])('gives a phone %s a pitch of %d° and a roll of %d°', (_name, pitchDeg, rollDeg, gravity) => {
  expect(computePitchDeg(buildVector(gravity))).toBeCloseTo(pitchDeg);
  expect(computeRollDeg(buildVector(gravity))).toBeCloseTo(rollDeg);
});

// The field is 20 µT to the north and 40 µT downward.
it.each([
  ['flat, pointing north', 0, [0, 20, -40], [0, 0, 10]],
  ['flat, a rounding error west of north', 0, [1e-15, 20, -40], [0, 0, 10]],
  ['flat, pointing east', 90, [-20, 0, -40], [0, 0, 10]],
  ['flat, pointing south', 180, [0, -20, -40], [0, 0, 10]],
  ['flat, pointing north-west', 315, [14.142, 14.142, -40], [0, 0, 10]],
  ['pitched up, pointing east', 90, [-20, -24, -32], [0, 6, 8]],
  ['rolled right, pointing north', 0, [24, 20, -32], [-6, 0, 8]],
])('gives a phone that is %s a heading of %d°', (_name, expected, field, gravity) => {
  expect(computeHeadingDeg(buildVector(field), buildVector(gravity))).toBeCloseTo(expected);
});
