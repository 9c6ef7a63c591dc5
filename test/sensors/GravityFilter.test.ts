import { GravityFilter } from '../../src/sensors/GravityFilter';

let filter;

beforeEach(() => {
  filter = new GravityFilter();
  filter.addAcceleration({ timestampMs: 0, x: 0, y: 0, z: 10 });
});

it('starts from the first acceleration', () => {
  expect(filter.getGravity()).toMatchObject({ x: 0, y: 0, z: 10 });
});

it('blends with a time constant of 0.1 s without a gyroscope', () => {
  expect(filter.addAcceleration({ timestampMs: 100, x: 11, y: 0, z: 10 }).x).toBeCloseTo(5.5);
});

it('blends with a time constant of 1 s with a gyroscope', () => {
  filter.addRotation({ timestampMs: 50, x: 0, y: 0, z: 0 });

  expect(filter.addAcceleration({ timestampMs: 100, x: 11, y: 0, z: 10 }).x).toBeCloseTo(1);
});

it('returns to the short time constant when the gyroscope stops', () => {
  filter.addRotation({ timestampMs: 0, x: 0, y: 0, z: 0 });

  expect(filter.addAcceleration({ timestampMs: 900, x: 10, y: 0, z: 10 }).x).toBeCloseTo(9);
});

it('follows the gyroscope when the top edge is raised by 90°', () => {
  filter.addRotation({ timestampMs: 0, x: Math.PI, y: 0, z: 0 });
  filter.addRotation({ timestampMs: 500, x: Math.PI, y: 0, z: 0 });

  expect(filter.getGravity()).toEqual({ x: 0, y: expect.closeTo(10), z: expect.closeTo(0) });
});

it('does not rotate across a long gap', () => {
  [0, 501].forEach(timestampMs => filter.addRotation({ timestampMs, x: Math.PI, y: 0, z: 0 }));

  expect(filter.getGravity()).toMatchObject({ x: 0, y: 0, z: 10 });
});
