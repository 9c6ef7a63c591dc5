import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Badge } from '../../components/common/Badge';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { SpreadRow } from '../../components/common/layout';
import { StatusView } from '../../components/common/StatusView';
import { Text } from '../../components/common/Text';
import type { Recorder } from '../../recording/Recorder';
import { getSensorInfo, type StreamInfos } from '../../sensors/availability';
import { listRequiredStreamIds } from '../../sensors/catalog';
import { AVAILABILITY_COLORS } from '../../theme/statusColors';
import type { SensorId } from '../../types/sensors';

interface WarmUpViewProps {
  recorder: Recorder;
  sensorIds: readonly SensorId[];
  streamInfos: StreamInfos;
}

export function WarmUpView({ recorder, sensorIds, streamInfos }: WarmUpViewProps) {
  const { t } = useTranslation();
  const waitingStreamIds = useStore(recorder.state, state => state.waitingStreamIds);
  const faults = useStore(recorder.state, state => state.faults);
  const isWaitingForGps =
    waitingStreamIds.includes('location') || waitingStreamIds.includes('satellites');

  function renderStatus() {
    if (faults.get('magnetometer') === 'uncalibrated') {
      return (
        <StatusView
          icon="infinity"
          color="warning"
          title={t('warmUp.calibration')}
          body={t('nextSteps.calibrate')}
        />
      );
    }
    if (isWaitingForGps) {
      return (
        <StatusView
          icon="satellite-dish"
          color="info"
          title={t('warmUp.waitingForGps')}
          body={t('warmUp.gpsHint')}
        />
      );
    }
    return <StatusView icon="wave-square" title={t('warmUp.title')} />;
  }

  function renderBadge(sensorId: SensorId) {
    const { status } = getSensorInfo(sensorId, streamInfos);
    const streamIds = listRequiredStreamIds(sensorId);
    if (status !== 'available') {
      return <Badge label={t(`availability.${status}`)} color={AVAILABILITY_COLORS[status]} />;
    }
    if (streamIds.some(streamId => waitingStreamIds.includes(streamId))) {
      return <Badge label={t('warmUp.waiting')} color="info" icon="hourglass-half" />;
    }
    if (streamIds.some(streamId => faults.has(streamId))) {
      return <Badge label={t('warmUp.failed')} color="danger" />;
    }
    return <Badge label={t('warmUp.ready')} color="accent" icon="check" />;
  }

  return (
    <>
      {renderStatus()}
      <Card>
        {sensorIds.map(sensorId => (
          <SpreadRow key={sensorId} $gap={4} accessible>
            <Text variant="label">{t(`sensors.${sensorId}`)}</Text>
            {renderBadge(sensorId)}
          </SpreadRow>
        ))}
      </Card>
      <Banner message={t('warmUp.body')} />
    </>
  );
}
