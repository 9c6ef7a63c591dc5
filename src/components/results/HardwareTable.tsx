import { useLocale } from '../../hooks/useLocale';
import type { HardwareDetails } from '../../types/streams';
import { Inset } from '../common/Card';
import { SpreadRow } from '../common/layout';
import { Text } from '../common/Text';

const RESOLUTION_DIGITS = 7;

export function HardwareTable({ hardware }: { hardware: HardwareDetails }) {
  const { t, formatNumber } = useLocale();
  const { name, vendor, range, resolution, unit, maxRateHz } = hardware;
  const rows = [
    { label: t('hardware.name'), value: name },
    { label: t('hardware.vendor'), value: vendor },
    { label: t('hardware.range'), value: `${formatNumber(range)} ${unit}` },
    {
      label: t('hardware.resolution'),
      value: `${formatNumber(resolution, RESOLUTION_DIGITS)} ${unit}`,
    },
    {
      label: t('hardware.maxRate'),
      value:
        maxRateHz === null
          ? t('hardware.onChange')
          : t('units.hertz', { value: formatNumber(maxRateHz, 1) }),
    },
  ];
  return (
    <Inset $gap={8}>
      {rows.map(({ label, value }) => (
        <SpreadRow key={label} $gap={4} accessible>
          <Text variant="caption" color="mutedText">
            {label}
          </Text>
          <Text variant="badge">{value}</Text>
        </SpreadRow>
      ))}
    </Inset>
  );
}
