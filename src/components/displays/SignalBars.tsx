import Svg, { Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useLocale } from '../../hooks/useLocale';
import { formatBarRange } from '../../i18n/sensorText';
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
  const locale = useLocale();
  const { t } = locale;
  const { colors } = useTheme();
  const { unit, formatValue } = useValueFormat(sensorId);
  const barLevel = sensorId === 'dbm' ? computeBarLevel(value ?? -Infinity) : (value ?? 0);

  // A sample of the bar level holds no dBm, so its caption gives the threshold of that level.
  const caption = joinDetails(
    t('displays.barCount', { value: barLevel, total: BAR_COUNT }),
    sensorId === 'bars' ? formatBarRange(barLevel, locale) : '',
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
