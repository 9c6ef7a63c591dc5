import { useStore } from 'zustand';
import { ScoreCard } from '../../components/results/ScoreCard';
import { SensorTabs } from '../../components/results/SensorTabs';
import type { Recorder } from '../../recording/Recorder';
import { SensorPanel } from './SensorPanel';

/** One expected interval of the slowest requirement. Until then a healthy sensor can show an F. */
const FIRST_GRADE_MS = 2000;

export function MeasuringView({ recorder }: { recorder: Recorder }) {
  const record = useStore(recorder.state, state => state.record);
  if (!record) {
    return null;
  }
  const { activeMs } = record.session;
  return (
    <>
      <ScoreCard record={record} isPending={activeMs < FIRST_GRADE_MS} />
      <SensorTabs
        results={record.results}
        renderPanel={result => (
          <SensorPanel recorder={recorder} result={result} activeMs={activeMs} />
        )}
      />
    </>
  );
}
