import { useStore } from 'zustand';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { LiveInstrument, LiveWaveform } from '../../components/displays/liveDisplays';
import { ResultFigures } from '../../components/results/ResultFigures';
import { UnavailableSensor } from '../../components/results/UnavailableSensor';
import { isTooShortToJudge } from '../../grading/verdict';
import { useLocale } from '../../hooks/useLocale';
import { describeResult } from '../../i18n/reasonText';
import type { Recorder } from '../../recording/Recorder';
import type { SensorResult } from '../../types/sessions';

interface SensorPanelProps {
  recorder: Recorder;
  result: SensorResult;
  activeMs: number;
}

/** The content of one sensor's tab. */
export function SensorPanel({ recorder, result, activeMs }: SensorPanelProps) {
  const locale = useLocale();
  const isPaused = useStore(recorder.state, state => state.phase !== 'running');
  const polylines = useStore(recorder.state, state => state.polylines);
  const reasons = isTooShortToJudge(activeMs) ? [] : describeResult(result, activeMs, locale);
  const { sensorId, status } = result;
  const displayProps = {
    sensorId,
    readWindow: () => recorder.readWindow(sensorId),
    isPaused,
  };

  if (status !== 'available') {
    return (
      <Card>
        <UnavailableSensor sensorId={sensorId} status={status} />
      </Card>
    );
  }
  return (
    <Card>
      <LiveInstrument {...displayProps} polylines={polylines} />
      <LiveWaveform {...displayProps} />
      <ResultFigures result={result} />
      {reasons.map(({ cause }, index) => (
        <Banner key={index} tone="warning" message={cause} />
      ))}
    </Card>
  );
}
