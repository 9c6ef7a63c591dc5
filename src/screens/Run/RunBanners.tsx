import { useStore } from 'zustand';
import { Banner } from '../../components/common/Banner';
import { CalibrationBanner } from '../../components/results/CalibrationBanner';
import { ProximityBanner } from '../../components/results/ProximityBanner';
import { useLocale } from '../../hooks/useLocale';
import { formatSensorNames } from '../../i18n/sensorText';
import type { Recorder } from '../../recording/Recorder';
import { listRequiredStreamIds } from '../../sensors/catalog';
import type { SensorId } from '../../types/sensors';

export function RunBanners({
  recorder,
  sensorIds,
}: {
  recorder: Recorder;
  sensorIds: readonly SensorId[];
}) {
  const locale = useLocale();
  const { t } = locale;
  const phase = useStore(recorder.state, state => state.phase);
  const hasWriteError = useStore(recorder.state, state => state.hasWriteError);
  const isPausedByBackground = useStore(recorder.state, state => state.isPausedByBackground);
  const waitingStreamIds = useStore(recorder.state, state => state.waitingStreamIds);
  const faults = useStore(recorder.state, state => state.faults);
  const waitingSensorIds = sensorIds.filter(sensorId =>
    listRequiredStreamIds(sensorId).some(streamId => waitingStreamIds.includes(streamId)),
  );

  return (
    <>
      {hasWriteError && <Banner tone="error" message={t('run.writeError')} />}
      {isPausedByBackground && (
        <Banner tone="warning" icon="circle-pause" message={t('run.backgroundPause')} />
      )}
      {phase === 'paused' && waitingSensorIds.length > 0 && (
        <Banner
          icon="hourglass-half"
          message={t('run.stillWaiting', { sensors: formatSensorNames(waitingSensorIds, locale) })}
        />
      )}
      {faults.get('magnetometer') === 'uncalibrated' && <CalibrationBanner />}
      {sensorIds.includes('proximity') && <ProximityBanner />}
    </>
  );
}
