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
