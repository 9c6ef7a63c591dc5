import type { UnavailableStatus } from '../../grading/reasons';
import { useLocale } from '../../hooks/useLocale';
import { describeUnavailability } from '../../i18n/reasonText';
import { SENSOR_ICONS } from '../../theme/icons';
import { AVAILABILITY_COLORS } from '../../theme/statusColors';
import type { SensorId } from '../../types/sensors';
import type { Action } from '../common/Button';
import { StatusView } from '../common/StatusView';

interface UnavailableSensorProps {
  sensorId: SensorId;
  status: UnavailableStatus;
  action?: Action;
}

export function UnavailableSensor({ sensorId, status, action }: UnavailableSensorProps) {
  const locale = useLocale();
  const { cause, nextStep } = describeUnavailability(status, sensorId, locale);
  return (
    <StatusView
      icon={SENSOR_ICONS[sensorId]}
      color={AVAILABILITY_COLORS[status]}
      title={locale.t(`availability.${status}`)}
      body={cause}
      hint={nextStep}
      action={action}
    />
  );
}
