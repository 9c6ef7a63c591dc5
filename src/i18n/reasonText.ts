import { GRADE_THRESHOLDS } from '../grading/grade';
import {
  findAccuracyReason,
  findDropoutCause,
  findLimitingResult,
  isFlaggedConstant,
  listReasons,
  type Reason,
  type UnavailableStatus,
} from '../grading/reasons';
import { findPermissionId } from '../sensors/availability';
import { SENSORS } from '../sensors/catalog';
import type { SensorId } from '../types/sensors';
import type { SensorResult, SessionRecord } from '../types/sessions';
import { formatAchievedRate, formatDropout, formatMeanAccuracy } from './figures';
import type { Locale } from './locale';
import { formatSensorNames } from './sensorText';

export interface ReasonText {
  cause: string;
  nextStep?: string;
}

export function describeUnavailability(
  status: UnavailableStatus,
  sensorId: SensorId,
  { t }: Locale,
): ReasonText {
  const permissionId = findPermissionId(sensorId) ?? 'motion';
  const service = SENSORS[sensorId].group === 'cellular' ? 'cellular' : 'location';
  switch (status) {
    case 'permission_needed':
      return {
        cause: t(`reasons.permission_needed.${permissionId}`),
        nextStep: t('nextSteps.allowPermission'),
      };
    case 'disabled':
      return {
        cause: t(`reasons.disabled.${service}`),
        nextStep: t(`nextSteps.enableService.${service}`),
      };
    default:
      return { cause: t(`reasons.${status}`) };
  }
}

export function describeReason(reason: Reason, result: SensorResult, locale: Locale): ReasonText {
  const { t, formatNumber } = locale;
  const { sensorId, requirement } = result;
  const maxAccuracy = formatNumber(requirement.maxAccuracyM ?? 0);
  switch (reason) {
    case 'missing':
    case 'not_exposed':
    case 'permission_needed':
    case 'disabled':
      return describeUnavailability(reason, sensorId, locale);
    case 'no_samples':
      return {
        cause: t('reasons.no_samples'),
        nextStep: t(
          SENSORS[sensorId].group === 'location' ? 'nextSteps.goOutdoors' : 'nextSteps.runAgain',
        ),
      };
    case 'low_rate':
      return {
        cause: t('reasons.low_rate', {
          measured: formatAchievedRate(result, locale),
          required: formatNumber(requirement.minRateHz),
        }),
      };
    case 'high_dropout':
      return {
        cause: t('reasons.high_dropout', {
          measured: formatDropout(result, locale),
          required: formatNumber(GRADE_THRESHOLDS.A.maxDropoutPct),
        }),
      };
    case 'late_first_fix':
      return {
        cause: t('reasons.late_first_fix', {
          seconds: formatNumber((result.firstSampleDelayMs ?? 0) / 1000, 1),
        }),
        nextStep: t('nextSteps.waitForFix'),
      };
    case 'poor_accuracy':
      return {
        cause: t('reasons.poor_accuracy', {
          measured: formatMeanAccuracy(result, locale),
          required: maxAccuracy,
        }),
        nextStep: t('nextSteps.findOpenSky'),
      };
    case 'unknown_accuracy':
      return { cause: t('reasons.unknown_accuracy', { required: maxAccuracy }) };
    case 'fault_uncalibrated':
      return { cause: t('reasons.fault_uncalibrated'), nextStep: t('nextSteps.calibrate') };
    case 'fault_failed':
    case 'fault_permission_needed':
    case 'fault_disabled':
      return { cause: t(`reasons.${reason}`), nextStep: t('nextSteps.runAgain') };
  }
}

/** Empty for grade A. `activeMs` is the session's. */
export function describeResult(
  result: SensorResult,
  activeMs: number,
  locale: Locale,
): ReasonText[] {
  return listReasons(result, activeMs).map(reason => describeReason(reason, result, locale));
}

/** What limits the session most, then every missed accuracy limit, then the constant sensors. */
export function describeLimits({ session, results }: SessionRecord, locale: Locale): string[] {
  const { t } = locale;
  const lines = new Set<string>();

  function addLine(result: SensorResult, reason: Reason | null | undefined): void {
    if (reason) {
      const { cause } = describeReason(reason, result, locale);
      lines.add(
        t('scoreCard.sensorReason', { sensor: t(`sensors.${result.sensorId}`), reason: cause }),
      );
    }
  }

  const limitingResult = findLimitingResult(results);
  if (limitingResult) {
    addLine(limitingResult, listReasons(limitingResult, session.activeMs)[0]);
    addLine(limitingResult, findDropoutCause(limitingResult, session.activeMs));
  }
  results.forEach(result => addLine(result, findAccuracyReason(result)));
  const constantWarning = describeConstantSensors(results, locale);
  return constantWarning === null ? [...lines] : [...lines, constantWarning];
}

/** Names the motion sensors whose values never changed, or returns null when there is none. */
export function describeConstantSensors(
  results: readonly SensorResult[],
  locale: Locale,
): string | null {
  const sensorIds = results.filter(isFlaggedConstant).map(({ sensorId }) => sensorId);
  if (sensorIds.length === 0) {
    return null;
  }
  const sensor = formatSensorNames(sensorIds, locale);
  return locale.t('scoreCard.sensorReason', { sensor, reason: locale.t('reasons.constant') });
}
