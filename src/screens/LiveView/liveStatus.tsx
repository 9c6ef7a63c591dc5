import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { Banner } from '../../components/common/Banner';
import { CalibrationBanner } from '../../components/results/CalibrationBanner';
import { useLocale } from '../../hooks/useLocale';
import { FIGURE_INTERVAL_MS, usePeriodicRender } from '../../hooks/usePeriodicRender';
import { SENSORS } from '../../sensors/catalog';
import type { LiveMonitor, LiveStatus } from '../../sensors/LiveMonitor';
import type { ColorName } from '../../theme/tokens';
import type { SensorId } from '../../types/sensors';

const STATUS_COLORS: Record<LiveStatus, ColorName> = {
  waiting: 'info',
  live: 'accent',
  stale: 'warning',
};

export function StatusBadge({ monitor }: { monitor: LiveMonitor }) {
  const { t } = useTranslation();
  usePeriodicRender(FIGURE_INTERVAL_MS);
  const status = monitor.getStatus();
  return <Badge label={t(`liveView.status.${status}`)} color={STATUS_COLORS[status]} hasDot />;
}

/** Says why no samples arrive. */
export function StatusBanner({ monitor, sensorId }: { monitor: LiveMonitor; sensorId: SensorId }) {
  const { t } = useTranslation();
  usePeriodicRender(FIGURE_INTERVAL_MS);
  const status = monitor.getStatus();
  const fault = monitor.getFault();

  if (fault === 'uncalibrated') {
    return <CalibrationBanner />;
  }
  if (fault) {
    return <Banner tone="error" message={t(`reasons.fault_${fault}`)} />;
  }
  if (status === 'stale') {
    return <Banner tone="warning" message={t('liveView.stale')} />;
  }
  if (status === 'waiting' && SENSORS[sensorId].group === 'location') {
    return (
      <Banner
        icon="satellite-dish"
        message={t('warmUp.waitingForGps')}
        detail={t('warmUp.gpsHint')}
      />
    );
  }
  return null;
}

export function PollingBanner({ monitor }: { monitor: LiveMonitor }) {
  const { t, formatNumber } = useLocale();
  usePeriodicRender(FIGURE_INTERVAL_MS);
  const sinceChangeMs = monitor.getTimeSinceChangeMs();
  const lastChange =
    sinceChangeMs === null
      ? t('liveView.noChange')
      : t('liveView.lastChange', { seconds: formatNumber(Math.floor(sinceChangeMs / 1000)) });
  return <Banner message={t('figures.polled')} detail={lastChange} />;
}
