import {
  computeAcceleration,
  computeAngularVelocity,
  computeMagneticField,
} from '../../../dev/simulation/kinematics';
import { MOTIONS } from '../../../dev/simulation/motions';
import { MotionTimeline } from '../../../dev/simulation/MotionTimeline';
import { computeRouteVelocity } from '../../../dev/simulation/route';
import {
  computeHeadingDeg,
  computePitchDeg,
  computeRollDeg,
} from '../../../src/sensors/derivedValues';
import { rotateVector } from '../../../src/sensors/vectors';

it('gives vectors from which the app derives the scripted orientation', () => {
  const motion = {
    ...MOTIONS.still,
    computeOrientation: () => ({ headingDeg: 250, pitchDeg: 20, rollDeg: -35 }),
  };

  const gravity = computeAcceleration(motion, 0);

  expect(computeHeadingDeg(computeMagneticField(motion, 0), gravity)).toBeCloseTo(250);
  expect(computePitchDeg(gravity)).toBeCloseTo(20);
  expect(computeRollDeg(gravity)).toBeCloseTo(-35);
});

it.each(['walking', 'rotating'])(
  '%s: the integrated gyroscope follows the magnetometer',
  motionId => {
    const motion = MOTIONS[motionId];
    let field = computeMagneticField(motion, 0);

    for (let timeMs = 0; timeMs < 5000; timeMs += 1) {
      field = rotateVector(field, computeAngularVelocity(motion, timeMs / 1000), -0.001);
    }

    const { x, y, z } = computeMagneticField(motion, 5);
    expect(Math.hypot(field.x - x, field.y - y, field.z - z)).toBeLessThan(0.1);
  },
);

it('walks at 1.4 m/s on average', () => {
  const speedsMps = Array.from(
    { length: 600 },
    (_, walkedS) => computeRouteVelocity(walkedS).speedMps,
  );

  expect(speedsMps.reduce((sum, speedMps) => sum + speedMps) / 600).toBeCloseTo(1.4, 1);
});

it('continues a walk from where it stopped', () => {
  const timeline = new MotionTimeline('walking', 0);

  timeline.switchMotion('still', 10_000);
  timeline.switchMotion('walking', 60_000);

  expect(timeline.getDurationS('walking', 65_000)).toBe(15);
});
