import styled from 'styled-components/native';
import { computeChannelNoise, REFERENCE_NOISE_LIMITS } from '../../analysis/noise';
import { Badge } from '../../components/common/Badge';
import { Banner } from '../../components/common/Banner';
import { TitledCard } from '../../components/common/Card';
import { Column, FlexColumn, Row } from '../../components/common/layout';
import { StatRow } from '../../components/common/StatRow';
import { Text } from '../../components/common/Text';
import { DISPLAY_RULES } from '../../components/displays/displayRules';
import { useValueFormat } from '../../components/displays/useValueFormat';
import { isFlaggedConstant } from '../../grading/reasons';
import { useLocale } from '../../hooks/useLocale';
import { FIGURE_INTERVAL_MS, usePeriodicRender } from '../../hooks/usePeriodicRender';
import { NO_VALUE, roundAgainstMaxima } from '../../i18n/numbers';
import { SENSORS } from '../../sensors/catalog';
import type { LiveMonitor } from '../../sensors/LiveMonitor';
import { haveEqualValues } from '../../sensors/readings';
import { getChannelColor } from '../../theme/statusColors';
import type { Reading, SensorId } from '../../types/sensors';

/** Fewer samples give too rough a standard deviation to compare with a limit. */
const MIN_JUDGED_SAMPLE_COUNT = 8;

function hasConstantValues([first, ...others]: readonly Reading[]): boolean {
  return first !== undefined && others.every(other => haveEqualValues(first, other));
}

export function NoiseCard({ monitor, sensorId }: { monitor: LiveMonitor; sensorId: SensorId }) {
  const { t, formatFixed, formatNumber } = useLocale();
  const { unit, formatValue } = useValueFormat(sensorId);
  usePeriodicRender(FIGURE_INTERVAL_MS);
  const { readings } = monitor.readWindow();
  const limit = REFERENCE_NOISE_LIMITS[sensorId];
  const rows = SENSORS[sensorId].channels.map((channelId, channelIndex) => ({
    channelId,
    noise: computeChannelNoise(readings, channelIndex),
  }));
  const isWithinLimit = rows.every(
    ({ noise }) => noise && noise.standardDeviation <= (limit ?? Infinity),
  );
  const isConstant = isFlaggedConstant({
    sensorId,
    samples: readings.length,
    isConstant: hasConstantValues(readings),
  });

  function formatNoise(standardDeviation: number): string {
    const digits = DISPLAY_RULES[sensorId].fractionDigits + 1;
    return formatFixed(roundAgainstMaxima(standardDeviation, digits, [limit ?? Infinity]), digits);
  }

  const limitBadge = limit !== undefined &&
    readings.length >= MIN_JUDGED_SAMPLE_COUNT &&
    !isConstant && (
      <Badge
        label={t(isWithinLimit ? 'noise.withinLimit' : 'noise.aboveLimit')}
        color={isWithinLimit ? 'accent' : 'warning'}
      />
    );

  return (
    <TitledCard title={t('noise.title')} accessory={limitBadge}>
      <Text variant="caption" color="mutedText">
        {t('noise.prompt')}
      </Text>
      <Column $gap={8}>
        {rows.map(({ channelId, noise }) => (
          <Row key={channelId}>
            {rows.length > 1 && (
              <ChannelLabel variant="label" color={getChannelColor(channelId)}>
                {t(`channels.${channelId}`)}
              </ChannelLabel>
            )}
            <FlexColumn>
              <StatRow
                stats={[
                  { label: t('noise.mean'), value: formatValue(noise?.mean), unit },
                  {
                    label: t('noise.noise'),
                    value: noise ? formatNoise(noise.standardDeviation) : NO_VALUE,
                    unit,
                  },
                ]}
              />
            </FlexColumn>
          </Row>
        ))}
      </Column>
      {isConstant && <Banner tone="warning" message={t('reasons.constant')} />}
      {limit !== undefined && (
        <Banner message={t('noise.reference', { value: formatNumber(limit), unit })} />
      )}
    </TitledCard>
  );
}

const ChannelLabel = styled(Text)`
  width: 20px;
`;
