import { useLocale } from '../../hooks/useLocale';
import { SENSOR_ICONS } from '../../theme/icons';
import type { Reading } from '../../types/sensors';
import { IconTile } from '../common/Icon';
import { Readout } from './Readout';
import { useValueFormat } from './useValueFormat';

interface NumericReadoutProps {
  sensorId: 'altitude' | 'accuracy' | 'speed' | 'pressure' | 'relAltitude' | 'light';
  reading: Reading | undefined;
}

export function NumericReadout({ sensorId, reading }: NumericReadoutProps) {
  const { t, formatNumber } = useLocale();
  const { unit, formatValue } = useValueFormat(sensorId);

  function describeValue(): string {
    if (!reading) {
      return t('displays.noValue');
    }
    return sensorId === 'altitude' && reading.accuracy !== null
      ? t('displays.verticalAccuracy', { value: formatNumber(reading.accuracy, 1) })
      : t(`displays.captions.${sensorId}`);
  }

  return (
    <Readout value={formatValue(reading?.values[0])} unit={unit} caption={describeValue()}>
      <IconTile name={SENSOR_ICONS[sensorId]} />
    </Readout>
  );
}
