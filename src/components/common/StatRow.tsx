import styled from 'styled-components/native';
import { Inset } from './Card';
import { EvenRow } from './EvenRow';
import { Quantity } from './Quantity';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <EvenRow gap={8}>
      {stats.map(({ label, value, unit }) => (
        <StatTile key={label} accessible>
          <Text variant="caption" color="mutedText">
            {label}
          </Text>
          <Quantity value={value} unit={unit} size="large" />
        </StatTile>
      ))}
    </EvenRow>
  );
}

const StatTile = styled(Inset)`
  flex-grow: 1;
  gap: 2px;
`;
