import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { NO_VALUE } from '../../i18n/numbers';
import type { Reading } from '../../types/sensors';
import { Readout } from './Readout';

const COLUMN_COUNT = 10;
const MIN_ROW_COUNT = 3;
const DOT_PITCH = 22;

/** One dot for each tracked satellite, filled when it is used in the fix. */
export function SatelliteCount({ reading }: { reading: Reading | undefined }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [used = 0, tracked = 0] = reading?.values ?? [];
  const rowCount = Math.max(MIN_ROW_COUNT, Math.ceil(tracked / COLUMN_COUNT));
  return (
    <Readout
      value={reading ? `${used} / ${tracked}` : NO_VALUE}
      caption={reading ? t('displays.satelliteCount', { used, tracked }) : t('displays.noValue')}
    >
      <Svg width={COLUMN_COUNT * DOT_PITCH} height={rowCount * DOT_PITCH}>
        {Array.from({ length: rowCount * COLUMN_COUNT }, (_value, index) => (
          <Circle
            key={index}
            cx={((index % COLUMN_COUNT) + 0.5) * DOT_PITCH}
            cy={(Math.floor(index / COLUMN_COUNT) + 0.5) * DOT_PITCH}
            r={index < tracked ? 6.5 : 1}
            fill={index < used ? colors.accent : 'none'}
            stroke={colors[selectDotColor(index, used, tracked)]}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </Readout>
  );
}

function selectDotColor(index: number, usedCount: number, trackedCount: number) {
  if (index < usedCount) {
    return 'accent';
  }
  return index < trackedCount ? 'info' : 'outline';
}
