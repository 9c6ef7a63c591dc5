import { ListRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useValueFormat } from '../../components/displays/useValueFormat';
import { useLocale } from '../../hooks/useLocale';
import { joinDetails } from '../../i18n/sessionText';
import { computeRateLimitHz } from '../../sensors/rates';
import { useServices } from '../../store/contexts';
import { SENSOR_ICONS } from '../../theme/icons';
import type { SensorDef } from '../../types/sensors';
import type { StreamInfo } from '../../types/streams';

interface SensorRowProps {
  sensor: SensorDef;
  info: StreamInfo;
  onPress(): void;
}

export function SensorRow({ sensor, info, onPress }: SensorRowProps) {
  const { t, formatNumber } = useLocale();
  const { platform } = useServices().deviceInfo;
  const { unit } = useValueFormat(sensor.id);
  const isAvailable = info.status === 'available';
  const canBeEnabled = info.status === 'permission_needed' || info.status === 'disabled';
  const name = t(`sensors.${sensor.id}`);
  const captions = {
    available: joinDetails(
      unit,
      t('picker.maxRate', {
        value: formatNumber(computeRateLimitHz(sensor.id, platform, info.hardware)),
      }),
      sensor.isDerived ? t('picker.derived') : '',
    ),
    permission_needed: t('picker.tapToAllow'),
    missing: t('picker.missing'),
    not_exposed: t('availability.not_exposed'),
    disabled: t('availability.disabled'),
  };

  return (
    <Touchable
      aria-label={joinDetails(name, captions[info.status])}
      disabled={!isAvailable && !canBeEnabled}
      onPress={onPress}
    >
      <ListRow
        icon={SENSOR_ICONS[sensor.id]}
        color={isAvailable ? 'accent' : 'mutedText'}
        hasChevron={isAvailable || canBeEnabled}
      >
        <Text variant="label" color={isAvailable ? 'text' : 'mutedText'}>
          {name}
        </Text>
        <Text variant="caption" color={canBeEnabled ? 'warning' : 'mutedText'}>
          {captions[info.status]}
        </Text>
      </ListRow>
    </Touchable>
  );
}
