import styled from 'styled-components/native';
import { Inset } from './Card';
import { Quantity } from './Quantity';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

/** Tiles of equal width, which wrap when a narrow screen or large text leaves no room. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <Container>
      {stats.map(({ label, value, unit }) => (
        <StatTile key={label} accessible $minWidthPct={92 / stats.length}>
          <Text variant="caption" color="mutedText">
            {label}
          </Text>
          <Quantity value={value} unit={unit} size="large" />
        </StatTile>
      ))}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
`;

const StatTile = styled(Inset)<{ $minWidthPct: number }>`
  flex-grow: 1;
  gap: 2px;
  min-width: ${({ $minWidthPct }) => $minWidthPct}%;
`;
