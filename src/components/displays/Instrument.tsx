import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SENSORS } from '../../sensors/catalog';
import type { Reading, SensorId } from '../../types/sensors';
import { StatRow } from '../common/StatRow';
import { Compass } from './Compass';
import { NumericReadout } from './NumericReadout';
import { ProximityIndicator } from './ProximityIndicator';
import { SatelliteCount } from './SatelliteCount';
import { SignalBars } from './SignalBars';
import { SpiritLevel } from './SpiritLevel';
import { useValueFormat } from './useValueFormat';

interface InstrumentProps {
  sensorId: SensorId;
  reading: Reading | undefined;
}

function ChannelValues({ sensorId, reading }: InstrumentProps) {
  const { t } = useTranslation();
  const { unit, formatValue } = useValueFormat(sensorId);
  const stats = SENSORS[sensorId].channels.map((channelId, channelIndex) => ({
    label: t(`channels.${channelId}`),
    value: formatValue(reading?.values[channelIndex]),
    unit,
  }));
  return <StatRow stats={stats} />;
}

/** One reading on the display that suits its sensor. X, Y and Z values are part of `Waveform`. */
export const Instrument = memo(function InstrumentContent({ sensorId, reading }: InstrumentProps) {
  const firstValue = reading?.values[0];
  switch (sensorId) {
    case 'accel':
    case 'linearAccel':
    case 'gravity':
    case 'gyro':
    case 'magnetometer':
      return null;
    case 'latLon':
      return <ChannelValues sensorId={sensorId} reading={reading} />;
    case 'heading':
      return <Compass headingDeg={firstValue} />;
    case 'pitchRoll':
      return (
        <>
          <SpiritLevel reading={reading} />
          <ChannelValues sensorId={sensorId} reading={reading} />
        </>
      );
    case 'dbm':
    case 'bars':
      return <SignalBars sensorId={sensorId} value={firstValue} />;
    case 'satellites':
      return <SatelliteCount reading={reading} />;
    case 'proximity':
      return <ProximityIndicator value={firstValue} />;
    default:
      return <NumericReadout sensorId={sensorId} reading={reading} />;
  }
});
