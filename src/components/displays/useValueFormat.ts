import { useLocale } from '../../hooks/useLocale';
import { NO_VALUE } from '../../i18n/numbers';
import { SENSORS } from '../../sensors/catalog';
import { useSetting } from '../../store/contexts';
import type { SensorId } from '../../types/sensors';
import { DISPLAY_RULES } from './displayRules';

const KMH_PER_METRE_PER_SECOND = 3.6;

export interface ValueFormat {
  unit: string;
  /** Displayed units for one stored unit. */
  unitFactor: number;
  /** Formats a stored value in the displayed unit, without that unit. */
  formatValue(value: number | undefined): string;
}

export function useValueFormat(sensorId: SensorId): ValueFormat {
  const { t, formatFixed } = useLocale();
  const isKmh = useSetting('speedUnit') === 'kmh' && sensorId === 'speed';
  const unitFactor = isKmh ? KMH_PER_METRE_PER_SECOND : 1;

  function formatValue(value: number | undefined): string {
    if (value === undefined) {
      return NO_VALUE;
    }
    if (sensorId === 'proximity') {
      return t(value === 1 ? 'displays.near' : 'displays.far');
    }
    return formatFixed(value * unitFactor, DISPLAY_RULES[sensorId].fractionDigits);
  }

  return {
    unit: isKmh ? t('settings.speedUnits.kmh') : SENSORS[sensorId].unit,
    unitFactor,
    formatValue,
  };
}
