import { getSituation } from '../../src/grading/situations';
import {
  computeRateLimitHz,
  computeTargetRateHz,
  planStreamRates,
  selectRequestedRateHz,
} from '../../src/sensors/rates';

it.each([
  [0.5, 1],
  [1, 5],
  [2.5, 5],
  [5, 10],
  [10, 25],
  [25, 50],
  [30, 50],
])('for a minimum of %d Hz, requests %d Hz', (minRateHz, expected) => {
  expect(selectRequestedRateHz(minRateHz)).toBe(expected);
});

it("takes a situation's highest requested rate as its target", () => {
  expect(computeTargetRateHz(getSituation('boat').requirements)).toBe(25);
});

it.each([
  ['a shared stream at its highest rate', { pressure: 10, relAltitude: 1 }, { barometer: 10 }],
  ['no gyroscope for raw acceleration', { accel: 25 }, { accelerometer: 25 }],
  [
    'the gyroscope at 50 Hz for gravity',
    { gravity: 5, gyro: 10 },
    { accelerometer: 5, gyroscope: 50 },
  ],
  [
    'the accelerometer at the rate of heading',
    { heading: 10 },
    { magnetometer: 10, accelerometer: 10, gyroscope: 50 },
  ],
])('plans %s', (_name, sensorRates, expected) => {
  const requests = Object.entries(sensorRates).map(([sensorId, rateHz]) => ({ sensorId, rateHz }));

  expect(Object.fromEntries(planStreamRates(requests))).toEqual(expected);
});

it.each([
  ['accel', 'android', 400, 50],
  ['accel', 'android', 40, 25],
  ['accel', 'android', 0.5, 1],
  ['pressure', 'android', null, 10],
  ['pressure', 'ios', null, 1],
  ['latLon', 'android', null, 1],
])(
  'limits %s on %s with a declared maximum of %p to %d Hz',
  (sensorId, platform, maxRateHz, expected) => {
    expect(computeRateLimitHz(sensorId, platform, { maxRateHz })).toBe(expected);
  },
);
