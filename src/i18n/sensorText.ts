import { BAR_THRESHOLDS_DBM } from '../sensors/derivedValues';
import type { SensorId } from '../types/sensors';
import type { PermissionId } from '../types/services';
import type { Requirement } from '../types/sessions';
import type { Locale } from './locale';
import { joinDetails } from './sessionText';

export function formatSensorNames(sensorIds: readonly SensorId[], { t }: Locale): string {
  return sensorIds.map(sensorId => t(`sensors.${sensorId}`)).join(t('common.listSeparator'));
}

export function formatPermissionNames(
  permissionIds: readonly PermissionId[],
  { t }: Locale,
): string {
  return permissionIds
    .map(permissionId => t(`permissions.${permissionId}`))
    .join(t('common.listSeparator'));
}

/** The signal strength that gives `barLevel`. */
export function formatBarRange(barLevel: number, { t, formatNumber }: Locale): string {
  const thresholdDbm = BAR_THRESHOLDS_DBM[barLevel - 1];
  return thresholdDbm === undefined
    ? t('displays.barRangeBelow', { value: formatNumber(Math.min(...BAR_THRESHOLDS_DBM)) })
    : t('displays.barRangeFrom', { value: formatNumber(thresholdDbm) });
}

export function formatRequirement(
  { minRateHz, maxAccuracyM }: Requirement,
  { t, formatNumber }: Locale,
): string {
  return joinDetails(
    t('situationDetail.minRate', { value: formatNumber(minRateHz) }),
    maxAccuracyM === null
      ? ''
      : t('situationDetail.maxAccuracy', { value: formatNumber(maxAccuracyM) }),
  );
}
