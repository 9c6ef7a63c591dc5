import type { IntervalDistribution, Timing } from '../../analysis/timing';
import { useLocale } from '../../hooks/useLocale';
import { NO_VALUE } from '../../i18n/numbers';
import { Column } from '../common/layout';
import { type Stat, StatRow } from '../common/StatRow';
import { IntervalHistogram } from './IntervalHistogram';

interface TimingDetailsProps {
  distribution: IntervalDistribution;
  timing: Timing;
  /** The rate whose interval the histogram marks: a run's required one, or a requested one. */
  marker: { kind: 'required' | 'requested'; rateHz: number };
}

export function TimingDetails({ distribution, timing, marker }: TimingDetailsProps) {
  const { t, formatNumber } = useLocale();
  const markedIntervalMs = 1000 / marker.rateHz;

  function formatMs(valueMs: number | null): string {
    return valueMs === null ? NO_VALUE : formatNumber(valueMs, 1);
  }

  function createStat(label: string, valueMs: number | null): Stat {
    return { label, value: formatMs(valueMs), unit: 'ms' };
  }

  const markerLabel = t(`timing.${marker.kind}Marker`, {
    interval: t('units.milliseconds', { value: formatMs(markedIntervalMs) }),
  });
  const median = t('units.milliseconds', { value: formatMs(timing.medianIntervalMs) });

  return (
    <Column $gap={8}>
      <IntervalHistogram
        distribution={distribution}
        markedIntervalMs={markedIntervalMs}
        isLimit={marker.kind === 'required'}
        markerLabel={markerLabel}
        spokenLabel={t('timing.histogramLabel', { median, marker: markerLabel })}
      />
      <StatRow
        stats={[
          createStat(t('timing.median'), timing.medianIntervalMs),
          createStat(t('timing.jitter'), timing.jitterMs),
        ]}
      />
      <StatRow
        stats={[
          createStat(t('timing.longestGap'), timing.maxIntervalMs),
          createStat(t('timing.firstSample'), timing.timeToFirstSampleMs),
        ]}
      />
    </Column>
  );
}
