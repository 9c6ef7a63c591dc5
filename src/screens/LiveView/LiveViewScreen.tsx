import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { UnavailableSensor } from '../../components/results/UnavailableSensor';
import { useSettingsAction, useStreamInfos } from '../../hooks/sensorAccess';
import type { ScreenProps } from '../../routes/types';
import { getSensorInfo } from '../../sensors/availability';
import { LiveSensor } from './LiveSensor';

export function LiveViewScreen({ route }: ScreenProps<'LiveView'>) {
  const { t } = useTranslation();
  const { sensorId } = route.params;
  const { data: streamInfos, refetch } = useStreamInfos();
  const settingsAction = useSettingsAction();
  const title = t(`sensors.${sensorId}`);

  if (!streamInfos) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <Skeleton cardCount={3} />
      </Screen>
    );
  }

  const { status } = getSensorInfo(sensorId, streamInfos);
  if (status === 'available') {
    return <LiveSensor sensorId={sensorId} streamInfos={streamInfos} />;
  }

  const checkAction = { label: t('actions.checkAgain'), onPress: () => refetch() };
  return (
    <Screen
      header={<ScreenHeader title={title} accessory={<Badge label={t('liveView.status.off')} />} />}
    >
      <UnavailableSensor
        sensorId={sensorId}
        status={status}
        action={status === 'permission_needed' ? settingsAction : checkAction}
      />
    </Screen>
  );
}
