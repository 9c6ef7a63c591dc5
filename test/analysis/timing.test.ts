import { IntervalDistribution } from '../../src/analysis/timing';
import { buildReadings } from '../support/records';

function buildDistribution(...pages) {
  const distribution = new IntervalDistribution();
  pages.forEach(page => distribution.addReadings(page));
  return distribution;
}

it.each([
  [[], null, null, null, null],
  [[7], 7, null, null, null],
  [[0, 20], 0, 20, 0, 20],
  [[5, 15, 45], 5, 20, 10, 30],
  [[0, 100, 109, 129], 0, 20, expect.closeTo(40.55), 100],
])(
  'computes the timing of samples at %j',
  (timesMs, timeToFirstSampleMs, medianIntervalMs, jitterMs, maxIntervalMs) => {
    expect(buildDistribution(buildReadings(timesMs)).computeTiming()).toEqual({
      timeToFirstSampleMs,
      medianIntervalMs,
      jitterMs,
      maxIntervalMs,
    });
  },
);

it('counts no interval across a pause', () => {
  const distribution = buildDistribution(
    buildReadings([0, 20]),
    buildReadings([9000, 9030], { segmentIndex: 1 }),
  );

  expect(distribution.computeTiming().maxIntervalMs).toBe(30);
});

it('counts an interval on a bin edge in the lower bin, and long ones in the last', () => {
  const distribution = buildDistribution(buildReadings([0, 10, 21, 41, 5000]));

  expect(distribution.computeHistogram(10, 4)).toEqual([1, 2, 0, 1]);
});
