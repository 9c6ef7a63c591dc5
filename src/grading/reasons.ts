import { isMotionSensor, SENSORS } from '../sensors/catalog';
import type { SensorResult } from '../types/sessions';
import type { Availability, StreamFault } from '../types/streams';
import { GRADE_THRESHOLDS, isAccuracyWithinLimit } from './grade';
import { GRADE_POINTS } from './verdict';

export type UnavailableStatus = Exclude<Availability, 'available'>;
export type AccuracyReason = 'poor_accuracy' | 'unknown_accuracy';
export type Reason =
  | UnavailableStatus
  | AccuracyReason
  | 'no_samples'
  | 'low_rate'
  | 'high_dropout'
  | 'late_first_fix'
  | `fault_${StreamFault}`;

/** The share of the dropout that the wait for the first fix must explain to be named as its cause. */
const MIN_LATE_FIX_SHARE = 0.5;

function hasLateFirstFix(result: SensorResult, activeMs: number): boolean {
  const delayMs = result.firstSampleDelayMs ?? 0;
  const intervalMs = 1000 / result.requirement.minRateHz;
  const dropoutMs = (activeMs * result.dropoutPct) / 100;
  const isLocation = SENSORS[result.sensorId].group === 'location';
  return isLocation && delayMs >= intervalMs && delayMs >= MIN_LATE_FIX_SHARE * dropoutMs;
}

function listDeliveryReasons(result: SensorResult): Reason[] {
  if (result.samples === 0) {
    return ['no_samples'];
  }
  const reasons: Reason[] = [];
  if (result.achievedHz < GRADE_THRESHOLDS.A.minRateRatio * result.requirement.minRateHz) {
    reasons.push('low_rate');
  }
  if (result.dropoutPct > GRADE_THRESHOLDS.A.maxDropoutPct) {
    reasons.push('high_dropout');
  }
  return reasons;
}

export function findAccuracyReason(result: SensorResult): AccuracyReason | null {
  const { samples, meanAccuracy, requirement } = result;
  if (samples === 0 || isAccuracyWithinLimit(meanAccuracy, requirement.maxAccuracyM)) {
    return null;
  }
  return meanAccuracy === null ? 'unknown_accuracy' : 'poor_accuracy';
}

/** Returns why the grade is below A, the main reason first. `activeMs` is the session's. */
export function listReasons(result: SensorResult, activeMs: number): Reason[] {
  if (result.status !== 'available') {
    return [result.status];
  }
  const reasons = listDeliveryReasons(result);
  if (reasons.length > 0 && result.fault) {
    reasons.push(`fault_${result.fault}`);
  } else if (reasons.length > 0 && hasLateFirstFix(result, activeMs)) {
    reasons.push('late_first_fix');
  }
  const accuracyReason = findAccuracyReason(result);
  return accuracyReason ? [...reasons, accuracyReason] : reasons;
}

/** The result with the lowest grade below A, a mandatory one before an optional one. */
export function findLimitingResult(results: readonly SensorResult[]): SensorResult | undefined {
  const minPoints = Math.min(...results.map(({ grade }) => GRADE_POINTS[grade]));
  const lowestResults = results.filter(
    ({ grade }) => grade !== 'A' && GRADE_POINTS[grade] === minPoints,
  );
  return lowestResults.find(({ requirement }) => requirement.mandatory) ?? lowestResults[0];
}

/** A motion sensor that repeats one value can earn an A, but it does not measure. */
export function isFlaggedConstant(result: SensorResult): boolean {
  return result.isConstant && isMotionSensor(result.sensorId);
}
