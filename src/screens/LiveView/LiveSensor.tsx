import { useState } from 'react';
import { NOISE_SENSOR_IDS } from '../../analysis/noise';
import { Card, TitledCard } from '../../components/common/Card';
import { PillGroup } from '../../components/common/PillGroup';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Text } from '../../components/common/Text';
import { LiveInstrument, LiveWaveform } from '../../components/displays/liveDisplays';
import { HardwareTable } from '../../components/results/HardwareTable';
import { ProximityBanner } from '../../components/results/ProximityBanner';
import { useLocale } from '../../hooks/useLocale';
import { getSensorInfo, type StreamInfos } from '../../sensors/availability';
import { isPolledSensor, SENSORS } from '../../sensors/catalog';
import { computeRateLimitHz, RATE_OPTIONS_HZ } from '../../sensors/rates';
import { useServices } from '../../store/contexts';
import type { SensorId } from '../../types/sensors';
import { PollingBanner, StatusBadge, StatusBanner } from './liveStatus';
import { IntervalCard, RateFigures } from './liveTiming';
import { NoiseCard } from './NoiseCard';
import { useLiveMonitor } from './useLiveMonitor';

const STATUS_BADGE_WIDTH = 72;

export function LiveSensor({
  sensorId,
  streamInfos,
}: {
  sensorId: SensorId;
  streamInfos: StreamInfos;
}) {
  const { t, formatNumber } = useLocale();
  const { platform } = useServices().deviceInfo;
  const { hardware } = getSensorInfo(sensorId, streamInfos);
  const limitHz = computeRateLimitHz(sensorId, platform, hardware);
  const [requestedHz, setRequestedHz] = useState(limitHz);
  const monitor = useLiveMonitor(sensorId, requestedHz, streamInfos);
  const displayProps = { sensorId, readWindow: () => monitor.readWindow() };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`sensors.${sensorId}`)}
          accessory={<StatusBadge monitor={monitor} />}
          sideWidth={STATUS_BADGE_WIDTH}
        />
      }
    >
      <PillGroup
        label={t('liveView.rateSelector')}
        values={RATE_OPTIONS_HZ}
        selectedValue={requestedHz}
        getLabel={rateHz => t('units.hertz', { value: formatNumber(rateHz) })}
        isDisabled={rateHz => rateHz > limitHz}
        onSelect={setRequestedHz}
      />
      <StatusBanner monitor={monitor} sensorId={sensorId} />
      {sensorId === 'proximity' && <ProximityBanner />}
      {SENSORS[sensorId].display !== 'xyz' && (
        <Card>
          <LiveInstrument {...displayProps} />
        </Card>
      )}
      <TitledCard title={t('liveView.window')}>
        <LiveWaveform {...displayProps} />
        <RateFigures monitor={monitor} requestedHz={requestedHz} />
        {RATE_OPTIONS_HZ.some(rateHz => rateHz > limitHz) && (
          <Text variant="caption" color="mutedText">
            {t('liveView.rateLimit', { value: formatNumber(limitHz) })}
          </Text>
        )}
      </TitledCard>
      {isPolledSensor(sensorId) && <PollingBanner monitor={monitor} />}
      {NOISE_SENSOR_IDS.includes(sensorId) && <NoiseCard monitor={monitor} sensorId={sensorId} />}
      <IntervalCard monitor={monitor} requestedHz={requestedHz} />
      {hardware && (
        <TitledCard title={t('hardware.title')}>
          <HardwareTable hardware={hardware} />
        </TitledCard>
      )}
    </Screen>
  );
}
