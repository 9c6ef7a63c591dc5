import { GRADE_THRESHOLDS } from '../grading/grade';
import type { SensorResult } from '../types/sessions';
import type { Locale } from './locale';
import { NO_VALUE, roundAgainstMaxima, roundAgainstMinima } from './numbers';

const THRESHOLDS = Object.values(GRADE_THRESHOLDS);

/** Three significant digits from 1 Hz to 99 Hz. */
export function selectRateDigits(rateHz: number): number {
  return rateHz < 9.995 ? 2 : 1;
}

// Each figure is rounded so that a miss of a grade threshold still reads as a miss.

export function roundAchievedRateHz({ achievedHz, requirement }: SensorResult): number {
  const minimaHz = THRESHOLDS.map(({ minRateRatio }) => minRateRatio * requirement.minRateHz);
  // A rate that just misses 10 Hz stays below 10 and therefore keeps two fraction digits.
  const digits = selectRateDigits(roundAgainstMinima(achievedHz, 2, minimaHz));
  return roundAgainstMinima(achievedHz, digits, minimaHz);
}

export function roundDropoutPct({ dropoutPct }: SensorResult): number {
  const maximaPct = THRESHOLDS.map(({ maxDropoutPct }) => maxDropoutPct);
  return roundAgainstMaxima(dropoutPct, 1, maximaPct);
}

export function roundMeanAccuracyM({ meanAccuracy, requirement }: SensorResult): number | null {
  return meanAccuracy === null
    ? null
    : roundAgainstMaxima(meanAccuracy, 1, [requirement.maxAccuracyM ?? Infinity]);
}

export function formatAchievedRate(result: SensorResult, locale: Locale): string {
  const rateHz = roundAchievedRateHz(result);
  return locale.formatFixed(rateHz, selectRateDigits(rateHz));
}

export function formatDropout(result: SensorResult, locale: Locale): string {
  return locale.formatFixed(roundDropoutPct(result), 1);
}

export function formatMeanAccuracy(result: SensorResult, locale: Locale): string {
  const accuracyM = roundMeanAccuracyM(result);
  return accuracyM === null ? NO_VALUE : locale.formatNumber(accuracyM, 1);
}
