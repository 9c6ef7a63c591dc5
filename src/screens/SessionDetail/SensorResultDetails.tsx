import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { readIntervalDistribution } from '../../analysis/storedSamples';
import { Banner, RetryBanner } from '../../components/common/Banner';
import { Skeleton } from '../../components/common/Skeleton';
import { Text } from '../../components/common/Text';
import { HardwareTable } from '../../components/results/HardwareTable';
import { ResultFigures } from '../../components/results/ResultFigures';
import { TimingDetails } from '../../components/results/TimingDetails';
import { useSettingsAction } from '../../hooks/sensorAccess';
import type { ReasonText } from '../../i18n/reasonText';
import { useSessionStore } from '../../store/contexts';
import type { Segment, SensorResult } from '../../types/sessions';

interface StoredResultProps {
  result: SensorResult;
  segments: readonly Segment[];
}

function StoredTiming({ result, segments }: StoredResultProps) {
  const { t } = useTranslation();
  const store = useSessionStore();
  const {
    data: distribution,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['intervals', result.sessionId, result.sensorId],
    queryFn: () => readIntervalDistribution(store, result, segments),
  });

  if (isError) {
    return <RetryBanner message={t('session.samplesFailed')} onRetry={refetch} />;
  }
  if (!distribution) {
    return <Skeleton cardCount={1} />;
  }
  return (
    <TimingDetails
      distribution={distribution}
      timing={distribution.computeTiming()}
      marker={{ kind: 'required', rateHz: result.requirement.minRateHz }}
    />
  );
}

export function SensorResultDetails({
  result,
  segments,
  reasons,
}: StoredResultProps & { reasons: readonly ReasonText[] }) {
  const { t } = useTranslation();
  const settingsAction = useSettingsAction();
  const nextSteps = new Set(reasons.flatMap(({ nextStep }) => nextStep ?? []));
  return (
    <>
      {[...nextSteps].map(nextStep => (
        <Banner
          key={nextStep}
          icon="lightbulb"
          message={nextStep}
          action={result.status === 'permission_needed' ? settingsAction : undefined}
        />
      ))}
      <ResultFigures result={result} />
      {result.samples > 0 && (
        <>
          <Text variant="label" role="heading">
            {t('timing.histogramTitle')}
          </Text>
          <StoredTiming result={result} segments={segments} />
        </>
      )}
      {result.hardware && (
        <>
          <Text variant="label" role="heading">
            {t('hardware.title')}
          </Text>
          <HardwareTable hardware={result.hardware} />
        </>
      )}
    </>
  );
}
