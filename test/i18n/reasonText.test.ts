import { getLocale } from '../../src/i18n/locale';
import { describeLimits, describeReason, describeResult } from '../../src/i18n/reasonText';
import { buildRecord, buildResult } from '../support/records';

const locale = getLocale('en');
const INACCURATE_POSITION = {
  sensorId: 'latLon',
  grade: 'B',
  meanAccuracy: 14,
  requirement: { maxAccuracyM: 10 },
};

describe('describeReason', () => {
  it.each([
    {
      reason: 'missing',
      result: { sensorId: 'pressure' },
      cause: 'This phone has no such sensor.',
    },
    {
      reason: 'not_exposed',
      result: { sensorId: 'light' },
      cause: 'Not exposed by this system. Apps cannot read this signal here.',
    },
    {
      reason: 'permission_needed',
      result: { sensorId: 'latLon' },
      cause: 'Precise location is not allowed, so nothing can be measured.',
      nextStep:
        'This is a setting, not the hardware. Allow it in the system settings and measure again.',
    },
    {
      reason: 'permission_needed',
      result: { sensorId: 'dbm' },
      cause: 'Phone access is not allowed, so nothing can be measured.',
      nextStep:
        'This is a setting, not the hardware. Allow it in the system settings and measure again.',
    },
    {
      reason: 'permission_needed',
      result: { sensorId: 'pressure' },
      cause: 'Motion & Fitness access is not allowed, so nothing can be measured.',
      nextStep:
        'This is a setting, not the hardware. Allow it in the system settings and measure again.',
    },
    {
      reason: 'disabled',
      result: { sensorId: 'latLon' },
      cause: 'Location services are off.',
      nextStep: 'Turn on location in the system settings and measure again.',
    },
    {
      reason: 'disabled',
      result: { sensorId: 'bars' },
      cause: 'There is no SIM, or airplane mode is on.',
      nextStep: 'Insert a SIM, turn off airplane mode and measure again.',
    },
    {
      reason: 'no_samples',
      result: { sensorId: 'latLon' },
      cause: 'The sensor is there but sent no value.',
      nextStep: 'GPS rarely gets a fix indoors. Measure again under open sky.',
    },
    {
      reason: 'no_samples',
      result: { sensorId: 'gyro' },
      cause: 'The sensor is there but sent no value.',
      nextStep: 'Measure again to see whether it repeats.',
    },
    {
      reason: 'low_rate',
      result: { sensorId: 'accel', achievedHz: 24.99, requirement: { minRateHz: 25 } },
      cause: 'Delivered 24.9 Hz. Grade A needs 25 Hz.',
    },
    {
      reason: 'high_dropout',
      result: { sensorId: 'accel', dropoutPct: 2.01 },
      cause: 'Dropped out in 2.1% of its intervals. Grade A allows 2%.',
    },
    {
      reason: 'late_first_fix',
      result: { sensorId: 'latLon', firstSampleDelayMs: 12_340 },
      cause: 'The main cause is the first fix, which took 12.3 s.',
      nextStep: 'Next time, let the warm-up finish before you start.',
    },
    {
      reason: 'poor_accuracy',
      result: { sensorId: 'latLon', meanAccuracy: 10.01, requirement: { maxAccuracyM: 10 } },
      cause: 'Accurate to 10.1 m on average. Grade A needs 10 m.',
      nextStep: 'Buildings and trees reduce accuracy. Measure under open sky to rule them out.',
    },
    {
      reason: 'unknown_accuracy',
      result: { sensorId: 'altitude', requirement: { maxAccuracyM: 15 } },
      cause: 'The phone reported no accuracy. Grade A needs 15 m.',
    },
    {
      reason: 'fault_uncalibrated',
      result: { sensorId: 'heading' },
      cause: 'The compass was not calibrated, so its readings were skipped.',
      nextStep: 'Move the phone in a figure of eight, away from metal and magnets.',
    },
    {
      reason: 'fault_failed',
      result: { sensorId: 'gyro' },
      cause: 'The system reported a sensor error while measuring.',
      nextStep: 'Measure again to see whether it repeats.',
    },
    {
      reason: 'fault_permission_needed',
      result: { sensorId: 'latLon' },
      cause: 'The permission was withdrawn while measuring.',
      nextStep: 'Measure again to see whether it repeats.',
    },
    {
      reason: 'fault_disabled',
      result: { sensorId: 'latLon' },
      cause: 'The service was switched off while measuring.',
      nextStep: 'Measure again to see whether it repeats.',
    },
  ])('describes $reason for $result.sensorId', ({ reason, result, cause, nextStep }) => {
    expect(describeReason(reason, buildResult(result), locale)).toEqual({ cause, nextStep });
  });
});

describe('describeResult', () => {
  it('is empty for grade A', () => {
    expect(describeResult(buildResult({ grade: 'A' }), 60_000, locale)).toEqual([]);
  });

  it('describes every reason, the main one first', () => {
    const result = buildResult({ grade: 'C', achievedHz: 15, dropoutPct: 40 });

    expect(describeResult(result, 60_000, locale)).toEqual([
      { cause: 'Delivered 15.0 Hz. Grade A needs 25 Hz.' },
      { cause: 'Dropped out in 40.0% of its intervals. Grade A allows 2%.' },
    ]);
  });
});

describe('describeLimits', () => {
  it('is empty when every sensor has grade A', () => {
    const record = buildRecord({ results: [{ sensorId: 'accel' }, { sensorId: 'gyro' }] });

    expect(describeLimits(record, locale)).toEqual([]);
  });

  it('names only the sensor with the lowest grade', () => {
    const record = buildRecord({
      results: [
        { sensorId: 'accel', grade: 'B', achievedHz: 24 },
        { sensorId: 'gyro', grade: 'C', achievedHz: 15 },
      ],
    });

    expect(describeLimits(record, locale)).toEqual([
      'Gyroscope: Delivered 15.0 Hz. Grade A needs 25 Hz.',
    ]);
  });

  it('prefers a mandatory sensor to an optional one with the same grade', () => {
    const record = buildRecord({
      results: [
        { sensorId: 'light', grade: 'F', status: 'missing', requirement: { mandatory: false } },
        { sensorId: 'pressure', grade: 'F', status: 'missing', requirement: { mandatory: true } },
      ],
    });

    expect(describeLimits(record, locale)).toEqual(['Pressure: This phone has no such sensor.']);
  });

  it('names a missed accuracy limit when another sensor has a lower grade', () => {
    const record = buildRecord({
      results: [INACCURATE_POSITION, { sensorId: 'pressure', grade: 'F', status: 'missing' }],
    });

    expect(describeLimits(record, locale)).toEqual([
      'Pressure: This phone has no such sensor.',
      'Position: Accurate to 14 m on average. Grade A needs 10 m.',
    ]);
  });

  it('names a missed accuracy limit when its sensor has another main reason', () => {
    const record = buildRecord({ results: [{ ...INACCURATE_POSITION, dropoutPct: 5 }] });

    expect(describeLimits(record, locale)).toEqual([
      'Position: Dropped out in 5.0% of its intervals. Grade A allows 2%.',
      'Position: Accurate to 14 m on average. Grade A needs 10 m.',
    ]);
  });

  it('names a missed accuracy limit once when it is the only limit of a capable phone', () => {
    const record = buildRecord({
      session: { verdict: 'capable' },
      results: [{ sensorId: 'accel' }, INACCURATE_POSITION],
    });

    expect(describeLimits(record, locale)).toEqual([
      'Position: Accurate to 14 m on average. Grade A needs 10 m.',
    ]);
  });

  it('names the setting that caused the limiting dropout', () => {
    const record = buildRecord({
      results: [{ sensorId: 'speed', grade: 'C', dropoutPct: 40, fault: 'disabled' }],
    });

    expect(describeLimits(record, locale)).toContain(
      'Speed: The service was switched off while measuring.',
    );
  });

  it('names a constant motion sensor despite its grade A', () => {
    const record = buildRecord({ results: [{ sensorId: 'gyro', grade: 'A', isConstant: true }] });

    expect(describeLimits(record, locale)).toEqual([
      'Gyroscope: The values never changed. A working sensor always shows some noise.',
    ]);
  });

  it('ignores a constant proximity sensor', () => {
    const record = buildRecord({ results: [{ sensorId: 'proximity', isConstant: true }] });

    expect(describeLimits(record, locale)).toEqual([]);
  });

  it.each([
    ['ko', '위치: 평균 정확도는 14 m입니다. A등급 기준은 10 m 이내입니다.'],
    ['zh', '位置：平均精度为 14 m，A 级要求在 10 m 以内。'],
    ['ja', '位置：平均精度は14 mです。A評価の基準は10 m以内です。'],
  ])('uses the text and punctuation of %s', (language, expected) => {
    const record = buildRecord({ results: [INACCURATE_POSITION] });

    expect(describeLimits(record, getLocale(language))).toEqual([expected]);
  });
});
