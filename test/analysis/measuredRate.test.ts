import { computeMeasuredRateHz } from '../../src/analysis/measuredRate';
import { buildReadings, listTimesMs } from '../support/records';

it.each([
  ['is null without a sample', [], 1000, null],
  ['is null with one sample', [0], 1000, null],
  ['is right from the second sample', [4000, 4020], 4030, 50],
  ['is right for a full window', listTimesMs(0, 10_000, 40), 10_000, 25],
  ['holds for two intervals of silence', [0, 1000, 2000], 4000, 1],
  ['falls with longer silence', [0, 1000, 2000], 6000, 0.5],
])('the measured rate %s', (_name, timesMs, endMs, expected) => {
  expect(computeMeasuredRateHz({ readings: buildReadings(timesMs), endMs })).toBe(expected);
});
