import { computeChannelNoise } from '../../src/analysis/noise';
import { buildReading } from '../support/records';

it('computes the mean and standard deviation of one channel', () => {
  const readings = [2, 4, 4, 4, 5, 5, 7, 9].map(y => buildReading({ values: [100, y, 0] }));

  expect(computeChannelNoise(readings, 1)).toEqual({ mean: 5, standardDeviation: 2 });
});

it('resolves small noise on a large mean', () => {
  const readings = [1013.249999, 1013.250001].map(value => buildReading({ values: [value] }));

  expect(computeChannelNoise(readings, 0).standardDeviation).toBeCloseTo(1e-6, 10);
});

it('is null with one reading', () => {
  expect(computeChannelNoise([buildReading()], 0)).toBeNull();
});
