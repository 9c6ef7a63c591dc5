import { useTranslation } from 'react-i18next';
import { FRAME_INTERVAL_MS, usePeriodicRender } from '../../hooks/usePeriodicRender';
import { isMotionSensor, SENSORS } from '../../sensors/catalog';
import type { ReadingWindow } from '../../sensors/ReadingBuffer';
import type { MapContent } from '../../types/map';
import type { SensorId } from '../../types/sensors';
import { MapView } from '../map/MapView';
import { Instrument } from './Instrument';
import { Waveform } from './Waveform';

/** Android rasterises an SVG on every change, so sensors of up to 10 Hz redraw less often. */
const SLOW_FRAME_INTERVAL_MS = 100;
const NO_POLYLINES: MapContent['polylines'] = [];

interface LiveDisplayProps {
  sensorId: SensorId;
  readWindow(): ReadingWindow;
  isPaused?: boolean;
}

function selectRedrawIntervalMs(sensorId: SensorId): number {
  return isMotionSensor(sensorId) ? FRAME_INTERVAL_MS : SLOW_FRAME_INTERVAL_MS;
}

/** Redraws itself from a sample buffer, without rendering its parent. */
export function LiveInstrument({
  sensorId,
  readWindow,
  isPaused,
  polylines = NO_POLYLINES,
}: LiveDisplayProps & Partial<Pick<MapContent, 'polylines'>>) {
  const { display } = SENSORS[sensorId];
  usePeriodicRender(isPaused || display === 'xyz' ? null : selectRedrawIntervalMs(sensorId));
  const reading = readWindow().readings.at(-1);
  return (
    <>
      {display === 'map' && <MapView polylines={polylines} positionReading={reading} />}
      <Instrument sensorId={sensorId} reading={reading} />
    </>
  );
}

/** Redraws itself from a sample buffer, without rendering its parent. */
export function LiveWaveform({ sensorId, readWindow, isPaused }: LiveDisplayProps) {
  const { t } = useTranslation();
  usePeriodicRender(isPaused ? null : selectRedrawIntervalMs(sensorId));
  return (
    <Waveform
      sensorId={sensorId}
      readingWindow={readWindow()}
      endLabel={t(isPaused ? 'run.paused' : 'displays.now')}
    />
  );
}
