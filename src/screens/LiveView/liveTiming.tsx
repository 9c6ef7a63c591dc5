import { useTranslation } from 'react-i18next';
import { computeMeasuredRateHz } from '../../analysis/measuredRate';
import { IntervalDistribution } from '../../analysis/timing';
import { Banner } from '../../components/common/Banner';
import { TitledCard } from '../../components/common/Card';
import { StatRow } from '../../components/common/StatRow';
import { TimingDetails } from '../../components/results/TimingDetails';
import { useLocale } from '../../hooks/useLocale';
import { FIGURE_INTERVAL_MS, usePeriodicRender } from '../../hooks/usePeriodicRender';
import { selectRateDigits } from '../../i18n/figures';
import { NO_VALUE } from '../../i18n/numbers';
import type { LiveMonitor } from '../../sensors/LiveMonitor';

/** A sensor's own clock runs a few percent off, which is not worth a note. */
const FASTER_THAN_REQUESTED_RATIO = 1.2;

interface TimingProps {
  monitor: LiveMonitor;
  requestedHz: number;
}

export function RateFigures({ monitor, requestedHz }: TimingProps) {
  const { t, formatNumber, formatFixed } = useLocale();
  usePeriodicRender(FIGURE_INTERVAL_MS);
  const measuredHz =
    computeMeasuredRateHz(monitor.readWindow()) ?? (monitor.getStatus() === 'stale' ? 0 : null);
  const measuredRate =
    measuredHz === null ? NO_VALUE : formatFixed(measuredHz, selectRateDigits(measuredHz));
  return (
    <>
      <StatRow
        stats={[
          { label: t('figures.requested'), value: formatNumber(requestedHz), unit: 'Hz' },
          { label: t('figures.measured'), value: measuredRate, unit: 'Hz' },
        ]}
      />
      {measuredHz !== null && measuredHz > FASTER_THAN_REQUESTED_RATIO * requestedHz && (
        <Banner icon="forward" message={t('liveView.fasterThanRequested')} />
      )}
    </>
  );
}

export function IntervalCard({ monitor, requestedHz }: TimingProps) {
  const { t } = useTranslation();
  usePeriodicRender(FIGURE_INTERVAL_MS);
  const distribution = new IntervalDistribution();
  distribution.addReadings(monitor.readWindow().readings);
  const timing = {
    ...distribution.computeTiming(),
    timeToFirstSampleMs: monitor.getTimeToFirstSampleMs(),
  };
  return (
    <TitledCard title={t('timing.histogramTitle')}>
      <TimingDetails
        distribution={distribution}
        timing={timing}
        marker={{ kind: 'requested', rateHz: requestedHz }}
      />
    </TitledCard>
  );
}
