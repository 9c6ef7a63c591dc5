import styled from 'styled-components/native';
import { Badge } from '../../components/common/Badge';
import { Inset, TitledCard } from '../../components/common/Card';
import { Column, SpreadRow } from '../../components/common/layout';
import { Text } from '../../components/common/Text';
import { useLocale } from '../../hooks/useLocale';
import { formatRequirement } from '../../i18n/sensorText';
import { joinDetails } from '../../i18n/sessionText';
import { getSensorInfo, type StreamInfos } from '../../sensors/availability';
import { AVAILABILITY_COLORS } from '../../theme/statusColors';
import type { ColorName } from '../../theme/tokens';
import type { Requirement } from '../../types/sessions';
import type { Availability } from '../../types/streams';

function RequirementRow({
  requirement,
  status,
}: {
  requirement: Requirement;
  status: Availability | undefined;
}) {
  const locale = useLocale();
  const name = locale.t(`sensors.${requirement.sensorId}`);
  const limits = formatRequirement(requirement, locale);
  const statusLabel = locale.t(`availability.${status ?? 'checking'}`);
  const color = status ? AVAILABILITY_COLORS[status] : 'mutedText';
  return (
    <RowSurface accessible aria-label={joinDetails(name, limits, statusLabel)}>
      <Marker $color={color} />
      <RowContent $gap={4}>
        <Column>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="mutedText">
            {limits}
          </Text>
        </Column>
        <Badge label={statusLabel} color={color} />
      </RowContent>
    </RowSurface>
  );
}

interface RequirementCardProps {
  title: string;
  requirements: readonly Requirement[];
  /** Undefined while the sensors are being checked. */
  streamInfos: StreamInfos | undefined;
}

export function RequirementCard({ title, requirements, streamInfos }: RequirementCardProps) {
  return (
    <TitledCard title={title}>
      <Column $gap={8}>
        {requirements.map(requirement => (
          <RequirementRow
            key={requirement.sensorId}
            requirement={requirement}
            status={streamInfos && getSensorInfo(requirement.sensorId, streamInfos).status}
          />
        ))}
      </Column>
    </TitledCard>
  );
}

const RowSurface = styled(Inset)`
  flex-direction: row;
  gap: 12px;
  margin: 0 -4px;
`;

const RowContent = styled(SpreadRow)`
  flex: 1;
`;

const Marker = styled.View<{ $color: ColorName }>`
  width: 3px;
  margin: 3px 0;
  border-radius: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
