import { useTranslation } from 'react-i18next';
import { RetryBanner } from '../../components/common/Banner';
import { TitledCard } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { useAccessRequest, useStreamInfos } from '../../hooks/sensorAccess';
import type { ScreenProps } from '../../routes/types';
import { getSensorInfo } from '../../sensors/availability';
import { SENSOR_GROUPS, SENSORS } from '../../sensors/catalog';
import type { SensorId } from '../../types/sensors';
import { SensorRow } from './SensorRow';

export function SensorPickerScreen({ navigation }: ScreenProps<'SensorPicker'>) {
  const { t } = useTranslation();
  const { data: streamInfos, isPending, isError, refetch } = useStreamInfos();
  const { requestAccess } = useAccessRequest();

  function openSensor(sensorId: SensorId): void {
    requestAccess([sensorId], () => navigation.navigate('LiveView', { sensorId }));
  }

  return (
    <Screen header={<ScreenHeader title={t('picker.title')} />}>
      {isPending && <Skeleton cardCount={SENSOR_GROUPS.length} />}
      {isError && <RetryBanner message={t('availability.checkFailed')} onRetry={refetch} />}
      {streamInfos &&
        SENSOR_GROUPS.map(group => (
          <TitledCard key={group} title={t(`groups.${group}`)}>
            {Object.values(SENSORS)
              .filter(sensor => sensor.group === group)
              .map(sensor => (
                <SensorRow
                  key={sensor.id}
                  sensor={sensor}
                  info={getSensorInfo(sensor.id, streamInfos)}
                  onPress={() => openSensor(sensor.id)}
                />
              ))}
          </TitledCard>
        ))}
    </Screen>
  );
}
