import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { StatusView } from '../../components/common/StatusView';
import { SensorTabs } from '../../components/results/SensorTabs';
import { SENSOR_ICONS } from '../../theme/icons';
import type { SensorResult, SessionRecord } from '../../types/sessions';
import { PathCard } from './PathCard';
import { ReplayPanel } from './ReplayPanel';
import { SectionHeading } from './SectionHeading';
import { usePlayback } from './usePlayback';

/** The map and the replay, which share one playback position. */
export function ReplaySection({ record }: { record: SessionRecord }) {
  const { t } = useTranslation();
  const { segments, results } = record;
  const playback = usePlayback(segments.at(-1)?.endMs ?? 0);
  const positionResult = results.find(({ sensorId }) => sensorId === 'latLon');

  function renderPanel(result: SensorResult) {
    if (result.samples === 0) {
      return (
        <Card>
          <StatusView
            icon={SENSOR_ICONS[result.sensorId]}
            color="mutedText"
            title={t('replay.emptyTitle')}
            body={t('replay.emptyBody')}
          />
        </Card>
      );
    }
    return <ReplayPanel result={result} segments={segments} playback={playback} />;
  }

  return (
    <>
      <SectionHeading>{t('replay.title')}</SectionHeading>
      {positionResult && (
        <PathCard
          positionResult={positionResult}
          segments={segments}
          positionMs={playback.positionMs}
        />
      )}
      <SensorTabs results={results} renderPanel={renderPanel} />
    </>
  );
}
