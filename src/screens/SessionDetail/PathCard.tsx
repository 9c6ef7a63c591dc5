import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { readPolylines } from '../../analysis/storedSamples';
import { Banner, RetryBanner } from '../../components/common/Banner';
import { TitledCard } from '../../components/common/Card';
import { Skeleton } from '../../components/common/Skeleton';
import { MapView } from '../../components/map/MapView';
import { useSessionStore } from '../../store/contexts';
import type { Segment, SensorResult } from '../../types/sessions';
import { useReplayWindow } from './useReplayWindow';

interface PathCardProps {
  positionResult: SensorResult;
  segments: readonly Segment[];
  positionMs: number;
}

/** The whole path, with a marker at the replay position. */
export function PathCard({ positionResult, segments, positionMs }: PathCardProps) {
  const { t } = useTranslation();
  const store = useSessionStore();
  const { readingWindow } = useReplayWindow(positionResult, positionMs);
  const {
    data: polylines,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['polylines', positionResult.sessionId],
    queryFn: () => readPolylines(store, positionResult, segments),
  });

  function renderContent() {
    if (isError) {
      return <RetryBanner message={t('session.samplesFailed')} onRetry={refetch} />;
    }
    if (!polylines) {
      return <Skeleton cardCount={1} />;
    }
    if (polylines.length === 0) {
      return <Banner icon="location-crosshairs" message={t('map.noPosition')} />;
    }
    return <MapView polylines={polylines} positionReading={readingWindow.readings.at(-1)} />;
  }

  return <TitledCard title={t('map.title')}>{renderContent()}</TitledCard>;
}
