import { findLimitingResult, isFlaggedConstant, listReasons } from '../../src/grading/reasons';
import { buildResult } from '../support/records';

const POSITION = {
  sensorId: 'latLon',
  achievedHz: 1,
  meanAccuracy: 10,
  requirement: { minRateHz: 0.5, maxAccuracyM: 10 },
};
const NO_SAMPLES = {
  samples: 0,
  achievedHz: 0,
  dropoutPct: 100,
  meanAccuracy: null,
  firstSampleDelayMs: null,
};

function listReasonsFor(overrides) {
  return listReasons(buildResult(overrides), 60_000);
}

describe('listReasons', () => {
  it.each(['missing', 'not_exposed', 'permission_needed', 'disabled'])(
    'gives only the status %s for an unavailable sensor',
    status => {
      expect(listReasonsFor({ ...POSITION, ...NO_SAMPLES, status })).toEqual([status]);
    },
  );

  it.each([
    ['figures exactly on the limits', { ...POSITION, achievedHz: 0.5, dropoutPct: 2 }, []],
    ['a sensor that sent nothing', { ...POSITION, ...NO_SAMPLES }, ['no_samples']],
    ['a low rate', { achievedHz: 24.999 }, ['low_rate']],
    ['a high dropout', { dropoutPct: 2.001 }, ['high_dropout']],
    ['a poor accuracy', { ...POSITION, meanAccuracy: 10.001 }, ['poor_accuracy']],
    ['an absent accuracy', { ...POSITION, meanAccuracy: null }, ['unknown_accuracy']],
    ['a fault that cost no grade', { fault: 'failed' }, []],
    [
      'several misses',
      { ...POSITION, achievedHz: 0.3, dropoutPct: 40, meanAccuracy: 14 },
      ['low_rate', 'high_dropout', 'poor_accuracy'],
    ],
  ])('explains %s', (_name, overrides, expected) => {
    expect(listReasonsFor(overrides)).toEqual(expected);
  });

  it.each(['failed', 'uncalibrated', 'permission_needed', 'disabled'])(
    'names the fault %s as the cause of a dropout',
    fault => {
      expect(listReasonsFor({ dropoutPct: 20, fault })).toEqual(['high_dropout', `fault_${fault}`]);
    },
  );

  it('names only the fault of a sensor without samples', () => {
    expect(listReasonsFor({ samples: 0, achievedHz: 0, fault: 'uncalibrated' })).toEqual([
      'fault_uncalibrated',
    ]);
  });

  it.each([
    [6000, ['high_dropout', 'late_first_fix']],
    [5999, ['high_dropout']],
  ])('explains 12 s of dropout with a first fix at %d ms as %j', (firstSampleDelayMs, expected) => {
    expect(listReasonsFor({ ...POSITION, dropoutPct: 20, firstSampleDelayMs })).toEqual(expected);
  });

  it('names a late first fix only for a location sensor', () => {
    expect(listReasonsFor({ dropoutPct: 20, firstSampleDelayMs: 12_000 })).toEqual([
      'high_dropout',
    ]);
  });
});

describe('findLimitingResult', () => {
  it('finds nothing when every grade is A', () => {
    expect(findLimitingResult([buildResult()])).toBeUndefined();
  });

  it('finds the lowest grade, a mandatory sensor before an optional one', () => {
    const results = [
      buildResult({ sensorId: 'accel', grade: 'B' }),
      buildResult({ sensorId: 'gyro', grade: 'C', requirement: { mandatory: false } }),
      buildResult({ sensorId: 'pressure', grade: 'C' }),
    ];

    expect(findLimitingResult(results).sensorId).toBe('pressure');
  });
});

it.each([
  ['gyro', true, true],
  ['gyro', false, false],
  ['proximity', true, false],
])('for %s with isConstant %s, isFlaggedConstant is %s', (sensorId, isConstant, expected) => {
  expect(isFlaggedConstant(buildResult({ sensorId, isConstant }))).toBe(expected);
});

it.each([
  [9, false],
  [10, true],
])('for %i equal samples, isFlaggedConstant is %s', (samples, expected) => {
  expect(isFlaggedConstant({ sensorId: 'gyro', samples, isConstant: true })).toBe(expected);
});
