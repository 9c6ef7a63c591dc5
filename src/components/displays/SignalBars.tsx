import Svg, { Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/sessionText';
import { BAR_THRESHOLDS_DBM, computeBarLevel } from '../../sensors/derivedValues';
import { Readout } from './Readout';
import { useValueFormat } from './useValueFormat';

const BAR_COUNT = BAR_THRESHOLDS_DBM.length;
const BAR_WIDTH = 32;
const BAR_PITCH = 42;
const BAR_STEP_HEIGHT = 28;
const HEIGHT = BAR_COUNT * BAR_STEP_HEIGHT;

export function SignalBars({
  sensorId,
  value,
}: {
  sensorId: 'dbm' | 'bars';
  value: number | undefined;
}) {
  const { t, formatNumber } = useLocale();
  const { colors } = useTheme();
  const { unit, formatValue } = useValueFormat(sensorId);
  const barLevel = sensorId === 'dbm' ? computeBarLevel(value ?? -Infinity) : (value ?? 0);

  /** A sample of the bar level holds no dBm, so its caption gives the threshold of that level. */
  function describeThreshold(): string {
    const thresholdDbm = BAR_THRESHOLDS_DBM[barLevel - 1];
    return thresholdDbm === undefined
      ? t('displays.barRangeBelow', { value: formatNumber(Math.min(...BAR_THRESHOLDS_DBM)) })
      : t('displays.barRangeFrom', { value: formatNumber(thresholdDbm) });
  }

  const caption = joinDetails(
    t('displays.barCount', { value: barLevel, total: BAR_COUNT }),
    sensorId === 'bars' ? describeThreshold() : '',
  );

  return (
    <Readout
      value={formatValue(value)}
      unit={unit}
      caption={value === undefined ? t('displays.noValue') : caption}
    >
      <Svg width={(BAR_COUNT - 1) * BAR_PITCH + BAR_WIDTH} height={HEIGHT}>
        {BAR_THRESHOLDS_DBM.map((thresholdDbm, index) => (
          <Rect
            key={thresholdDbm}
            x={index * BAR_PITCH}
            y={HEIGHT - (index + 1) * BAR_STEP_HEIGHT}
            width={BAR_WIDTH}
            height={(index + 1) * BAR_STEP_HEIGHT}
            rx={9}
            fill={index < barLevel ? colors.accent : colors.outline}
          />
        ))}
      </Svg>
    </Readout>
  );
}
