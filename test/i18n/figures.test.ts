import { formatAchievedRate, formatDropout, formatMeanAccuracy } from '../../src/i18n/figures';
import { getLocale } from '../../src/i18n/locale';
import { buildResult } from '../support/records';

const locale = getLocale('en');

describe('formatAchievedRate', () => {
  it.each([
    [0, '0.00'],
    [0.987, '0.99'],
    [9.997, '10.0'],
    [25, '25.0'],
    [49.96, '50.0'],
  ])('rounds %d Hz to the nearest, %s, where that hides no miss', (achievedHz, expected) => {
    const result = buildResult({ achievedHz, requirement: { minRateHz: 25 } });

    expect(formatAchievedRate(result, locale)).toBe(expected);
  });

  it.each([
    { achievedHz: 24.99, minRateHz: 25, grade: 'A', expected: '24.9' },
    { achievedHz: 19.99, minRateHz: 25, grade: 'B', expected: '19.9' },
    { achievedHz: 12.49, minRateHz: 25, grade: 'C', expected: '12.4' },
    { achievedHz: 9.997, minRateHz: 10, grade: 'A', expected: '9.99' },
    { achievedHz: 0.499, minRateHz: 0.5, grade: 'A', expected: '0.49' },
  ])(
    'keeps $achievedHz Hz below the grade $grade threshold for $minRateHz Hz',
    ({ achievedHz, minRateHz, expected }) => {
      const result = buildResult({ achievedHz, requirement: { minRateHz } });

      expect(formatAchievedRate(result, locale)).toBe(expected);
    },
  );
});

describe('formatDropout', () => {
  it.each([
    [1.99, '2.0'],
    [2, '2.0'],
    [3.14, '3.1'],
    [100, '100.0'],
  ])(
    'rounds dropoutPct %d to the nearest, %s, where that hides no miss',
    (dropoutPct, expected) => {
      expect(formatDropout(buildResult({ dropoutPct }), locale)).toBe(expected);
    },
  );

  it.each([
    [2.01, '2.1'],
    [10.04, '10.1'],
  ])('keeps dropoutPct %d above the threshold that it exceeds', (dropoutPct, expected) => {
    expect(formatDropout(buildResult({ dropoutPct }), locale)).toBe(expected);
  });
});

describe('formatMeanAccuracy with a limit of 10 m', () => {
  function buildPositionResult(meanAccuracy) {
    return buildResult({ sensorId: 'latLon', meanAccuracy, requirement: { maxAccuracyM: 10 } });
  }

  it('rounds an accuracy within the limit to the nearest', () => {
    expect(formatMeanAccuracy(buildPositionResult(9.96), locale)).toBe('10');
  });

  it('keeps an accuracy that exceeds the limit above it', () => {
    expect(formatMeanAccuracy(buildPositionResult(10.01), locale)).toBe('10.1');
  });

  it('shows a dash for an unknown accuracy', () => {
    expect(formatMeanAccuracy(buildPositionResult(null), locale)).toBe('–');
  });
});
