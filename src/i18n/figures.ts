import { GRADE_THRESHOLDS } from '../grading/grade';
import type { SensorResult } from '../types/sessions';
import type { Locale } from './locale';
import { NO_VALUE, roundAgainstMaxima, roundAgainstMinima } from './numbers';

const THRESHOLDS = Object.values(GRADE_THRESHOLDS);

/** Three significant digits from 1 Hz to 99 Hz. */
export function selectRateDigits(rateHz: number): number {
  return rateHz < 9.995 ? 2 : 1;
}

export function formatAchievedRate(
  { achievedHz, requirement }: SensorResult,
  locale: Locale,
): string {
  const minimaHz = THRESHOLDS.map(({ minRateRatio }) => minRateRatio * requirement.minRateHz);
  // A rate that just misses 10 Hz stays below 10 and therefore keeps two fraction digits.
  const digits = selectRateDigits(roundAgainstMinima(achievedHz, 2, minimaHz));
  return locale.formatFixed(roundAgainstMinima(achievedHz, digits, minimaHz), digits);
}

export function formatDropout({ dropoutPct }: SensorResult, locale: Locale): string {
  const maximaPct = THRESHOLDS.map(({ maxDropoutPct }) => maxDropoutPct);
  return locale.formatFixed(roundAgainstMaxima(dropoutPct, 1, maximaPct), 1);
}

export function formatMeanAccuracy(
  { meanAccuracy, requirement }: SensorResult,
  locale: Locale,
): string {
  if (meanAccuracy === null) {
    return NO_VALUE;
  }
  return locale.formatNumber(
    roundAgainstMaxima(meanAccuracy, 1, [requirement.maxAccuracyM ?? Infinity]),
    1,
  );
}
