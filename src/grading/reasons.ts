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
/** A coarse sensor at rest can repeat a value a few times. */
export const MIN_CONSTANT_SAMPLE_COUNT = 10;

function hasLateFirstFix(result: SensorResult, activeMs: number): boolean {
  const delayMs = result.firstSampleDelayMs ?? 0;
  const intervalMs = 1000 / result.requirement.minRateHz;
  const dropoutMs = (activeMs * result.dropoutPct) / 100;
  const isLocation = SENSORS[result.sensorId].group === 'location';
  return isLocation && delayMs >= intervalMs && delayMs >= MIN_LATE_FIX_SHARE * dropoutMs;
}

function listDeliveryReasons(result: SensorResult): Reason[] {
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

/** A cause of missed samples that lies outside the sensor's own performance. */
export function findDropoutCause(result: SensorResult, activeMs: number): Reason | null {
  if (result.status !== 'available' || listDeliveryReasons(result).length === 0) {
    return null;
  }
  if (result.fault) {
    return `fault_${result.fault}`;
  }
  return hasLateFirstFix(result, activeMs) ? 'late_first_fix' : null;
}

/** Returns why the grade is below A, the main reason first. `activeMs` is the session's. */
export function listReasons(result: SensorResult, activeMs: number): Reason[] {
  if (result.status !== 'available') {
    return [result.status];
  }
  const dropoutCause = findDropoutCause(result, activeMs);
  if (result.samples === 0) {
    return [dropoutCause ?? 'no_samples'];
  }
  return [...listDeliveryReasons(result), dropoutCause, findAccuracyReason(result)].filter(
    reason => reason !== null,
  );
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
export function isFlaggedConstant(
  result: Pick<SensorResult, 'sensorId' | 'samples' | 'isConstant'>,
): boolean {
  return (
    result.isConstant &&
    result.samples >= MIN_CONSTANT_SAMPLE_COUNT &&
    isMotionSensor(result.sensorId)
  );
}
